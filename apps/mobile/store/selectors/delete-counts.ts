import { selectBudgetByPlan } from './budgets';
import { selectContractsByPlan, selectContractsBySeason } from './contracts';
import { selectFieldsByFarm, selectRainfallByFarm } from './farms';
import { selectPlansByFarm, selectPlansBySeason } from './plans';
import type { RecordsState } from './record-tables';
import { selectInputPricesBySeason, selectOverheadsBySeason } from './season-costs';

/** In display order. */
export const DESCENDANT_TYPES = [
  'field',
  'cropPlan',
  'budget',
  'contract',
  'farmInputPrice',
  'overheadCost',
  'rainfall',
] as const;

/** The effect of deleting one record. The selectors are not memoised: call them in a handler. */
export interface DeleteCounts {
  descendantCounts: Partial<Record<(typeof DESCENDANT_TYPES)[number], number>>;
  unlinkedContractCount: number;
}

function countPlansAndBudgets(state: RecordsState, plans: readonly { id: string }[]) {
  return { cropPlan: plans.length, budget: plans.filter(({ id }) => selectBudgetByPlan(state, id)).length };
}

export function selectFarmDeleteCounts(state: RecordsState, farmId: string): DeleteCounts {
  const plans = selectPlansByFarm(state, farmId);
  return {
    descendantCounts: {
      ...countPlansAndBudgets(state, plans),
      field: selectFieldsByFarm(state, farmId).length,
      rainfall: selectRainfallByFarm(state, farmId).length,
    },
    unlinkedContractCount: plans.flatMap(({ id }) => selectContractsByPlan(state, id)).length,
  };
}

export function selectSeasonDeleteCounts(state: RecordsState, seasonId: string): DeleteCounts {
  return {
    descendantCounts: {
      ...countPlansAndBudgets(state, selectPlansBySeason(state, seasonId)),
      contract: selectContractsBySeason(state, seasonId).length,
      farmInputPrice: selectInputPricesBySeason(state, seasonId).length,
      overheadCost: selectOverheadsBySeason(state, seasonId).length,
    },
    unlinkedContractCount: 0,
  };
}
