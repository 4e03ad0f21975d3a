import type { RecordEdit } from '@/api/records';
import { groupBy } from '@/domain/collections';
import { summarisePlan, type PlanSummary } from '@/domain/plan-summary';
import { calculatePortfolio, type Portfolio } from '@/domain/portfolio';
import type { RecordTables } from '../data-state';
import { selectContractsBySeason } from './contracts';
import { findCachedSummary, selectPlanRecordsBySeason } from './plan-summaries';
import { selectPlanById } from './plans';
import type { OptionalId, RecordsState } from './record-tables';
import { selectOverheadsBySeason } from './season-costs';

/** Fills the sync fields of a record that is not stored yet. No figure depends on them. */
const UNSAVED_SYNC_FIELDS = { ownerId: '', createdAt: '', updatedAt: '' };

function applyEdits(storedRecords: RecordTables, edits: readonly RecordEdit[]): RecordsState {
  let records = storedRecords;
  for (const [recordType, tableEdits] of groupBy(edits, (edit) => edit.recordType)) {
    const table = storedRecords[recordType];
    const editedEntries = tableEdits.map(({ record }) => {
      const { ownerId, createdAt, updatedAt } = table[record.id] ?? UNSAVED_SYNC_FIELDS;
      return [record.id, { ...record, ownerId, createdAt, updatedAt, deleted: record.deleted ?? false }] as const;
    });
    records = { ...records, [recordType]: { ...table, ...Object.fromEntries(editedEntries) } };
  }
  return { data: { records } };
}

/** Reads the summary cache without writing to it, so a preview never invalidates what a screen shows. */
function summariseSeason(state: RecordsState, seasonId: OptionalId): PlanSummary[] {
  return [...selectPlanRecordsBySeason(state, seasonId).values()].map(
    (planRecords) => findCachedSummary(planRecords) ?? summarisePlan(planRecords),
  );
}

/** Returns the season's portfolio as it would be after saving `edits`. */
export function previewPortfolio(records: RecordTables, seasonId: OptionalId, edits: readonly RecordEdit[]): Portfolio {
  const state = applyEdits(records, edits);
  return calculatePortfolio(
    summariseSeason(state, seasonId),
    selectContractsBySeason(state, seasonId),
    selectOverheadsBySeason(state, seasonId),
  );
}

/** Returns one plan's summary as it would be after saving `edits`. */
export function previewPlanSummary(
  records: RecordTables,
  planId: string,
  edits: readonly RecordEdit[],
): PlanSummary | undefined {
  const state = applyEdits(records, edits);
  const planRecords = selectPlanRecordsBySeason(state, selectPlanById(state, planId)?.seasonId).get(planId);
  return planRecords && summarisePlan(planRecords);
}
