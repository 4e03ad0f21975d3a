import type { RecordEdit, RecordType } from '@/api/records';
import * as factories from '@/test/factories';
import { findCostOverLimit } from './cost-increase';
import type { PlanSummary } from './plan-summary';
import { buildPlanCopy, buildSeasonCopyEdits, type SeasonCopy } from './season-copy';

const { buildBudget, buildCostLine, buildCropPlan, buildId, buildOverheadCost, buildPlanSummary } = factories;

const NO_COSTS = { inputPrices: [], overheads: [] };
const DIESEL = factories.buildFarmInputPrice({ id: 'diesel', price: 22.19 });
const DIESEL_LINE = buildCostLine({
  entry: 'qtyPrice',
  perHa: null,
  qtyPerHa: 75,
  unitPrice: 22.19,
  inputPriceId: 'diesel',
});
const MAIZE = buildPlanSummary({ costLines: [DIESEL_LINE] });
const SOYBEANS = buildPlanSummary({
  plan: buildCropPlan({
    id: buildId(1),
    crop: 'soybeans',
    hectares: 40,
    yieldPessimistic: 1,
    yieldExpected: 2,
    planPrice: 7300,
  }),
  budget: buildBudget({ id: buildId(1), combinedPerHa: 10000 }),
});

const copyPlan = (source: PlanSummary) => buildPlanCopy(source, source.plan, [source]);

function copySeason(overrides: Partial<SeasonCopy>, costIncreasePercent: number | null = null): RecordEdit[] {
  const seasonCopy = {
    targetSeasonId: 'target',
    planCopies: [copyPlan(MAIZE)],
    sourceCosts: { inputPrices: [DIESEL], overheads: [buildOverheadCost()] },
    targetCosts: NO_COSTS,
    getRecordId: (key: string) => key,
    ...overrides,
  };
  return buildSeasonCopyEdits(seasonCopy, { cropChanges: [], costIncreasePercent }, '2027-06-01T08:00:00.000Z');
}

function listRecords(edits: RecordEdit[], recordType: RecordType) {
  return edits.filter((edit) => edit.recordType === recordType).map(({ record }) => record);
}

it('links a copied line to the copied input price', () => {
  const edits = copySeason({});

  expect(listRecords(edits, 'farmInputPrice')).toMatchObject([{ id: 'target diesel', seasonId: 'target' }]);
  expect(listRecords(edits, 'costLine')).toMatchObject([{ inputPriceId: 'target diesel' }]);
});

it('copies a market price as a manual one', () => {
  const plan = buildCropPlan({ planPriceSource: 'market', planPriceContractMonth: '2027-07' });

  const edits = copySeason({ planCopies: [copyPlan(buildPlanSummary({ plan }))] });

  expect(listRecords(edits, 'cropPlan')).toMatchObject([
    { planPrice: 4000, planPriceSource: 'manual', planPriceContractMonth: null },
  ]);
});

it('keeps the input prices and overheads that the target season has', () => {
  const targetCosts = {
    inputPrices: [{ ...DIESEL, id: 'existing' }],
    overheads: [buildOverheadCost({ label: 'rent' })],
  };

  const edits = copySeason({ targetCosts });

  expect(edits.map(({ recordType }) => recordType)).toEqual(['cropPlan', 'budget', 'costLine']);
  expect(listRecords(edits, 'costLine')).toMatchObject([{ inputPriceId: 'existing' }]);
});

describe('a cost increase', () => {
  it('raises rand amounts to their stored decimals, and no quantity or rate', () => {
    const costLines = [
      DIESEL_LINE,
      buildCostLine({ perHa: 100.01 }),
      buildCostLine({ entry: 'perTonne', perTonne: 85.5 }),
      buildCostLine({ entry: 'interest', annualInterestPercent: 11, interestMonthCount: 8 }),
    ];

    const edits = copySeason({ planCopies: [copyPlan(buildPlanSummary({ costLines }))] }, 6.25);

    expect(edits.map(({ record }) => record)).toMatchObject([
      { price: 23.5769 },
      { amount: 159375 },
      { planPrice: 4000, hectares: 100 },
      { combinedPerHa: 19125 },
      { unitPrice: 23.5769, qtyPerHa: 75, perHa: null },
      { perHa: 106.26 },
      { perTonne: 90.84 },
      { annualInterestPercent: 11, interestMonthCount: 8 },
    ]);
  });

  it.each([
    [25, undefined],
    [25.01, 1000080],
  ])('of %d percent on R800 000/ha exceeds the limit with %s', (percent, expectedAmount) => {
    const planCopies = [copyPlan(buildPlanSummary({ budget: buildBudget({ combinedPerHa: 800000 }) }))];

    expect(findCostOverLimit(copySeason({ planCopies }, percent))?.amount).toBe(expectedAmount);
  });
});

describe('a changed crop', () => {
  it('takes budget, yields and price from a plan of that crop, and keeps its hectares', () => {
    const edits = copySeason({ planCopies: [buildPlanCopy(MAIZE, { crop: 'soybeans' }, [MAIZE, SOYBEANS])] });

    expect(listRecords(edits, 'cropPlan')).toMatchObject([
      { crop: 'soybeans', hectares: 100, yieldExpected: 2, planPrice: 7300 },
    ]);
    expect(listRecords(edits, 'budget')).toMatchObject([{ combinedPerHa: 10000 }]);
    expect(listRecords(edits, 'costLine')).toEqual([]);
  });

  it('prefers a complete budget to a larger plan without one', () => {
    const unbudgeted = buildPlanSummary({
      plan: buildCropPlan({ id: buildId(2), crop: 'soybeans' }),
      budget: undefined,
    });

    expect(buildPlanCopy(MAIZE, { crop: 'soybeans' }, [unbudgeted, SOYBEANS]).template).toBe(SOYBEANS);
  });

  it('gets no budget or price when no plan has that crop', () => {
    const edits = copySeason({ planCopies: [buildPlanCopy(MAIZE, { crop: 'wheat' }, [MAIZE])], sourceCosts: NO_COSTS });

    expect(edits).toMatchObject([{ recordType: 'cropPlan', record: { crop: 'wheat', planPrice: null } }]);
  });
});
