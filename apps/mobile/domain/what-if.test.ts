import Big from 'big.js';
import { buildBudget, buildCostLine, buildCropPlan, buildOverheadCost, buildPlanSummary } from '@/test/factories';
import type { PlanSummary } from './plan-summary';
import { calculatePortfolio } from './portfolio';
import { createWhatIfCalculator, NO_CHANGES, stepChangePercent, type WhatIfChanges } from './what-if';

function calculateWhatIf(summaries: PlanSummary[], changes: Partial<WhatIfChanges>) {
  const portfolio = calculatePortfolio(summaries, [], [buildOverheadCost({ amount: 150000 })]);
  return createWhatIfCalculator(portfolio)({ ...NO_CHANGES, ...changes });
}

function buildAllocations(tonnes: number) {
  return [{ tonnes: Big(tonnes), lockedPrice: Big(4200), contract: null }];
}

it.each([
  [{}, '600000.00'],
  [{ yieldPercent: -10 }, '360000.00'],
  [{ pricePercent: 25 }, '1200000.00'],
  [{ costPercent: 60 }, '-480000.00'],
  [{ yieldPercent: -20, pricePercent: 10, costPercent: 5 }, '222000.00'],
])('applies %j to the base case', (changes, expectedProfit) => {
  expect(calculateWhatIf([buildPlanSummary()], changes).profit?.toFixed(2)).toBe(expectedProfit);
});

it('rounds each plan to the cent before adding, as the portfolio does', () => {
  const records = { plan: buildCropPlan({ hectares: 1.5 }), budget: buildBudget({ combinedPerHa: 100.01 }) };

  const result = calculateWhatIf([buildPlanSummary(records), buildPlanSummary(records)], NO_CHANGES);

  expect(result.profit?.toFixed(2)).toBe('71699.96');
  expect(result.profitDifference?.toNumber()).toBe(0);
});

it('leaves contracted tonnes at their locked price', () => {
  const { profitDifference } = calculateWhatIf([buildPlanSummary({ contracts: buildAllocations(200) })], {
    pricePercent: -10,
  });

  expect(profitDifference?.toFixed(2)).toBe('-160000.00');
});

it('scales a per-tonne cost by both the yield and the cost change', () => {
  const summary = buildPlanSummary({
    budget: buildBudget({ mode: 'itemised' }),
    costLines: [buildCostLine({ entry: 'perTonne', perTonne: 200 })],
  });

  const { profit } = calculateWhatIf([summary], { yieldPercent: -50, costPercent: 10 });

  expect(profit?.toFixed(2)).toBe('1134000.00');
});

it('buys out a shortfall at 30% above the locked price', () => {
  const result = calculateWhatIf([buildPlanSummary({ contracts: buildAllocations(400) })], { yieldPercent: -50 });

  expect(result.shortfallTonnes.toNumber()).toBe(100);
  expect(result.profitAfterBuyOut?.toFixed(2)).toBe('-666000.00');
});

it('buys out a shortfall at the changed price when that is higher', () => {
  const result = calculateWhatIf([buildPlanSummary({ contracts: buildAllocations(400) })], {
    yieldPercent: -50,
    pricePercent: 60,
  });

  expect(result.profitAfterBuyOut?.toFixed(2)).toBe('-760000.00');
});

it('has no profit when a higher yield adds tonnes without a price', () => {
  const summary = buildPlanSummary({ plan: buildCropPlan({ planPrice: null }), contracts: buildAllocations(600) });

  const result = calculateWhatIf([summary], { yieldPercent: 10 });

  expect(result.profit).toBeNull();
  expect(result.unpricedTonnes.toNumber()).toBe(60);
});

it('excludes an incomplete plan from its crop and from the total', () => {
  const incompleteSummary = buildPlanSummary({ plan: buildCropPlan({ crop: 'soybeans' }), budget: undefined });

  const result = calculateWhatIf([buildPlanSummary(), incompleteSummary], { yieldPercent: 10 });

  expect(result.crops.map(({ profit }) => profit && profit.toFixed(2))).toEqual(['840000.00', null]);
  expect(result.profit?.toFixed(2)).toBe('840000.00');
});

it('does not scale overheads with input costs', () => {
  const { profitAfterOverheads } = calculateWhatIf([buildPlanSummary()], { costPercent: 10 });

  expect(profitAfterOverheads?.toFixed(2)).toBe('270000.00');
});

it.each([
  [0, 1, 5],
  [7, 1, 10],
  [7, -1, 5],
  [-2, 1, 0],
  [60, 1, 60],
  [-60, -1, -60],
] as const)('steps %d percent in direction %d to %d', (changePercent, direction, expected) => {
  expect(stepChangePercent(changePercent, direction)).toBe(expected);
});
