import type { RecordEdit } from '@/api/records';
import type { BudgetInput } from './budget';
import type { CostLineInput } from './cost-line';

export interface BudgetSource {
  budget: BudgetInput | undefined;
  costLines: readonly CostLineInput[];
}

export interface BudgetTarget {
  plan: { id: string };
  /** The lines that the copy replaces. */
  costLines: readonly CostLineInput[];
}

export function isBudgetEmpty({ budget, costLines }: BudgetSource): boolean {
  return !budget?.combinedPerHa && costLines.length === 0;
}

/** A budget has the id of its plan, so two offline phones cannot create two. */
export function buildBudgetEdit(planId: string, { mode, combinedPerHa = null }: BudgetInput): RecordEdit {
  return { recordType: 'budget', record: { id: planId, cropPlanId: planId, mode, combinedPerHa } };
}

/**
 * Returns the edits that replace the budget of `target` with a copy of both modes of `source`, or none when `source`
 * has no budget. A copied line keeps its `inputPriceId`, which the selectors ignore in any other season.
 */
export function buildBudgetCopyEdits(source: BudgetSource, target: BudgetTarget, createId: () => string): RecordEdit[] {
  if (!source.budget) return [];
  const deletedLines = target.costLines.map((line) => ({ ...line, deleted: true }));
  const copiedLines = source.costLines.map((line) => ({ ...line, id: createId(), budgetId: target.plan.id }));
  return [
    buildBudgetEdit(target.plan.id, source.budget),
    ...[...deletedLines, ...copiedLines].map((record): RecordEdit => ({ recordType: 'costLine', record })),
  ];
}
