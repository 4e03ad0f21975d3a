import type Big from 'big.js';
import { calculatePercent, divideOrNull, sumBy, sumCentsBy } from './decimal';
import type { Outcome } from './outcome';
import { isPlanComplete, type PlanSummary } from './plan-summary';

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

export interface ProfitTotals extends ScenarioTotals {
  planCount: number;
  /** The plans that `profit` and `profitPerHa` exclude. */
  incompletePlanCount: number;
  hectares: Big;
  totalCost: Big;
  profitPerHa: Big | null;
}

export interface TonneTotals {
  productionTonnes: Big;
  marketedTonnes: Big;
  percentMarketed: Big | null;
}

export type PlanTotals = ProfitTotals & TonneTotals;

/** Adds one scenario over `summaries`. Every scenario counts the same plans, so their profits can be compared. */
export function calculateScenarioTotals(
  summaries: readonly PlanSummary[],
  getOutcome: (summary: PlanSummary) => Outcome,
): ScenarioTotals {
  const outcomes = summaries.map(getOutcome);
  const countedOutcomes = summaries.filter(isPlanComplete).map(getOutcome);
  const unpricedOutcomes = countedOutcomes.filter((outcome) => outcome.profit === null);
  const hasProfit = countedOutcomes.length > 0 && unpricedOutcomes.length === 0;
  const profit = hasProfit ? sumCentsBy(countedOutcomes, (outcome) => outcome.profitCents) : null;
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

export function calculateProfitTotals(summaries: readonly PlanSummary[]): ProfitTotals {
  const expectedTotals = calculateScenarioTotals(summaries, ({ expected }) => expected);
  const incompleteSummaries = summaries.filter((summary) => !isPlanComplete(summary));
  const hectares = sumBy(summaries, ({ model }) => model.hectares);
  const completeHectares = hectares.minus(sumBy(incompleteSummaries, ({ model }) => model.hectares));
  return {
    ...expectedTotals,
    planCount: summaries.length,
    incompletePlanCount: incompleteSummaries.length,
    hectares,
    totalCost: sumCentsBy(summaries, ({ expected }) => expected.totalCostCents),
    profitPerHa: divideOrNull(expectedTotals.profit, completeHectares),
  };
}

export function calculateTonneTotals(parts: readonly Omit<TonneTotals, 'percentMarketed'>[]): TonneTotals {
  const productionTonnes = sumBy(parts, (part) => part.productionTonnes);
  const marketedTonnes = sumBy(parts, (part) => part.marketedTonnes);
  return { productionTonnes, marketedTonnes, percentMarketed: calculatePercent(marketedTonnes, productionTonnes) };
}

/** Adds any set of plans at expected yield. */
export function calculatePlanTotals(summaries: readonly PlanSummary[]): PlanTotals {
  const planTonnes = summaries.map(({ expected, model }) => ({
    productionTonnes: expected.productionTonnes,
    marketedTonnes: model.contractTotals.marketedTonnes,
  }));
  return { ...calculateProfitTotals(summaries), ...calculateTonneTotals(planTonnes) };
}
