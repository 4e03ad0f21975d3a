import Big from 'big.js';
import { array, assert, integer, nat, property } from 'fast-check';
import type { CostLine } from '@/api/records';
import {
  buildBudget,
  buildContract,
  buildCostLine,
  buildCropPlan,
  buildOverheadCost,
  buildPlanSummary,
} from '@/test/factories';
import { calculateCostBreakdown } from './cost-breakdown';
import { sumBy } from './decimal';
import { calculatePlanTotals } from './plan-totals';
import { calculatePortfolio } from './portfolio';

const COMPLETE = buildPlanSummary();
const UNPRICED = buildPlanSummary({ plan: buildCropPlan({ crop: 'soybeans', planPrice: null }) });

function buildContractedSummary(tonnes: number, planPrice: number | null = 4000) {
  const contracts = [{ tonnes: Big(tonnes), lockedPrice: Big(4200), contract: null }];
  return buildPlanSummary({ plan: buildCropPlan({ planPrice }), contracts });
}

function buildItemisedSummary(lines: Partial<CostLine>[], hectares = 100) {
  const costLines = lines.map((line) => buildCostLine(line));
  return buildPlanSummary({ plan: buildCropPlan({ hectares }), budget: buildBudget({ mode: 'itemised' }), costLines });
}

describe('plan totals', () => {
  it('add the rounded cost of each plan', () => {
    const summary = buildItemisedSummary([{ perHa: 100.01 }], 1.5);

    expect(summary.projection.totalCost.toNumber()).toBe(150.02);
    expect(calculatePlanTotals([summary, summary]).totalCost.toNumber()).toBe(300.04);
  });

  it('exclude incomplete plans from profit and from its hectares', () => {
    const { profit, profitPerHa, incompletePlanCount } = calculatePlanTotals([COMPLETE, UNPRICED]);

    expect([profit?.toNumber(), profitPerHa?.toNumber(), incompletePlanCount]).toEqual([600_000, 6000, 1]);
  });

  it('include incomplete plans in costs and tonnes', () => {
    const { totalCost, productionTonnes } = calculatePlanTotals([COMPLETE, UNPRICED]);

    expect([totalCost.toNumber(), productionTonnes.toNumber()]).toEqual([3_600_000, 1200]);
  });

  it('have no profit without a complete plan', () => {
    expect(calculatePlanTotals([UNPRICED])).toMatchObject({ profit: null, profitPerHa: null });
  });
});

describe('season scenarios', () => {
  it('add the pessimistic and optimistic profits', () => {
    const { pessimistic, optimistic } = calculatePortfolio([COMPLETE, COMPLETE], [], []);

    expect([pessimistic.profit?.toNumber(), optimistic.profit?.toNumber()]).toEqual([-400_000, 2_800_000]);
  });

  it('report a shortfall and the profit after its buy-out', () => {
    const { pessimistic } = calculatePortfolio([COMPLETE, buildContractedSummary(500)], [], []);

    expect([pessimistic.shortfallTonnes.toNumber(), pessimistic.profitAfterBuyOut?.toNumber()]).toEqual([
      100, -446_000,
    ]);
  });

  it('exclude an incomplete plan whose contracts cover only its pessimistic harvest', () => {
    const { pessimistic } = calculatePortfolio([COMPLETE, buildContractedSummary(400, null)], [], []);

    expect(pessimistic.profit?.toNumber()).toBe(-200_000);
  });

  it('have no optimistic profit while its extra tonnes lack a price', () => {
    const { optimistic } = calculatePortfolio([COMPLETE, buildContractedSummary(600, null)], [], []);

    expect([optimistic.profit, optimistic.unpricedTonnes.toNumber()]).toEqual([null, 200]);
  });
});

describe('marketing', () => {
  it('counts an unlinked contract as marketed but not in profit', () => {
    const { marketedTonnes, unlinkedTonnes, profit } = calculatePortfolio(
      [COMPLETE],
      [buildContract({ cropPlanId: null })],
      [],
    );

    expect([marketedTonnes, unlinkedTonnes, profit].map(Number)).toEqual([200, 200, 600_000]);
  });

  it('does not let unsold soybeans hide oversold maize', () => {
    const portfolio = calculatePortfolio([UNPRICED, COMPLETE], [buildContract({ cropPlanId: null, tonnes: 700 })], []);

    expect(portfolio).toMatchObject({
      isOverMarketed: true,
      cropPositions: [
        { crop: 'maize-white', isOverMarketed: true },
        { crop: 'soybeans', isOverMarketed: false },
      ],
    });
  });

  it('compares contracts with the pessimistic harvest', () => {
    const [position] = calculatePortfolio([COMPLETE], [buildContract({ tonnes: 150 })], []).cropPositions;

    expect([position?.pessimisticTonnes, position?.pessimisticUnsoldTonnes].map(Number)).toEqual([400, 250]);
  });

  it('counts a crop-wide contract of an unplanned crop as unlinked', () => {
    const { unlinkedTonnes } = calculatePortfolio(
      [COMPLETE],
      [buildContract({ crop: 'wheat', appliesToCrop: true })],
      [],
    );

    expect(unlinkedTonnes.toNumber()).toBe(200);
  });
});

it('subtracts overheads without changing projected profit', () => {
  const { profit, profitAfterOverheads } = calculatePortfolio([COMPLETE], [], [buildOverheadCost({ amount: 150_000 })]);

  expect([profit, profitAfterOverheads].map(Number)).toEqual([600_000, 450_000]);
});

describe('cost breakdown', () => {
  it('adds by category, splits "other" by label, and puts the largest first', () => {
    const breakdown = calculateCostBreakdown([
      buildItemisedSummary([
        { label: 'Hybrid', perHa: 500 },
        { category: 'other', label: 'Repairs', perHa: 400 },
      ]),
      buildItemisedSummary([{ perHa: 100 }, { category: 'other', label: 'repairs ', perHa: 300 }]),
      buildItemisedSummary([{ category: 'other', label: 'Labour', perHa: 200 }]),
      COMPLETE,
    ]);

    expect(breakdown.map(({ category, label, amount }) => [category, label, amount.toNumber()])).toEqual([
      ['combined', null, 1_800_000],
      ['other', 'Repairs', 70_000],
      ['seed', null, 60_000],
      ['other', 'Labour', 20_000],
    ]);
  });

  it('adds up to the total cost when lines end in half cents', () => {
    const summary = buildItemisedSummary([{ perHa: 100.01 }, { category: 'fuel', perHa: 100.01 }], 1.5);

    expect(summary.projection.totalCost.toNumber()).toBe(300.03);
    expect(calculateCostBreakdown([summary]).map(({ amount }) => amount.toNumber())).toEqual([150.02, 150.01]);
  });

  it('adds up to the total cost of any lines on any hectares', () => {
    const costLine = nat(1e6).map((qtyPerHa) => ({
      entry: 'qtyPrice' as const,
      qtyPerHa,
      unitPrice: 1,
      packSize: 600,
    }));
    const hectares = integer({ min: 1, max: 1e9 }).map((value) => value / 10_000);

    assert(
      property(array(costLine), hectares, (lines, planHectares) => {
        const summary = buildItemisedSummary(lines, planHectares);
        const total = sumBy(calculateCostBreakdown([summary]), ({ amount }) => amount);
        expect(total.toFixed()).toBe(summary.expected.totalCost.toFixed());
      }),
    );
  });
});
