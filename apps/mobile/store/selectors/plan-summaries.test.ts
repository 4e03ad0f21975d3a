import type { RecordByType, RecordEdit, RecordType } from '@/api/records';
import {
  buildBudget,
  buildContract,
  buildCostLine,
  buildCropPlan,
  buildFarmInputPrice,
  buildRainfall,
  buildRecordsState,
  INPUT_PRICE_ID,
  SEASON_ID,
} from '@/test/factories';
import { selectPlanSummariesBySeason, selectPlanSummaryById } from './plan-summaries';
import { selectPortfolioBySeason } from './portfolio';
import { previewPlanSummary, previewPortfolio } from './preview';
import type { RecordsState } from './record-tables';

const SEED_LINE = buildCostLine({ id: 'seed', budgetId: 'maize', perHa: 18_000 });
const DIESEL_LINE = buildCostLine({
  id: 'diesel',
  budgetId: 'soy',
  entry: 'qtyPrice',
  qtyPerHa: 100,
  inputPriceId: INPUT_PRICE_ID,
});

/** Maize makes R600 000, and soybeans R2 220 000 with a crop-wide contract and diesel at R22. */
function buildState(): RecordsState {
  return buildRecordsState({
    cropPlan: [buildCropPlan({ id: 'soy', crop: 'soybeans' }), buildCropPlan({ id: 'maize' })],
    budget: ['maize', 'soy'].map((id) => buildBudget({ id, mode: 'itemised' })),
    costLine: [SEED_LINE, DIESEL_LINE],
    farmInputPrice: [buildFarmInputPrice()],
    contract: [buildContract({ crop: 'soybeans', appliesToCrop: true })],
  });
}

function saveRecord<Type extends RecordType>(
  { data: { records } }: RecordsState,
  recordType: Type,
  record: RecordByType[Type],
): RecordsState {
  return { data: { records: { ...records, [recordType]: { ...records[recordType], [record.id]: record } } } };
}

describe.each([
  ['costLine', { ...SEED_LINE, perHa: 19_000 }, 'maize', 500_000, 'soy'],
  ['budget', buildBudget({ id: 'maize', combinedPerHa: 20_000 }), 'maize', 400_000, 'soy'],
  ['cropPlan', buildCropPlan({ id: 'maize', planPrice: 4100 }), 'maize', 660_000, 'soy'],
  ['contract', buildContract({ id: 'new', cropPlanId: 'maize' }), 'maize', 640_000, 'soy'],
  ['contract', buildContract({ crop: 'soybeans', appliesToCrop: true, lockedPrice: 4300 }), 'soy', 2_240_000, 'maize'],
  ['farmInputPrice', buildFarmInputPrice({ price: 25 }), 'soy', 2_190_000, 'maize'],
] as const)('saving a %s', (recordType, record, affectedId, expectedProfit, unaffectedId) => {
  it(`recalculates ${affectedId}`, () => {
    const state = buildState();
    selectPlanSummariesBySeason(state, SEASON_ID);

    const summary = selectPlanSummaryById(saveRecord(state, recordType, record), affectedId);

    expect(summary?.projection.profit?.toNumber()).toBe(expectedProfit);
  });

  it(`keeps the summary object of ${unaffectedId}`, () => {
    const state = buildState();
    const summary = selectPlanSummaryById(state, unaffectedId);

    expect(selectPlanSummariesBySeason(saveRecord(state, recordType, record), SEASON_ID)).toContain(summary);
  });
});

it.each([
  ['rainfall', buildRainfall()],
  ['costLine', buildCostLine({ budgetId: 'plan of another season' })],
] as const)('keeps the portfolio object after saving an unrelated %s', (recordType, record) => {
  const state = buildState();
  const portfolio = selectPortfolioBySeason(state, SEASON_ID);

  expect(selectPortfolioBySeason(saveRecord(state, recordType, record), SEASON_ID)).toBe(portfolio);
});

describe('previews', () => {
  const edits: RecordEdit[] = [{ recordType: 'farmInputPrice', record: buildFarmInputPrice({ price: 25 }) }];

  it('give the portfolio after the edits', () => {
    expect(previewPortfolio(buildState().data.records, SEASON_ID, edits).profit?.toNumber()).toBe(2_790_000);
  });

  it('include a record that is not stored yet', () => {
    const record = { id: 'new', budgetId: 'maize', category: 'lime', label: '', entry: 'perHa', perHa: 700 } as const;

    const summary = previewPlanSummary(buildState().data.records, 'maize', [{ recordType: 'costLine', record }]);

    expect(summary?.projection.profit?.toNumber()).toBe(530_000);
  });

  it('leave the stored figures and their cached summary unchanged', () => {
    const state = buildState();
    const summary = selectPlanSummaryById(state, 'soy');

    previewPortfolio(state.data.records, SEASON_ID, edits);

    expect(selectPlanSummaryById(state, 'soy')).toBe(summary);
    expect(selectPortfolioBySeason(state, SEASON_ID).profit?.toNumber()).toBe(2_820_000);
  });
});
