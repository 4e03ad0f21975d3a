import { z } from 'zod';
import { DECIMAL_SEPARATORS } from './parse-amount.js';
import { DATE_ORDERS } from './parse-date.js';

const importOptionsSchema = z.object({
  'date-order': z.enum(DATE_ORDERS).optional(),
  'decimal-separator': z.enum(DECIMAL_SEPARATORS).optional(),
});

export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const IMPORT_OPTION_NAMES = Object.keys(importOptionsSchema.shape);

export function parseImportOptions(options: unknown): ImportOptions {
  const result = importOptionsSchema.safeParse(options);
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `--${String(path[0])}: ${message}`).join('\n'));
}
