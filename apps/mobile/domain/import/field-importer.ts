import { limits } from '@/api/generated/limits';
import type { Field } from '@/api/records';
import { classifyNamedRows } from './classify-rows';
import type { Importer } from './importer';

export type ImportedField = Pick<Field, 'name' | 'hectares'>;

export const fieldImporter: Importer<ImportedField> = {
  kind: 'fields',
  createRowParser: () => (reader) => ({
    name: reader.readText('name', limits.Field.name),
    hectares: reader.readNumber('hectares'),
  }),
  classifyRows: (rows, savedFields) =>
    classifyNamedRows(
      rows,
      savedFields,
      ({ name }) => name,
      (field, savedField) => field.hectares === savedField.hectares,
    ),
};
