import { z } from 'zod';
import { type FieldError, toFieldErrors } from '../common/api-error.js';
import { recordSchemas, type RecordType } from './record.schemas.js';
import type { Change, UnvalidatedChange } from './sync.schemas.js';

const compiledSchemasByType = new Map(
  Object.entries(recordSchemas).map(([recordType, schema]) => [recordType, z.compile(schema, { strict: true })]),
);

/** Returns the parsed change, or the causes of its rejection. */
export function validateChange(change: UnvalidatedChange, maxUpdatedAt: string): Change | { errors: FieldError[] } {
  const schema = compiledSchemasByType.get(change.recordType);
  if (!schema) return { errors: [{ field: 'recordType', code: 'invalid', message: 'Unknown recordType' }] };

  const { data: record, error } = schema.safeParse(change.record);
  if (error) return { errors: toFieldErrors(error.issues) };

  // A timestamp from the future would win against every correct edit until that time.
  if (record.updatedAt > maxUpdatedAt) {
    return { errors: [{ field: 'updatedAt', code: 'clock_ahead', message: `Expected updatedAt <= ${maxUpdatedAt}` }] };
  }
  return { recordType: change.recordType as RecordType, record };
}
