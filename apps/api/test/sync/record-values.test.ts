import { describe, expect } from 'vitest';
import { recordSchemas, type RecordType, recordTypes } from '../../src/sync/record.schemas.js';
import { setClock } from '../support/clock.js';
import { it } from '../support/fixtures.js';
import { buildChange, largestFieldsByType } from '../support/record-factory.js';
import { pullChanges, pushChanges } from '../support/sync-requests.js';
import type { TestUser } from '../support/test-api.js';

async function roundTripRecord(user: TestUser, recordType: RecordType, fields: object) {
  const results = await pushChanges(user, [buildChange(user, recordType, fields)]);
  expect(results).toMatchObject([{ status: 'applied' }]);
  const [{ record }] = await pullChanges(user);
  return record;
}

describe.for(recordTypes)('a %s record', (recordType) => {
  const largestFields = largestFieldsByType[recordType];

  it('keeps every field of its schema at full length and precision', async ({ user }) => {
    const record = await roundTripRecord(user, recordType, largestFields);

    expect(record).toMatchObject(largestFields);
    expect(Object.keys(record).sort()).toEqual(Object.keys(recordSchemas[recordType].shape).sort());
  });

  it('keeps every number at its limit', async ({ user }) => {
    const limitFields = Object.fromEntries(
      Object.entries(largestFields).map(([name, value]) => [
        name,
        typeof value === 'number' ? Math.round(value) : value,
      ]),
    );

    expect(await roundTripRecord(user, recordType, limitFields)).toMatchObject(limitFields);
  });
});

describe('stored values', () => {
  it('keeps a price of 4150.15', async ({ user }) => {
    expect(await roundTripRecord(user, 'cropPlan', { planPrice: 4150.15 })).toMatchObject({ planPrice: 4150.15 });
  });

  it('keeps rain recorded at 00:30 on 1 January in Johannesburg on 1 January', async ({ user }) => {
    setClock('2025-12-31T22:30:00Z');

    expect(await roundTripRecord(user, 'rainfall', { date: '2026-01-01' })).toMatchObject({ date: '2026-01-01' });
  });

  it.for(["'n Plaas'); drop table users; --", 'C:\\plaas\\', '? ?? :ownerId $1', ' two\r\nlines\u0000 ', ''])(
    'keeps the text %j',
    async (notes, { user }) => {
      expect(await roundTripRecord(user, 'farm', { notes })).toMatchObject({ notes });
    },
  );

  it.for([
    ['2025-10-01T08:00:00Z', '2025-10-01T08:00:00.000Z'],
    ['2025-10-01T08:00:00.999999Z', '2025-10-01T08:00:00.999Z'],
  ])('stores the instant %s as %s', async ([updatedAt, expectedInstant], { user }) => {
    expect(await roundTripRecord(user, 'farm', { updatedAt })).toMatchObject({ updatedAt: expectedInstant });
  });

  it('ignores a field that the schema lacks', async ({ user }) => {
    expect(await roundTripRecord(user, 'farm', { syncedAt: 1 })).not.toHaveProperty('syncedAt');
  });
});

describe('rejected values', () => {
  it.for<[RecordType, string, unknown, string]>([
    ['farm', 'id', 'farm-1', 'invalid'],
    ['farm', 'id', 'ABCDEF00-0000-4000-8000-000000000001', 'invalid'],
    ['farm', 'id', undefined, 'invalid'],
    ['farm', 'ownerId', undefined, 'invalid'],
    ['farm', 'deleted', 0, 'invalid'],
    ['farm', 'updatedAt', 'yesterday', 'invalid'],
    ['farm', 'updatedAt', '2025-10-01T10:00:00+02:00', 'invalid'],
    ['farm', 'createdAt', '0000-01-01T00:00:00.000Z', 'invalid'],
    ['farm', 'name', '  ', 'invalid'],
    ['farm', 'name', 'a'.repeat(101), 'too_big'],
    ['farm', 'name', 'Mielies \ud83c', 'invalid'],
    ['farm', 'name', { text: 'Rietfontein' }, 'invalid'],
    ['season', 'endDate', '2025-08-31', 'invalid'],
    ['field', 'hectares', 0, 'too_small'],
    ['field', 'hectares', 100_000.0001, 'too_big'],
    ['field', 'hectares', '100', 'invalid'],
    ['cropPlan', 'crop', 'rice', 'invalid'],
    ['cropPlan', 'planPrice', 4150.155, 'invalid'],
    ['cropPlan', 'yieldPessimistic', 6.001, 'invalid'],
    ['cropPlan', 'yieldOptimistic', 5.999, 'invalid'],
    ['contract', 'tonnes', 0, 'too_small'],
    ['contract', 'deliveryMonth', '2026-13', 'invalid'],
    ['rainfall', 'date', '2025-02-29', 'invalid'],
    ['rainfall', 'date', '0025-10-01', 'invalid'],
    ['rainfall', 'mm', -1, 'too_small'],
  ])('rejects %s.%s = %j as %s', async ([recordType, field, value, code], { user }) => {
    const results = await pushChanges(user, [buildChange(user, recordType, { [field]: value })]);

    expect(results).toMatchObject([{ status: 'rejected', errors: [{ field, code }] }]);
  });

  it.for(['tractor', 'constructor'])('rejects the recordType %s', async (recordType, { user }) => {
    const results = await pushChanges(user, [{ ...buildChange(user, 'farm'), recordType }]);

    expect(results).toMatchObject([{ recordType, status: 'rejected', errors: [{ field: 'recordType' }] }]);
  });
});
