import Big, { type BigSource } from 'big.js';
import { adjustByPercent, clampToZero, fromCents, isZero, multiplyToCents, roundToCent, toCents } from './decimal';
import { toFixedPoint } from './fixed-point';
import { calculateCostPerHa, type PlanModel } from './plan-model';
import { calculateSales, calculateShortfall } from './sales';

/** Prices rise in a drought, so the default buy-out price is this far above the plan and locked prices. */
export const BUY_OUT_PREMIUM_PERCENT = 30;

/** An omitted value defaults to the plan's own. */
export interface Scenario {
  yieldPerHa?: BigSource;
  /** The price of unsold tonnes. */
  pricePerTonne?: BigSource | null;
  buyOutPrice?: BigSource | null;
}

/** The amounts of one plan in one scenario. Rand totals are rounded to the cent. */
export interface Outcome {
  yieldPerHa: Big;
  pricePerTonne: Big | null;
  productionTonnes: Big;
  unsoldTonnes: Big;
  costPerHa: Big;
  totalCost: Big;
  contractedRevenue: Big;
  revenue: Big | null;
  profit: Big | null;
  /** `totalCost` and `profit` as integers, which every edit adds up over a whole season. */
  totalCostCents: bigint;
  profitCents: bigint | null;
  shortfallTonnes: Big;
  hasShortfall: boolean;
  /** The three buy-out figures are `null` without a shortfall. */
  buyOutPrice: Big | null;
  buyOutCost: Big | null;
  profitAfterBuyOut: Big | null;
}

function calculateBuyOut(model: PlanModel, shortfallTonnes: Big, enteredPrice: Scenario['buyOutPrice']) {
  const lockedPrice = model.contractTotals.averageLockedPrice;
  if (!lockedPrice || isZero(shortfallTonnes)) return null;
  const higherPrice = model.planPrice?.gt(lockedPrice) ? model.planPrice : lockedPrice;
  const price = Big(enteredPrice ?? roundToCent(adjustByPercent(higherPrice, BUY_OUT_PREMIUM_PERCENT)));
  return { price, cost: roundToCent(shortfallTonnes.times(clampToZero(price.minus(lockedPrice)))) };
}

export function calculateOutcome(model: PlanModel, scenario: Scenario = {}): Outcome {
  const yieldPerHa = scenario.yieldPerHa == null ? model.yieldExpected : Big(scenario.yieldPerHa);
  const pricePerTonne = scenario.pricePerTonne == null ? model.planPrice : Big(scenario.pricePerTonne);
  const isExpected = yieldPerHa === model.yieldExpected && pricePerTonne === model.planPrice;
  const sales = isExpected
    ? model.expectedSales
    : calculateSales(model.hectares.times(yieldPerHa), pricePerTonne, model.contractTotals);

  const costPerHa = isExpected ? model.budgetCost.costPerHa : calculateCostPerHa(model, yieldPerHa);
  const totalCostCents = multiplyToCents(toFixedPoint(costPerHa), toFixedPoint(model.hectares));
  const revenue = sales.revenue && roundToCent(sales.revenue);
  const profitCents = revenue && model.isBudgetComplete ? toCents(revenue) - totalCostCents : null;
  const profit = profitCents === null ? null : fromCents(profitCents);

  const shortfallTonnes = calculateShortfall(model.contractTotals.marketedTonnes, sales.productionTonnes);
  const buyOut = calculateBuyOut(model, shortfallTonnes, scenario.buyOutPrice);

  return {
    yieldPerHa,
    pricePerTonne,
    productionTonnes: sales.productionTonnes,
    unsoldTonnes: sales.unsoldTonnes,
    costPerHa,
    totalCost: fromCents(totalCostCents),
    contractedRevenue: roundToCent(sales.contractedRevenue),
    revenue,
    profit,
    totalCostCents,
    profitCents,
    shortfallTonnes,
    hasShortfall: buyOut !== null,
    buyOutPrice: buyOut && buyOut.price,
    buyOutCost: buyOut && buyOut.cost,
    profitAfterBuyOut: buyOut && profit && profit.minus(buyOut.cost),
  };
}
