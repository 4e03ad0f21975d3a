import { createSelector } from '@reduxjs/toolkit';
import type { CropPlan } from '@/api/records';
import { hasSameItems } from '@/domain/collections';
import { allocateContracts, type AllocatedContract } from '@/domain/contract-allocation';
import { summarisePlan, type PlanRecords, type PlanSummary } from '@/domain/plan-summary';
import { selectCostLineLookup } from './budgets';
import { selectContractsBySeason } from './contracts';
import { selectPlanById, selectPlansBySeason } from './plans';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  type OptionalId,
  type RecordsState,
} from './record-tables';

/** The latest summary of each plan. An entry is collected with its plan record. */
const summaryCache = new WeakMap<CropPlan, PlanSummary>();

function isSameAllocation(left: AllocatedContract, right: AllocatedContract | undefined): boolean {
  return left.contract === right?.contract && left.tonnes.eq(right.tonnes) && left.lockedPrice.eq(right.lockedPrice);
}

/** Returns the cached summary if it was calculated from the same records. */
export function findCachedSummary({ plan, farm, budget, costLines, contracts }: PlanRecords): PlanSummary | undefined {
  const summary = summaryCache.get(plan);
  const isCurrent =
    summary?.farm === farm &&
    summary.budget === budget &&
    hasSameItems(summary.costLines, costLines) &&
    hasSameItems(summary.contracts, contracts, isSameAllocation);
  return isCurrent ? summary : undefined;
}

function getSummary(planRecords: PlanRecords): PlanSummary {
  const summary = findCachedSummary(planRecords) ?? summarisePlan(planRecords);
  summaryCache.set(planRecords.plan, summary);
  return summary;
}

const selectAllocations = createSelector([selectPlansBySeason, selectContractsBySeason], allocateContracts);

/** The records of each plan of a season, by plan id and in plan order. */
export const selectPlanRecordsBySeason = createSelector(
  [
    selectCostLineLookup,
    selectPlansBySeason,
    selectAllocations,
    createTableSelector('farm'),
    createTableSelector('budget'),
  ],
  (listCostLines, plans, allocations, farms, budgets) => {
    const recordsByPlanId = new Map<OptionalId, PlanRecords>();
    for (const plan of plans) {
      const farm = farms[plan.farmId];
      const budget = findLiveRecord(budgets, plan.id);
      const costLines = listCostLines(plan, budget);
      const contracts = allocations.get(plan.id) ?? [];
      if (farm) recordsByPlanId.set(plan.id, { plan, farm, budget, costLines, contracts });
    }
    return recordsByPlanId;
  },
);

/** By crop, then field name. An edit leaves the summaries of unaffected plans referentially equal. */
export const selectPlanSummariesBySeason = createListSelector([selectPlanRecordsBySeason], (recordsByPlanId) =>
  [...recordsByPlanId.values()].map(getSummary),
);

export function selectPlanSummaryById(state: RecordsState, planId: OptionalId): PlanSummary | undefined {
  const planRecords = selectPlanRecordsBySeason(state, selectPlanById(state, planId)?.seasonId).get(planId);
  return planRecords && getSummary(planRecords);
}
