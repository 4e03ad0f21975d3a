import type Big from 'big.js';
import { divide, ZERO } from './decimal';
import { calculateCostPerHa, type PlanModel } from './plan-model';

/**
 * Returns the yield at which profit reaches zero, or `null` when none does. Profit is linear in production on each
 * side of the contracted tonnes: each tonne adds its price, less the per-tonne costs, towards the fixed costs.
 */
export function calculateBreakEvenYield(model: PlanModel, pricePerTonne: Big | null): Big | null {
  const { hectares } = model;
  const { costPerTonne } = model.budgetCost;
  const { marketedTonnes, contractValue } = model.contractTotals;

  const fixedCostPerHa = calculateCostPerHa(model, ZERO);
  const contractMargin = contractValue.minus(costPerTonne.times(marketedTonnes));
  const uncoveredCost = fixedCostPerHa.times(hectares).minus(contractMargin);
  if (contractMargin.gt(ZERO) && uncoveredCost.lte(ZERO)) {
    return divide(fixedCostPerHa.times(marketedTonnes), contractMargin);
  }

  if (!pricePerTonne || pricePerTonne.lte(costPerTonne)) return null;
  const marginPerTonne = pricePerTonne.minus(costPerTonne);
  // (marketedTonnes + uncoveredCost / marginPerTonne) / hectares, with one division.
  return divide(marketedTonnes.times(marginPerTonne).plus(uncoveredCost), marginPerTonne.times(hectares));
}
