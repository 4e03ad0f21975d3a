import { useMemo, useState } from 'react';
import type { PlanSummary } from '@/domain/plan-summary';

/** Stores the deselected ids, so that a plan is selected when it first appears. */
export function usePlanSelection(summaries: PlanSummary[]) {
  const [deselectedIds, setDeselectedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedSummaries = useMemo(
    () => summaries.filter(({ plan }) => !deselectedIds.has(plan.id)),
    [summaries, deselectedIds],
  );

  function setSelected(changedSummaries: PlanSummary[], isSelected: boolean): void {
    setDeselectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      for (const { plan } of changedSummaries) {
        if (isSelected) nextIds.delete(plan.id);
        else nextIds.add(plan.id);
      }
      return nextIds;
    });
  }

  return { selectedSummaries, setSelected, isSelected: ({ plan }: PlanSummary) => !deselectedIds.has(plan.id) };
}
