import type { RecordEdit } from '@/api/records';
import { buildBudgetEdit } from '@/domain/budget-copy';
import type { CostLineInput } from '@/domain/cost-line';
import type { PlanRecords } from '@/domain/plan-summary';

export function buildCostLineEdit(record: CostLineInput): RecordEdit {
  return { recordType: 'costLine', record };
}

/** Returns the edits that store `lines` and make the plan count them. The combined amount is kept. */
export function buildItemisedBudgetEdits({ plan, budget }: PlanRecords, lines: readonly CostLineInput[]): RecordEdit[] {
  const lineEdits = lines.map(buildCostLineEdit);
  if (budget?.mode === 'itemised') return lineEdits;
  return [buildBudgetEdit(plan.id, { ...budget, mode: 'itemised' }), ...lineEdits];
}
