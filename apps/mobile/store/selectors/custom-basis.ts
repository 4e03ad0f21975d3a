import type { CustomSiloBasis } from '@/api/records';
import { sortByKey } from '@/domain/collections';
import { getSiloKey } from '@/domain/pocket-price';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  joinSortKeys,
  listLiveRecords,
  type OptionalId,
  type RecordsState,
} from './record-tables';

/** By silo, then commodity. */
export const selectCustomBasisRecords = createListSelector([createTableSelector('customSiloBasis')], (records) =>
  sortByKey(listLiveRecords(records), (record) => joinSortKeys(getSiloKey(record), record.commodity, record.id)),
);

export function selectCustomBasisById(state: RecordsState, customBasisId: OptionalId): CustomSiloBasis | undefined {
  return findLiveRecord(state.data.records.customSiloBasis, customBasisId);
}
