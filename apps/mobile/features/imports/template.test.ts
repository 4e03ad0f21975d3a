import { contractImporter } from '@/domain/import/contract-importer';
import { fieldImporter } from '@/domain/import/field-importer';
import type { Importer } from '@/domain/import/importer';
import { rainfallImporter } from '@/domain/import/rainfall-importer';
import { createI18n } from '@/i18n/i18n';
import { previewText } from '@/test/import-text';
import { buildTemplate } from './template';

describe.each([
  { language: 'en', note: 'Soft rain', buyer: 'Co-op' },
  { language: 'af', note: 'Sagte reën', buyer: 'Koöperasie' },
] as const)('in $language', ({ language, note, buyer }) => {
  it.each<{ importer: Importer<unknown>; expected: object }>([
    { importer: rainfallImporter, expected: { date: '2025-10-25', mm: 12.5, note } },
    { importer: fieldImporter, expected: { name: 'Land 1', hectares: 120.5 } },
    {
      importer: contractImporter,
      expected: { crop: 'maize-white', tonnes: 200, lockedPrice: 3850.5, buyer, siloText: 'Bothaville' },
    },
  ])('imports the $importer.kind template unchanged', async ({ importer, expected }) => {
    const template = buildTemplate(importer.kind, language, createI18n(language).t);
    expect(await previewText(importer, template)).toMatchObject({ added: [expected], errors: [] });
  });
});
