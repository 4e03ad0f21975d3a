import type Big from 'big.js';
import { getLineCostPerHa, isLineUsable } from './budget';
import type { CostLineInput } from './cost-line';
import { fromCents } from './decimal';
import type { PlanSummary } from './plan-summary';

export interface BudgetItem {
  /** `null` for a budget without cost lines. */
  costLine: CostLineInput | null;
  /** `costPerHa` and `amount` are `null` while an input is missing. */
  costPerHa: Big | null;
  amount: Big | null;
}

/** Lists a budget's lines with their cost for the whole plan. The amounts add up to the plan's `totalCost`. */
export function listBudgetItems({ projection, categoryCosts }: PlanSummary): BudgetItem[] {
  const { lineCosts, isBudgetComplete, costPerHa, totalCost } = projection;
  if (lineCosts.length === 0) {
    return [
      { costLine: null, costPerHa: isBudgetComplete ? costPerHa : null, amount: isBudgetComplete ? totalCost : null },
    ];
  }
  // categoryCosts holds one entry for each usable line, in line order.
  const usableLines = lineCosts.filter(isLineUsable);
  const amounts = categoryCosts.map(({ cents }) => fromCents(cents));
  const amountByLine = new Map(usableLines.map((lineCost, index) => [lineCost, amounts[index]]));
  return lineCosts.map((lineCost) => ({
    costLine: lineCost.costLine,
    costPerHa: getLineCostPerHa(lineCost),
    amount: amountByLine.get(lineCost) ?? null,
  }));
}
