import type { CropPlan } from '@/api/records';
import { isBudgetEmpty } from '@/domain/budget-copy';
import { isSameCrop } from '@/domain/crop';
import { selectCostLineLookup } from '@/store/selectors/budgets';
import { selectPlanSummariesBySeason } from '@/store/selectors/plan-summaries';
import { selectPlans } from '@/store/selectors/plans';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  type OptionalId,
  type RecordsState,
} from '@/store/selectors/record-tables';
import { selectSeasons } from '@/store/selectors/seasons';

/** A season's plans without `ownPlan`, those of its crop first. */
export const selectOtherSummaries = createListSelector(
  [selectPlanSummariesBySeason, (_state: RecordsState, _seasonId: OptionalId, ownPlan: CropPlan) => ownPlan],
  (summaries, ownPlan) => [
    ...summaries.filter(({ plan }) => isSameCrop(plan, ownPlan) && plan.id !== ownPlan.id),
    ...summaries.filter(({ plan }) => !isSameCrop(plan, ownPlan)),
  ],
);

/** The seasons in which a plan other than `ownPlanId` has a budget, newest first. */
export const selectSeasonsWithOtherBudgets = createListSelector(
  [
    selectSeasons,
    selectPlans,
    createTableSelector('budget'),
    selectCostLineLookup,
    (_state: RecordsState, ownPlanId: string) => ownPlanId,
  ],
  (seasons, plans, budgets, listCostLines, ownPlanId) => {
    function hasBudget(plan: CropPlan): boolean {
      const budget = findLiveRecord(budgets, plan.id);
      return !isBudgetEmpty({ budget, costLines: listCostLines(plan, budget) });
    }
    return seasons.filter(({ id }) =>
      plans.some((plan) => plan.seasonId === id && plan.id !== ownPlanId && hasBudget(plan)),
    );
  },
);
