import type Big from 'big.js';
import type { CropPosition } from './crop-position';
import { adjustByPercent } from './decimal';
import { calculateOutcome, type Outcome } from './outcome';
import type { PlanSummary } from './plan-summary';
import { calculateScenarioTotals, type ScenarioTotals } from './plan-totals';
import type { Portfolio } from './portfolio';

export const MAX_CHANGE_PERCENT = 60;
const STEP_PERCENT = 5;

/** `pricePercent` applies to unsold tonnes only, and `costPercent` to every direct cost. */
export const WHAT_IF_FACTORS = ['yieldPercent', 'pricePercent', 'costPercent'] as const;
export type WhatIfChanges = Record<(typeof WHAT_IF_FACTORS)[number], number>;

export const NO_CHANGES: WhatIfChanges = { yieldPercent: 0, pricePercent: 0, costPercent: 0 };

export interface CropWhatIf extends ScenarioTotals {
  position: CropPosition;
  plannedProfit: Big | null;
}

export interface WhatIfResult extends ScenarioTotals {
  /** `profit` less the planned profit. */
  profitDifference: Big | null;
  profitAfterOverheads: Big | null;
  crops: CropWhatIf[];
}

/** Returns the next multiple of the step size in `direction`, within the allowed range. */
export function stepChangePercent(changePercent: number, direction: 1 | -1): number {
  const stepCount = (direction > 0 ? Math.floor : Math.ceil)(changePercent / STEP_PERCENT) + direction;
  return Math.max(-MAX_CHANGE_PERCENT, Math.min(MAX_CHANGE_PERCENT, stepCount * STEP_PERCENT));
}

function calculateChangedOutcome(
  { model, expected }: PlanSummary,
  { yieldPercent, pricePercent, costPercent }: WhatIfChanges,
): Outcome {
  if (yieldPercent === 0 && pricePercent === 0 && costPercent === 0) return expected;

  const budgetCost = {
    ...model.budgetCost,
    costPerHa: adjustByPercent(model.budgetCost.costPerHa, costPercent),
    costPerTonne: adjustByPercent(model.budgetCost.costPerTonne, costPercent),
  };
  const changedModel = { ...model, budgetCost };
  const pricePerTonne = model.planPrice && adjustByPercent(model.planPrice, pricePercent);
  const scenario = { yieldPerHa: adjustByPercent(model.yieldExpected, yieldPercent), pricePerTonne };
  const outcome = calculateOutcome(changedModel, scenario);

  // A shortfall cannot be bought out below the price that unsold tonnes earn.
  const isBuyOutUnderpriced = pricePerTonne && outcome.buyOutPrice?.lt(pricePerTonne);
  return isBuyOutUnderpriced ? calculateOutcome(changedModel, { ...scenario, buyOutPrice: pricePerTonne }) : outcome;
}

/** Reuses each plan's costed budget, so the returned function's running time is independent of the cost line count. */
export function createWhatIfCalculator(portfolio: Portfolio): (changes: WhatIfChanges) => WhatIfResult {
  const summaries = portfolio.cropPositions.flatMap((position) => position.summaries);
  const plannedCrops = portfolio.cropPositions
    .filter((position) => position.summaries.length > 0)
    .map((position) => ({
      position,
      plannedProfit: calculateScenarioTotals(position.summaries, ({ expected }) => expected).profit,
    }));

  return function calculateWhatIf(changes) {
    const outcomes = new Map(summaries.map((summary) => [summary, calculateChangedOutcome(summary, changes)]));
    const getOutcome = (summary: PlanSummary) => outcomes.get(summary)!;
    const totals = calculateScenarioTotals(summaries, getOutcome);
    return {
      ...totals,
      profitDifference: totals.profit && portfolio.profit && totals.profit.minus(portfolio.profit),
      profitAfterOverheads: totals.profit && totals.profit.minus(portfolio.overheadTotal),
      crops: plannedCrops.map((crop) => ({ ...crop, ...calculateScenarioTotals(crop.position.summaries, getOutcome) })),
    };
  };
}
