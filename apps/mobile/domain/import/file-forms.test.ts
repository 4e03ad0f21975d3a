import { Buffer } from 'node:buffer';
import { previewText } from '@/test/import-text';
import { contractImporter } from './contract-importer';
import { fieldImporter } from './field-importer';
import type { Importer } from './importer';
import { parseTable } from './parse-table';
import { rainfallImporter } from './rainfall-importer';
import { readTable } from './read-table';

const SAMPLES: { importer: Importer<unknown>; english: string; afrikaans: string; expected: object }[] = [
  {
    importer: rainfallImporter,
    english: 'Date,Rain (mm),Note\n2026-10-03,12.5,Sagte reën',
    afrikaans: 'nota;REËNVAL;Datum\nSagte reën;12,5;3 Okt 2026',
    expected: { date: '2026-10-03', mm: 12.5, note: 'Sagte reën' },
  },
  {
    importer: fieldImporter,
    english: 'Field,Hectares\nMôrelig,1410.75',
    afrikaans: 'Grootte (ha);LAND\n1\u00a0410,75;Môrelig',
    expected: { name: 'Môrelig', hectares: 1410.75 },
  },
  {
    importer: contractImporter,
    english: 'Reference,Crop,Tonnes,Price,Delivery month,Silo\n00418,White maize,250.5,4150.15,2027-07,Daniëlsrus',
    afrikaans:
      'Kontrak nr.;GEWAS;ton;Prys (R/t);Lewering;Silo\n00418;WIT MIELIES;250,5;R4 150,15;Julie 2027;danielsrus',
    expected: {
      reference: '00418',
      crop: 'maize-white',
      cropLabel: null,
      tonnes: 250.5,
      lockedPrice: 4150.15,
      deliveryMonth: '2027-07',
      buyer: null,
      siloId: 'danielsrus',
      siloText: null,
    },
  },
];

describe.each(SAMPLES)('$importer.kind', ({ importer, english, afrikaans, expected }) => {
  it.each([
    ['a clean file', english],
    ['Afrikaans with semicolons and decimal commas', afrikaans],
    ['a byte order mark', `\ufeff${english}`],
    ['CRLF line endings', english.replaceAll('\n', '\r\n')],
    ['tabs', afrikaans.replaceAll(';', '\t')],
    ['a title above the header', `Boerdery, 2026\n\n${afrikaans}`],
    ['empty rows', `${afrikaans.replace('\n', '\n\n;;\n')}\n ; \n`],
    ['a sep= line', `sep=;\n${afrikaans}`],
    ['padded cells', english.replaceAll(',', ' , ')],
    ['quoted decimal commas', afrikaans.replace(/[^;\n]+/g, '"$&"').replaceAll(';', ',')],
    ['an extra column', `${english.replace('\n', ',Remarks\n')},Checked`],
    ['a repeated header', `${english}\n${english.split('\n')[0]}`],
    ['decomposed accents', afrikaans.normalize('NFD')],
  ])('reads %s', async (_form, text) => {
    expect(await previewText(importer, text)).toEqual({ added: [expected], existingRowNumbers: [], errors: [] });
  });

  it('adds nothing on a second import', async () => {
    expect(await previewText(importer, afrikaans, [expected])).toEqual({
      added: [],
      existingRowNumbers: [2],
      errors: [],
    });
  });

  it.each(['latin1', 'utf16le'] as const)('refuses %s text', (encoding) => {
    expect(readTable(Buffer.from(english, encoding), importer.kind).error).toEqual({ code: 'notUtf8' });
  });
});

it.each([
  ['an .xlsx workbook', Buffer.from('504b03041400', 'hex'), { code: 'workbook' }],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b1', 'hex'), { code: 'workbook' }],
  ['ASCII text in UTF-16', Buffer.from('Field,Ha\nA,1', 'utf16le'), { code: 'notUtf8' }],
  ['an empty file', '', { code: 'noRows' }],
  ['a header without rows', 'Field,Ha\n', { code: 'noRows' }],
  ['another unit', 'Field,Area (acres)\nA,1', { code: 'missingColumns', columns: ['hectares'] }],
  ['two hectare columns', 'Field,Ha,Area\nA,1,2', { code: 'duplicateColumn', names: ['Ha', 'Area'] }],
  ['an unclosed quote', 'Field,Ha\nA,1\n"B,2\nC,3', { code: 'invalidQuotes', rowNumber: 3 }],
  ['50 001 rows', `Field,Ha\n${'A,1\n'.repeat(50_001)}`, { code: 'tooManyRows' }],
  ['more than 5 MB', Buffer.alloc(5_242_881), { code: 'tooLarge' }],
])('refuses %s', (_form, content, expected) => {
  expect(readTable(Buffer.from(content), 'fields').error).toEqual(expected);
});

it('accepts 50 000 rows', () => {
  expect(readTable(Buffer.from(`Field,Ha\n${'A,1\n'.repeat(50_000)}`), 'fields').table?.rows.length).toBe(50_000);
});

it('reports progress between batches of rows', async () => {
  const { table } = readTable(Buffer.from(`Field,Ha\n${'A,1\n'.repeat(4000)}`), 'fields');
  const onProgress = jest.fn();
  await parseTable(table!, fieldImporter, { today: '2027-01-09', silos: [], targetName: 'A', answers: {}, onProgress });
  expect(onProgress.mock.calls).toEqual([[25], [50], [75]]);
});

it('numbers rows as a spreadsheet does', async () => {
  const text = 'Rain book\n\nDate,mm,Note\n2026-10-03,5,"Two\nlines"\n\nsoon,much,';
  expect((await previewText(rainfallImporter, text)).errors).toEqual(['6: invalidDate, invalidNumber']);
});

it('rejects a row that an unquoted decimal comma splits', async () => {
  expect(await previewText(rainfallImporter, 'Date,mm,Note\n2026-10-03,12,5,')).toMatchObject({
    added: [],
    errors: ['2: extraCells'],
  });
});
