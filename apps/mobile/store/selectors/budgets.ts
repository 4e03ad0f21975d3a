import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { Budget, CostLine, CropPlan, FarmInputPrice } from '@/api/records';
import { compareText } from '@/domain/collections';
import { applyInputPrice, COST_CATEGORIES } from '@/domain/cost-line';
import { getCostLineIndex } from '../cost-line-index';
import type { RecordTables } from '../data-state';
import { selectPlanById } from './plans';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  type OptionalId,
  type RecordsState,
} from './record-tables';

const resolveLinkedLine = weakMapMemoize((line: CostLine, inputPrice: FarmInputPrice | undefined): CostLine =>
  inputPrice ? applyInputPrice(line, inputPrice) : { ...line, inputPriceId: null },
);

/** Only an entry of the plan's own season prices a line. Any other link is dropped, and the line's own values apply. */
function resolveCostLine(line: CostLine, seasonId: string, inputPrices: RecordTables['farmInputPrice']): CostLine {
  if (!line.inputPriceId) return line;
  const inputPrice = inputPrices[line.inputPriceId];
  return resolveLinkedLine(line, inputPrice?.seasonId === seasonId ? inputPrice : undefined);
}

function compareCostLines(left: CostLine, right: CostLine): number {
  if (left.category !== right.category)
    return COST_CATEGORIES.indexOf(left.category) - COST_CATEGORIES.indexOf(right.category);
  return (
    compareText(left.createdAt, right.createdAt) ||
    compareText(left.label, right.label) ||
    compareText(left.id, right.id)
  );
}

const resolveCostLines = weakMapMemoize(
  (storedLines: readonly CostLine[], inputPrices: RecordTables['farmInputPrice'], seasonId: string) =>
    storedLines.map((line) => resolveCostLine(line, seasonId, inputPrices)).sort(compareCostLines),
);

function selectStoredLinesByBudgetId(state: RecordsState) {
  return getCostLineIndex(state.data.records.costLine);
}

/** Returns a function that lists a plan's cost lines, so that only the plans asked for are priced and sorted. */
export const selectCostLineLookup = createSelector(
  [selectStoredLinesByBudgetId, createTableSelector('farmInputPrice')],
  (linesByBudgetId, inputPrices) =>
    (plan: CropPlan | undefined, budget: Budget | undefined): CostLine[] => {
      const storedLines = budget && linesByBudgetId.get(budget.id);
      return plan && storedLines ? resolveCostLines(storedLines, inputPrices, plan.seasonId) : [];
    },
);

/** A budget has the id of its plan. */
export function selectBudgetByPlan(state: RecordsState, planId: OptionalId): Budget | undefined {
  return findLiveRecord(state.data.records.budget, selectPlanById(state, planId)?.id);
}

/** By category, then age. Lines that use the price list carry its current unit, price and pack size. */
export const selectCostLinesByPlan = createListSelector(
  [selectCostLineLookup, selectPlanById, selectBudgetByPlan],
  (listCostLines, plan, budget) => listCostLines(plan, budget),
);

export function selectCostLineById(state: RecordsState, costLineId: OptionalId): CostLine | undefined {
  const { records } = state.data;
  const line = findLiveRecord(records.costLine, costLineId);
  const plan = selectPlanById(state, findLiveRecord(records.budget, line?.budgetId)?.id);
  return line && plan && resolveCostLine(line, plan.seasonId, records.farmInputPrice);
}
