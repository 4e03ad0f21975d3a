import { Buffer } from 'node:buffer';
import type { Importer } from '@/domain/import/importer';
import { buildPreview, parseTable } from '@/domain/import/parse-table';
import type { Answers } from '@/domain/import/questions';
import { readTable } from '@/domain/import/read-table';

/** Parses `text` on 2027-01-09, for a target named Rietfontein. */
export function parseText<Values>(importer: Importer<Values>, text: string, answers: Answers = {}) {
  const { table, error } = readTable(Buffer.from(text), importer.kind);
  if (error) throw new Error(`Expected a table, received ${JSON.stringify(error)}`);
  const silos = [{ id: 'danielsrus', name: 'Daniëlsrus' }];
  return parseTable(table, importer, { today: '2027-01-09', silos, targetName: 'Rietfontein', answers });
}

export async function previewText<Values>(
  importer: Importer<Values>,
  text: string,
  savedRecords: NoInfer<Values>[] = [],
  answers?: Answers,
) {
  const result = await parseText(importer, text, answers);
  if (result.type !== 'parsed') throw new Error(`Expected parsed rows, received ${JSON.stringify(result)}`);
  const { added, existing, rejected } = buildPreview(result, importer, savedRecords);
  return {
    added: added.map(({ values }) => values),
    existingRowNumbers: existing.map(({ rowNumber }) => rowNumber),
    errors: rejected.map(({ rowNumber, errors }) => `${rowNumber}: ${errors.map(({ code }) => code).join(', ')}`),
  };
}
