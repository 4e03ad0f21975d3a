import { type FieldError, toFieldErrors } from '../common/api-error.js';
import { recordSchemas } from './record.schemas.js';
import { type Change, recordTypeSchema, type UnvalidatedChange } from './sync.schemas.js';

/** Returns the parsed change, or the causes of its rejection. */
export function validateChange(change: UnvalidatedChange, maxUpdatedAt: string): Change | { errors: FieldError[] } {
  const { data: recordType } = recordTypeSchema.safeParse(change.recordType);
  if (!recordType) return { errors: [{ field: 'recordType', code: 'invalid', message: 'Unknown recordType' }] };

  const { data: record, error } = recordSchemas[recordType].safeParse(change.record);
  if (error) return { errors: toFieldErrors(error.issues) };

  // A timestamp from the future would win against every correct edit until that time.
  if (record.updatedAt > maxUpdatedAt) {
    return { errors: [{ field: 'updatedAt', code: 'clock_ahead', message: `Expected updatedAt <= ${maxUpdatedAt}` }] };
  }
  return { recordType, record };
}
