import type { Season } from '@/api/records';
import type { CropIdentity } from '@/domain/crop';
import type { PlanCopy } from '@/domain/season-copy';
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
