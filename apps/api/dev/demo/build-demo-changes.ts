import { createHash } from 'node:crypto';
import type { RecordType } from '../../src/sync/record.schemas.js';
import type { Change } from '../../src/sync/sync.schemas.js';
import { demoInputPrices } from './demo-budgets.js';
import {
  type DemoContract,
  demoFarms,
  demoFields,
  type DemoPlan,
  demoRainfallByMonthDay,
  type DemoSeason,
  demoSeasons,
} from './demo-farms.js';

const SEASON_START_MONTH_DAY = '09-01';

/** In the past, so that any edit wins against a seeded record. */
const FIRST_TIMESTAMP_MS = Date.parse('2024-01-01T00:00:00Z');

type DemoRecord = { recordType: RecordType; id: string } & Record<string, unknown>;

/** Derives a fixed UUID from `keyParts`. */
function getDemoId(...keyParts: (string | number)[]): string {
  const digest = createHash('sha256').update(keyParts.join('/')).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

export const DEMO_USER_ID = getDemoId('user');

function buildFarmRecords(): DemoRecord[] {
  return [
    ...Object.entries(demoFarms).map(([name, { province }]): DemoRecord => ({
      recordType: 'farm',
      id: getDemoId(name),
      name,
      province,
    })),
    ...Object.entries(demoFields).map(([name, { farmName, hectares }]): DemoRecord => {
      return { recordType: 'field', id: getDemoId(name), farmId: getDemoId(farmName), name, hectares };
    }),
  ];
}

function buildPlanRecords(seasonId: string, { yields, budget, ...plan }: DemoPlan): DemoRecord[] {
  const id = getDemoId(seasonId, plan.fieldName);
  const { farmName, hectares } = demoFields[plan.fieldName];
  const [yieldPessimistic, yieldExpected, yieldOptimistic] = yields;
  const planRecord: DemoRecord = {
    ...plan,
    recordType: 'cropPlan',
    id,
    seasonId,
    farmId: getDemoId(farmName),
    fieldId: getDemoId(plan.fieldName),
    hectares,
    yieldPessimistic,
    yieldExpected,
    yieldOptimistic,
    siloId: demoFarms[farmName].siloId,
    planPriceSource: 'manual',
  };
  if (typeof budget === 'number') {
    return [planRecord, { recordType: 'budget', id, cropPlanId: id, mode: 'combined', combinedPerHa: budget }];
  }
  const costLines = budget.map(({ inputPriceKey, ...line }): DemoRecord => {
    const inputPriceId = inputPriceKey && getDemoId(seasonId, inputPriceKey);
    return { ...line, recordType: 'costLine', id: getDemoId(id, line.label), budgetId: id, inputPriceId };
  });
  return [planRecord, { recordType: 'budget', id, cropPlanId: id, mode: 'itemised' }, ...costLines];
}

function buildContractRecord(seasonId: string, harvestYear: number, contract: DemoContract): DemoRecord {
  const { fieldName, month, ...fields } = contract;
  return {
    ...fields,
    recordType: 'contract',
    id: getDemoId(contract.reference),
    seasonId,
    cropPlanId: fieldName && getDemoId(seasonId, fieldName),
    appliesToCrop: !fieldName,
    siloId: demoFarms.Rietfontein.siloId,
    deliveryMonth: `${harvestYear}-${month}`,
  };
}

function buildRainfallRecords(season: DemoSeason, startYear: number, today: string): DemoRecord[] {
  return Object.entries(demoRainfallByMonthDay).flatMap(([monthDay, typicalMm]) => {
    const date = `${monthDay >= SEASON_START_MONTH_DAY ? startYear : startYear + 1}-${monthDay}`;
    if (date > today) return [];
    return Object.entries(demoFarms).map(([farmName, farm]): DemoRecord => {
      const mm = Math.round(typicalMm * season.rainfallFactor * farm.rainfallFactor);
      return { recordType: 'rainfall', id: getDemoId(farmName, date), farmId: getDemoId(farmName), date, mm };
    });
  });
}

function buildSeasonRecords(season: DemoSeason, today: string): DemoRecord[] {
  const startYear = Number(today.slice(0, 4)) - (today.slice(5) < SEASON_START_MONTH_DAY ? 1 : 0) + season.yearOffset;
  const harvestYear = startYear + 1;
  const seasonId = getDemoId('season', season.yearOffset);
  return [
    {
      recordType: 'season',
      id: seasonId,
      label: `${startYear}/${String(harvestYear).slice(2)}`,
      startDate: `${startYear}-${SEASON_START_MONTH_DAY}`,
      endDate: `${harvestYear}-08-31`,
    },
    ...Object.entries(demoInputPrices).map(([key, inputPrice]): DemoRecord => {
      return { ...inputPrice, recordType: 'farmInputPrice', id: getDemoId(seasonId, key), seasonId };
    }),
    ...Object.entries(season.overheadAmountsByLabel).map(([label, amount]): DemoRecord => {
      return { recordType: 'overheadCost', id: getDemoId(seasonId, label), seasonId, label, amount };
    }),
    ...season.plans.flatMap((plan) => buildPlanRecords(seasonId, plan)),
    ...season.contracts.map((contract) => buildContractRecord(seasonId, harvestYear, contract)),
    ...buildRainfallRecords(season, startYear, today),
  ];
}

/** Builds the demo account's records for the season that contains `today` (YYYY-MM-DD) and the one before. */
export function buildDemoChanges(today: string): Change[] {
  const records = [...buildFarmRecords(), ...demoSeasons.flatMap((season) => buildSeasonRecords(season, today))];
  return records.map(({ recordType, ...fields }, index) => {
    // Distinct timestamps give a stable order to lists that sort by createdAt.
    const createdAt = new Date(FIRST_TIMESTAMP_MS + index).toISOString();
    return {
      recordType,
      record: { ...fields, ownerId: DEMO_USER_ID, createdAt, updatedAt: createdAt, deleted: false },
    };
  });
}
