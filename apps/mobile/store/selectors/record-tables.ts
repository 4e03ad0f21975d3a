import { createSelectorCreator, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RecordType } from '@/api/records';
import { sortByKey } from '@/domain/collections';
import { getNameSortKey } from '@/domain/text';
import type { RecordTables } from '../data-state';

/** The part of the root state that record selectors read. Previews pass hypothetical records in this shape. */
export interface RecordsState {
  data: { records: RecordTables };
}

/** An absent id selects no record, or an empty list. */
export type OptionalId = string | null | undefined;

interface SyncedRecord {
  id: string;
  deleted: boolean;
}

/** A `createSelector` that returns its previous array when the items are the same. */
export const createListSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

export function selectRecordTables(state: RecordsState): RecordTables {
  return state.data.records;
}

export function createTableSelector<Type extends RecordType>(recordType: Type) {
  return (state: RecordsState): RecordTables[Type] => state.data.records[recordType];
}

export function findLiveRecord<Item extends SyncedRecord>(
  table: Record<string, Item>,
  id: OptionalId,
): Item | undefined {
  const record = id ? table[id] : undefined;
  return record?.deleted === false ? record : undefined;
}

export function listLiveRecords<Item extends SyncedRecord>(table: Record<string, Item>): Item[] {
  return Object.values(table).filter((record) => !record.deleted);
}

/** Returns the live records whose `parentField` holds `parentId`. A deleted parent has no id, and so no children. */
export function listLiveChildren<Item extends SyncedRecord>(
  table: Record<string, Item>,
  parentField: keyof Item,
  parentId: string | undefined,
): Item[] {
  if (!parentId) return [];
  return Object.values(table).filter((record) => record[parentField] === parentId && !record.deleted);
}

export function sortByName<Item extends SyncedRecord & { name: string }>(records: readonly Item[]): Item[] {
  return sortByKey(records, ({ name, id }) => joinSortKeys(getNameSortKey(name), id));
}

/** The tab sorts before every printable character, so an earlier key always decides before a later one. */
export function joinSortKeys(...sortKeys: (string | number)[]): string {
  return sortKeys.join('\t');
}
