import type Big from 'big.js';
import { calculatePercent, divideOrNull, sumBy } from './decimal';
import type { Outcome } from './outcome';
import type { PlanSummary } from './plan-summary';

export interface ScenarioTotals {
  /** Of the complete plans. `null` when there are none, or when `unpricedTonnes` is above 0. */
  profit: Big | null;
  /** Tonnes that this scenario adds to fully contracted plans without a plan price. */
  unpricedTonnes: Big;
  /** Of all plans. */
  shortfallTonnes: Big;
  hasShortfall: boolean;
  /** `null` unless a complete plan has a shortfall. */
  profitAfterBuyOut: Big | null;
}

export interface PlanTotals extends ScenarioTotals {
  planCount: number;
  /** The plans that `profit` and `profitPerHa` exclude. */
  incompletePlanCount: number;
  hectares: Big;
  totalCost: Big;
  productionTonnes: Big;
  marketedTonnes: Big;
  percentMarketed: Big | null;
  profitPerHa: Big | null;
}

/** Adds one scenario over `summaries`. Every scenario counts the same plans, so their profits can be compared. */
export function calculateScenarioTotals(
  summaries: readonly PlanSummary[],
  getOutcome: (summary: PlanSummary) => Outcome,
): ScenarioTotals {
  const outcomes = summaries.map(getOutcome);
  const countedOutcomes = outcomes.filter((_, index) => summaries[index]?.projection.isComplete);
  const unpricedOutcomes = countedOutcomes.filter((outcome) => outcome.profit === null);
  const hasProfit = countedOutcomes.length > 0 && unpricedOutcomes.length === 0;
  const profit = hasProfit ? sumBy(countedOutcomes, (outcome) => outcome.profit) : null;
  const hasBuyOut = countedOutcomes.some((outcome) => outcome.hasShortfall);
  return {
    profit,
    unpricedTonnes: sumBy(unpricedOutcomes, (outcome) => outcome.unsoldTonnes),
    shortfallTonnes: sumBy(outcomes, (outcome) => outcome.shortfallTonnes),
    hasShortfall: outcomes.some((outcome) => outcome.hasShortfall),
    profitAfterBuyOut:
      profit && hasBuyOut ? profit.minus(sumBy(countedOutcomes, (outcome) => outcome.buyOutCost)) : null,
  };
}

/** Adds any set of plans at expected yield. */
export function calculatePlanTotals(summaries: readonly PlanSummary[]): PlanTotals {
  const expectedTotals = calculateScenarioTotals(summaries, ({ projection }) => projection);
  const incompleteSummaries = summaries.filter(({ projection }) => !projection.isComplete);
  const hectares = sumBy(summaries, ({ plan }) => plan.hectares);
  const completeHectares = hectares.minus(sumBy(incompleteSummaries, ({ plan }) => plan.hectares));
  const productionTonnes = sumBy(summaries, ({ projection }) => projection.productionTonnes);
  const marketedTonnes = sumBy(summaries, ({ projection }) => projection.marketedTonnes);
  return {
    ...expectedTotals,
    planCount: summaries.length,
    incompletePlanCount: incompleteSummaries.length,
    hectares,
    totalCost: sumBy(summaries, ({ projection }) => projection.totalCost),
    productionTonnes,
    marketedTonnes,
    percentMarketed: calculatePercent(marketedTonnes, productionTonnes),
    profitPerHa: divideOrNull(expectedTotals.profit, completeHectares),
  };
}
