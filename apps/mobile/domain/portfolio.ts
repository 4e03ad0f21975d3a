import type Big from 'big.js';
import type { Contract, OverheadCost } from '@/api/records';
import { calculateCostBreakdown, type CostBreakdownItem } from './cost-breakdown';
import { calculateCropPositions, type CropPosition } from './crop-position';
import { sumBy } from './decimal';
import { isPlanComplete, type PlanSummary } from './plan-summary';
import {
  calculateProfitTotals,
  calculateScenarioTotals,
  calculateTonneTotals,
  type PlanTotals,
  type ScenarioTotals,
} from './plan-totals';

/** One season over all farms. Its `marketedTonnes` add every contract, linked or not. */
export interface Portfolio extends PlanTotals {
  pessimistic: ScenarioTotals;
  optimistic: ScenarioTotals;
  incompleteSummaries: PlanSummary[];
  cropPositions: CropPosition[];
  unlinkedTonnes: Big;
  /** Whether any one crop or plan is over-marketed. */
  isOverMarketed: boolean;
  costBreakdown: CostBreakdownItem[];
  hasOverheads: boolean;
  overheadTotal: Big;
  profitAfterOverheads: Big | null;
}

export function calculatePortfolio(
  summaries: readonly PlanSummary[],
  contracts: readonly Contract[],
  overheads: readonly OverheadCost[],
): Portfolio {
  const totals = calculateProfitTotals(summaries);
  const cropPositions = calculateCropPositions(summaries, contracts);
  const overheadTotal = sumBy(overheads, ({ amount }) => amount);
  return {
    ...totals,
    ...calculateTonneTotals(cropPositions),
    pessimistic: calculateScenarioTotals(summaries, ({ pessimistic }) => pessimistic),
    optimistic: calculateScenarioTotals(summaries, ({ optimistic }) => optimistic),
    incompleteSummaries: summaries.filter((summary) => !isPlanComplete(summary)),
    cropPositions,
    unlinkedTonnes: sumBy(cropPositions, (position) => position.unlinkedTonnes),
    isOverMarketed:
      cropPositions.some((position) => position.isOverMarketed) ||
      summaries.some(({ expected }) => expected.hasShortfall),
    costBreakdown: calculateCostBreakdown(summaries),
    hasOverheads: overheads.length > 0,
    overheadTotal,
    profitAfterOverheads: totals.profit && totals.profit.minus(overheadTotal),
  };
}
