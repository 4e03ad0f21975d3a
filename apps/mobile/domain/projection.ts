import type Big from 'big.js';
import { calculateBreakEvenYield } from './break-even';
import type { LineCost, MissingInput } from './budget';
import { calculatePercent, divideOrNull, ZERO } from './decimal';
import { calculateOutcome, type Outcome, type Scenario } from './outcome';
import { buildPlanModel, type PlanInput, type PlanModel } from './plan-model';
import { calculateShortfall } from './sales';

export interface ProjectionInput extends PlanInput {
  scenario?: Scenario;
}

export interface Projection extends Outcome {
  profitPerHa: Big | null;
  breakEvenPrice: Big | null;
  breakEvenYield: Big | null;
  /** The price at which the unsold tonnes cover what the contracts leave of the costs; `null` without both. */
  requiredUnsoldPrice: Big | null;
  isCostCoveredByContracts: boolean;
  marketedTonnes: Big;
  averageLockedPrice: Big | null;
  /** `percentMarketed` and `isOverMarketed` compare with expected tonnes in every scenario. */
  percentMarketed: Big | null;
  isOverMarketed: boolean;
  lineCosts: LineCost[];
  isBudgetComplete: boolean;
  /** Whether `profit` exists. When it does not, `missingInputs` holds the reasons. */
  isComplete: boolean;
  missingInputs: MissingInput[];
}

function listMissingInputs({ budgetCost: { missingInputs } }: PlanModel, outcome: Outcome): MissingInput[] {
  if (outcome.revenue || missingInputs.some(({ kind }) => kind === 'planPrice')) return missingInputs;
  return [...missingInputs, { kind: 'planPrice' }];
}

/** Adds the ratios and break-evens to an `outcome` of `model`. */
export function projectOutcome(model: PlanModel, outcome: Outcome): Projection {
  const { isBudgetComplete } = model;
  const { marketedTonnes, averageLockedPrice } = model.contractTotals;
  const expectedTonnes = model.expectedSales.productionTonnes;
  const uncoveredCost =
    isBudgetComplete && averageLockedPrice ? outcome.totalCost.minus(outcome.contractedRevenue) : null;

  return {
    ...outcome,
    profitPerHa: divideOrNull(outcome.profit, model.hectares),
    breakEvenPrice: isBudgetComplete ? divideOrNull(outcome.totalCost, outcome.productionTonnes) : null,
    breakEvenYield: isBudgetComplete ? calculateBreakEvenYield(model, outcome.pricePerTonne) : null,
    requiredUnsoldPrice: uncoveredCost?.gt(ZERO) ? divideOrNull(uncoveredCost, outcome.unsoldTonnes) : null,
    isCostCoveredByContracts: uncoveredCost?.lte(ZERO) ?? false,
    marketedTonnes,
    averageLockedPrice,
    percentMarketed: calculatePercent(marketedTonnes, expectedTonnes),
    isOverMarketed: calculateShortfall(marketedTonnes, expectedTonnes).gt(ZERO),
    lineCosts: model.budgetCost.lineCosts,
    isBudgetComplete,
    isComplete: outcome.profit !== null,
    missingInputs: listMissingInputs(model, outcome),
  };
}

/** The second half of `calculateProjection`, for callers that project one plan in several scenarios. */
export function projectModel(model: PlanModel, scenario?: Scenario): Projection {
  return projectOutcome(model, calculateOutcome(model, scenario));
}

/** Projects one plan. `scenario` defaults to the plan's expected yield and price. */
export function calculateProjection(input: ProjectionInput): Projection {
  return projectModel(buildPlanModel(input), input.scenario);
}
