import type Big from 'big.js';
import type { CostCategory } from '@/api/records';
import { compareText } from './collections';
import type { CostLineInput } from './cost-line';
import { calculatePercent, fromCents, multiplyToCents, sumBy } from './decimal';
import { toFixedPoint } from './fixed-point';
import type { PlanModel } from './plan-model';
import { normaliseLabel } from './text';

export interface CategoryCost {
  /** Equal for costs that a breakdown adds together. */
  key: string;
  /** `combined` stands for budgets that are not itemised. */
  category: CostCategory | 'combined';
  /** The farmer's label, under `other` only. */
  label: string | null;
  /** Every edit adds up a whole season's costs again, which is several times faster in integers. */
  cents: bigint;
}

export interface CostBreakdownItem extends Omit<CategoryCost, 'cents'> {
  amount: Big;
  percent: Big | null;
}

function buildCategoryCost({ category, label }: CostLineInput, cents: bigint): CategoryCost {
  if (category !== 'other') return { key: category, category, label: null, cents };
  return { key: `other:${normaliseLabel(label)}`, category, label: label.trim() || null, cents };
}

/** Returns each usable line's cost for the whole plan. Rounding the running total makes them add up to the total. */
export function listCategoryCosts({ budgetCost, hectares }: PlanModel, totalCostCents: bigint): CategoryCost[] {
  if (budgetCost.lineCosts.length === 0)
    return [{ key: 'combined', category: 'combined', label: null, cents: totalCostCents }];

  const fixedPointHectares = toFixedPoint(hectares);
  const categoryCosts: CategoryCost[] = [];
  let runningCostPerHa = 0n;
  let previousCents = 0n;
  for (const { costLine, fixedPointCostPerHa } of budgetCost.lineCosts) {
    if (fixedPointCostPerHa === null) continue;
    runningCostPerHa += fixedPointCostPerHa;
    const runningCents = multiplyToCents(runningCostPerHa, fixedPointHectares);
    categoryCosts.push(buildCategoryCost(costLine, runningCents - previousCents));
    previousCents = runningCents;
  }
  return categoryCosts;
}

/** Adds the costs of `summaries` by category, with `other` split by label. Largest first, without zero amounts. */
export function calculateCostBreakdown(summaries: readonly { categoryCosts: CategoryCost[] }[]): CostBreakdownItem[] {
  const totalByKey = new Map<string, CategoryCost>();
  for (const { categoryCosts } of summaries) {
    for (const cost of categoryCosts) {
      const total = totalByKey.get(cost.key);
      if (total) total.cents += cost.cents;
      else totalByKey.set(cost.key, { ...cost });
    }
  }

  const totals = [...totalByKey.values()]
    .filter(({ cents }) => cents > 0)
    .map(({ cents, ...cost }) => ({ ...cost, amount: fromCents(cents) }));
  const totalCost = sumBy(totals, ({ amount }) => amount);
  return totals
    .map((total) => ({ ...total, percent: calculatePercent(total.amount, totalCost) }))
    .sort((left, right) => right.amount.cmp(left.amount) || compareText(left.key, right.key));
}
