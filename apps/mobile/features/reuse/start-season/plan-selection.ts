import type { Season } from '@/api/records';
import type { CropIdentity } from '@/domain/crop';
import type { PlanSummary } from '@/domain/plan-summary';
import { buildPlanCopy, type PlanCopy } from '@/domain/season-copy';
import type { SeasonTarget } from '@/domain/season-targets';

/** The form value of the first step. An absent season id selects the default season. */
export interface PlanSelectionValues {
  sourceSeasonId?: string;
  targetSeasonId?: string;
  excludedPlanIds: string[];
  cropsByPlanId: Record<string, CropIdentity>;
}

/** The records that PlanSelectionValues referred to when the first step was completed. */
export interface PlanSelection {
  sourceSeason: Season;
  target: SeasonTarget;
  planCopies: PlanCopy[];
}

/** Rebuilds `selection.planCopies` from the source season's current `summaries`. Each copy keeps its crop. */
export function refreshPlanSelection(selection: PlanSelection, summaries: readonly PlanSummary[]): PlanSelection {
  const cropsByPlanId = new Map<string, CropIdentity>(selection.planCopies.map(({ plan }) => [plan.id, plan]));
  const planCopies = summaries.flatMap((source) => {
    const crop = cropsByPlanId.get(source.plan.id);
    return crop ? buildPlanCopy(source, crop, summaries) : [];
  });
  return { ...selection, planCopies };
}
