import { randomUUID } from 'node:crypto';
import { type RecordType, recordTypes } from '../../src/sync/record.schemas.js';
import type { Change } from '../../src/sync/sync.schemas.js';

const PARENT_ID = '00000000-0000-4000-8000-000000000001';

export const EARLIER = '2025-10-01T07:00:00.000Z';
export const DEFAULT_INSTANT = '2025-10-01T08:00:00.000Z';
export const LATER = '2025-10-01T09:00:00.000Z';

type FieldsByType = Record<RecordType, Record<string, unknown>>;

const requiredFieldsByType: FieldsByType = {
  settings: { language: 'af' },
  farm: { name: 'Rietfontein' },
  season: { label: '2025/26', startDate: '2025-09-01', endDate: '2026-08-31' },
  field: { farmId: PARENT_ID, name: 'Damland', hectares: 100 },
  farmInputPrice: { seasonId: PARENT_ID, name: 'Diesel', category: 'fuel', unit: 'l', packSize: 1, price: 21.5 },
  overheadCost: { seasonId: PARENT_ID, label: 'Labour', amount: 500_000 },
  cropPlan: {
    farmId: PARENT_ID,
    seasonId: PARENT_ID,
    fieldName: 'Damland',
    crop: 'maize-white',
    hectares: 100,
    yieldExpected: 6,
    yieldPessimistic: 4,
    yieldOptimistic: 8,
    planPriceSource: 'manual',
  },
  budget: { cropPlanId: PARENT_ID, mode: 'combined' },
  costLine: { budgetId: PARENT_ID, category: 'seed', label: 'Seed', entry: 'perHa' },
  contract: {
    seasonId: PARENT_ID,
    crop: 'maize-white',
    reference: 'K1',
    tonnes: 200,
    lockedPrice: 4200,
    deliveryMonth: '2026-07',
  },
  customSiloBasis: { commodity: 'soybeans' },
  rainfall: { farmId: PARENT_ID, date: '2025-10-01', mm: 12 },
};

/** `fields` is untyped, so that a test can build an invalid record. */
export function buildChange({ userId }: { userId: string }, recordType: RecordType, fields: object = {}): Change {
  const syncFields = {
    id: randomUUID(),
    ownerId: userId,
    createdAt: EARLIER,
    updatedAt: DEFAULT_INSTANT,
    deleted: false,
  };
  return { recordType, record: { ...syncFields, ...requiredFieldsByType[recordType], ...fields } };
}

export function editChange({ recordType, record }: Change, fields: object): Change {
  return { recordType, record: { ...record, ...fields } };
}

/** Cycles through all record types. */
export function buildChanges(owner: { userId: string }, changeCount = recordTypes.length): Change[] {
  return Array.from({ length: changeCount }, (_, index) => buildChange(owner, recordTypes[index % recordTypes.length]));
}

const LONGEST_NAME = 'ê'.repeat(100);
const longestSiloFields = { siloId: 'a'.repeat(64), siloText: LONGEST_NAME };

/** Every optional field set, with the longest texts, and the numbers that have the most digits. */
export const largestFieldsByType: FieldsByType = {
  settings: { activeSeasonId: PARENT_ID, deleted: true, createdAt: '9999-12-31T23:59:59.999Z' },
  farm: { name: LONGEST_NAME, province: LONGEST_NAME, notes: '🌽'.repeat(1000) },
  season: { label: 'ê'.repeat(40), startDate: '1900-01-01', endDate: '9999-12-31' },
  field: { name: LONGEST_NAME, hectares: 99_999.9999 },
  farmInputPrice: { name: LONGEST_NAME, unit: 'ê'.repeat(20), packSize: 9_999_999.9999, price: 999_999.9999 },
  overheadCost: { label: LONGEST_NAME, amount: 999_999_999.99 },
  cropPlan: {
    ...longestSiloFields,
    fieldId: PARENT_ID,
    fieldName: LONGEST_NAME,
    cropLabel: LONGEST_NAME,
    hectares: 99_999.9999,
    yieldPessimistic: 29.997,
    yieldExpected: 29.998,
    yieldOptimistic: 29.999,
    planPrice: 49_999.99,
    planPriceSetAt: '2025-10-01T08:00:00.123Z',
    planPriceContractMonth: '2026-07',
  },
  budget: { combinedPerHa: 999_999.99 },
  costLine: {
    label: LONGEST_NAME,
    entry: 'percentOfRevenue',
    perHa: 999_999.99,
    qtyPerHa: 9_999_999.9999,
    unit: 'ê'.repeat(20),
    unitPrice: 999_999.9999,
    packSize: 9_999_999.9998,
    inputPriceId: PARENT_ID,
    perTonne: 49_999.99,
    revenuePercent: 99.999,
    annualInterestPercent: 99.998,
    interestMonthCount: 35.9,
  },
  contract: {
    ...longestSiloFields,
    cropLabel: LONGEST_NAME,
    cropPlanId: PARENT_ID,
    appliesToCrop: false,
    reference: 'ê'.repeat(60),
    buyer: LONGEST_NAME,
    tonnes: 2_999_999.999,
    lockedPrice: 49_999.99,
  },
  customSiloBasis: {
    ...longestSiloFields,
    cropLabel: LONGEST_NAME,
    basis: -49_999.99,
    handling: 49_999.98,
    transport: 49_999.97,
  },
  rainfall: { mm: 499.9, note: 'ê'.repeat(500) },
};
