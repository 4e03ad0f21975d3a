import Big from 'big.js';
import type { CostLine, FarmInputPrice } from '@/api/records';
import { groupBy } from './collections';
import { calculateQuantityCost } from './cost-line';
import { roundToCent, sumBy } from './decimal';
import { fromFixedPoint } from './fixed-point';
import type { PlanRecords } from './plan-summary';
import { findByName } from './text';

/** What a season's budgets need of one price list entry. */
export interface InputTotal {
  inputPrice: FarmInputPrice;
  planCount: number;
  /** In the entry's `unit`. */
  quantity: Big;
  cost: Big;
}

/** Counts itemised budgets only: a combined budget keeps its lines, but they are in no figure. */
export function calculateInputTotals(
  inputPrices: readonly FarmInputPrice[],
  planRecords: readonly PlanRecords[],
): InputTotal[] {
  const usages = planRecords
    .filter(({ budget }) => budget?.mode === 'itemised')
    .flatMap(({ plan, costLines }) => costLines.map((line) => ({ plan, line })))
    .filter(({ line }) => line.entry === 'qtyPrice');
  const usagesByInputPriceId = groupBy(usages, ({ line }) => line.inputPriceId);

  return inputPrices.map((inputPrice) => {
    const inputUsages = usagesByInputPriceId.get(inputPrice.id) ?? [];
    const quantity = sumBy(inputUsages, ({ plan, line }) => Big(line.qtyPerHa ?? 0).times(plan.hectares));
    return {
      inputPrice,
      planCount: new Set(inputUsages.map(({ plan }) => plan.id)).size,
      quantity,
      cost: roundToCent(fromFixedPoint(calculateQuantityCost(quantity, inputPrice.price, inputPrice.packSize))),
    };
  });
}

/** Maps the id of each of `sourcePrices` to the id of the entry in `targetPrices` with the same name and unit. */
export function matchInputPrices(
  sourcePrices: readonly FarmInputPrice[],
  targetPrices: readonly FarmInputPrice[],
): Map<string, string> {
  const targetIds = new Map<string, string>();
  for (const { id, name, unit } of sourcePrices) {
    const targetPrice = findByName(targetPrices, name);
    if (targetPrice?.unit === unit) targetIds.set(id, targetPrice.id);
  }
  return targetIds;
}

/** A line whose entry is not in `targetIds` is unlinked and keeps its price. */
export function relinkCostLines(costLines: readonly CostLine[], targetIds: ReadonlyMap<string, string>): CostLine[] {
  return costLines.map((line) =>
    line.inputPriceId ? { ...line, inputPriceId: targetIds.get(line.inputPriceId) ?? null } : line,
  );
}
