import { array, assert, boolean, constantFrom, nat, property, record } from 'fast-check';
import type { CostLine } from '@/api/records';
import { sortByKey } from '@/domain/collections';
import { buildCostLine } from '@/test/factories';
import { getCostLineIndex } from './cost-line-index';
import { DataDraft } from './data-draft';
import { initialDataState, type DataState } from './data-state';

const BUDGET_IDS = ['first', 'second'];

/** Reads the index first, so that the draft derives the next one from it. */
function editLines(state: DataState, savedLines: Partial<CostLine>[], removedIds: string[] = []): DataState {
  getCostLineIndex(state.records.costLine);
  const draft = new DataDraft(state);
  for (const line of savedLines) draft.setRecord('costLine', buildCostLine(line));
  for (const id of removedIds) draft.removeRecord({ recordType: 'costLine', id });
  return draft.finishDraft();
}

function listIndexedLines(state: DataState, budgetId: string): readonly CostLine[] {
  return getCostLineIndex(state.records.costLine).get(budgetId) ?? [];
}

it('keeps the array of a budget that an edit does not touch', () => {
  const state = editLines(initialDataState, [{ id: 'a', budgetId: 'first' }]);

  const editedState = editLines(state, [{ id: 'b', budgetId: 'second' }]);

  expect(listIndexedLines(editedState, 'first')).toBe(listIndexedLines(state, 'first'));
});

it('lists the live lines of each budget after any saves, moves, deletes and removals', () => {
  const lineId = constantFrom('a', 'b', 'c', 'd');
  const savedLine = record({ id: lineId, budgetId: constantFrom(...BUDGET_IDS), perHa: nat(), deleted: boolean() });
  const edit = record({ savedLines: array(savedLine, { maxLength: 3 }), removedIds: array(lineId, { maxLength: 1 }) });
  const sortById = (lines: readonly CostLine[]) => sortByKey(lines, ({ id }) => id);

  assert(
    property(array(edit), (edits) => {
      let state = initialDataState;
      for (const { savedLines, removedIds } of edits) state = editLines(state, savedLines, removedIds);

      for (const budgetId of BUDGET_IDS) {
        const expected = Object.values(state.records.costLine).filter(
          (line) => !line.deleted && line.budgetId === budgetId,
        );
        expect(sortById(listIndexedLines(state, budgetId))).toEqual(sortById(expected));
      }
    }),
  );
});
