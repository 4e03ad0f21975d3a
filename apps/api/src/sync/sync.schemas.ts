import { z } from 'zod';
import { type FieldError, fieldErrorSchema } from '../common/api-error.js';
import { idSchema, instantSchema } from '../common/value.schemas.js';
import { cursorSchema } from './cursor.js';
import { recordSchemas, type RecordType, recordTypes, type SyncRecord } from './record.schemas.js';

const MAX_PUSH_CHANGE_COUNT = 500;

const recordTypeSchema = z.enum(recordTypes).meta({ id: 'RecordType' });

const changeSchema = z
  .union(recordTypes.map((type) => z.object({ recordType: z.literal(type), record: recordSchemas[type] })))
  .meta({ id: 'Change' });

/** The published contract. Requests are parsed with `pushEnvelopeSchema`, and then change by change. */
export const pushRequestSchema = z
  .object({ changes: z.array(changeSchema).max(MAX_PUSH_CHANGE_COUNT) })
  .meta({ id: 'PushRequest' });

function isObject(value: unknown): boolean {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

const unvalidatedChangeSchema = z.object({
  recordType: z.string().catch(''),
  // Unlike an object schema, this does not copy the record.
  record: z.custom<Record<string, unknown>>(isObject, 'Expected an object'),
});

export const pushEnvelopeSchema = z.compile(
  z.object({
    // The length is checked first, so that an oversized array is refused without parsing its items.
    changes: z.array(z.unknown()).max(MAX_PUSH_CHANGE_COUNT).pipe(z.array(unvalidatedChangeSchema)),
  }),
  { strict: true },
);

const serverStateShape = {
  epoch: idSchema.describe('Changes when the database has been restored from a backup.'),
  serverTime: instantSchema,
};

const pushResultSchema = z
  .object({
    recordType: recordTypeSchema,
    id: z.string(),
    status: z.enum(['applied', 'stale', 'rejected']),
    record: z.union(Object.values(recordSchemas)).optional().describe('The stored record, when status is stale.'),
    errors: z.array(fieldErrorSchema).optional().describe('The causes, when status is rejected.'),
  })
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z
  .object({ results: z.array(pushResultSchema).describe('In the order of changes.'), ...serverStateShape })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({
  since: cursorSchema.optional().describe('The previous nextCursor, unparsed. A first pull omits it.'),
});

export const pullResponseSchema = z
  .object({ changes: z.array(changeSchema), nextCursor: z.string(), hasMore: z.boolean(), ...serverStateShape })
  .meta({ id: 'PullResponse' });

export interface Change {
  recordType: RecordType;
  record: SyncRecord;
}

/** `recordType` and `id` echo the request, so a rejected result may hold invalid ones. */
export type PushResult = { recordType: string; id: string } & (
  { status: 'applied' } | { status: 'stale'; record: SyncRecord } | { status: 'rejected'; errors: FieldError[] }
);

export type UnvalidatedChange = z.infer<typeof unvalidatedChangeSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type PushResponse = Omit<z.infer<typeof pushResponseSchema>, 'results'> & { results: PushResult[] };
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = Omit<z.infer<typeof pullResponseSchema>, 'changes'> & { changes: Change[] };
