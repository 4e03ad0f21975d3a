import type { TFunction } from 'i18next';
import type { PlanSummary } from '@/domain/plan-summary';
import { describeMissingInput } from '@/i18n/labels';

/** Returns '' for a complete plan. */
export function describeMissingInputs({ projection }: PlanSummary, t: TFunction): string {
  return projection.missingInputs.map((missingInput) => describeMissingInput(missingInput, t)).join('; ');
}
