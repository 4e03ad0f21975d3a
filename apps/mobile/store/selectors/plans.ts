import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { CropPlan, Field } from '@/api/records';
import { sortByKey } from '@/domain/collections';
import { getCropSortKey } from '@/domain/crop';
import { getNameSortKey } from '@/domain/text';
import type { RecordTables } from '../data-state';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  joinSortKeys,
  type OptionalId,
  type RecordsState,
} from './record-tables';

/** A plan follows the name of its field. A deleted field leaves its last name on the plan, unlinked. */
const resolveLinkedField = weakMapMemoize((plan: CropPlan, field: Field | undefined): CropPlan => {
  const fieldId = field?.deleted === false ? field.id : null;
  const fieldName = field?.name ?? plan.fieldName;
  return fieldId === plan.fieldId && fieldName === plan.fieldName ? plan : { ...plan, fieldId, fieldName };
});

function resolveField(plan: CropPlan, fields: RecordTables['field']): CropPlan {
  return plan.fieldId ? resolveLinkedField(plan, fields[plan.fieldId]) : plan;
}

function isPlanLive(plan: CropPlan, farms: RecordTables['farm'], seasons: RecordTables['season']): boolean {
  return Boolean(!plan.deleted && findLiveRecord(farms, plan.farmId) && findLiveRecord(seasons, plan.seasonId));
}

function getPlanSortKey(plan: CropPlan): string {
  return joinSortKeys(getCropSortKey(plan), getNameSortKey(plan.fieldName), plan.id);
}

/** Builds a selector of the live plans that match its id argument, sorted by crop and then field name. */
function createPlanListSelector(isMatch: (plan: CropPlan, parentId: OptionalId) => boolean) {
  return createListSelector(
    [
      createTableSelector('cropPlan'),
      createTableSelector('farm'),
      createTableSelector('season'),
      createTableSelector('field'),
      (_state: RecordsState, parentId: OptionalId) => parentId,
    ],
    (plans, farms, seasons, fields, parentId) => {
      const livePlans = Object.values(plans)
        .filter((plan) => isMatch(plan, parentId) && isPlanLive(plan, farms, seasons))
        .map((plan) => resolveField(plan, fields));
      return sortByKey(livePlans, getPlanSortKey);
    },
  );
}

const selectUnfilteredPlans = createPlanListSelector(() => true);
const selectPlansByStoredFieldId = createPlanListSelector(
  (plan, fieldId) => Boolean(fieldId) && plan.fieldId === fieldId,
);

export const selectPlansBySeason = createPlanListSelector((plan, seasonId) => plan.seasonId === seasonId);
export const selectPlansByFarm = createPlanListSelector((plan, farmId) => plan.farmId === farmId);

/** The plans of all seasons. */
export function selectPlans(state: RecordsState): CropPlan[] {
  return selectUnfilteredPlans(state, null);
}

/** Whether any season has a plan. Unlike `selectPlans`, it sorts nothing. */
export const selectHasPlans = createSelector(
  [createTableSelector('cropPlan'), createTableSelector('farm'), createTableSelector('season')],
  (plans, farms, seasons) => Object.values(plans).some((plan) => isPlanLive(plan, farms, seasons)),
);

export function selectPlansByField(state: RecordsState, fieldId: OptionalId): CropPlan[] {
  return selectPlansByStoredFieldId(state, findLiveRecord(state.data.records.field, fieldId)?.id);
}

export function selectPlanById(state: RecordsState, planId: OptionalId): CropPlan | undefined {
  const { records } = state.data;
  const plan = findLiveRecord(records.cropPlan, planId);
  if (!plan || !isPlanLive(plan, records.farm, records.season)) return undefined;
  return resolveField(plan, records.field);
}
