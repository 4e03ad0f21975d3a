import type { FarmInputPrice, OverheadCost } from '@/api/records';
import { sortByKey } from '@/domain/collections';
import { getNameSortKey } from '@/domain/text';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  joinSortKeys,
  listLiveChildren,
  sortByName,
  type OptionalId,
  type RecordsState,
} from './record-tables';
import { selectLiveSeasonId, selectSeasonById } from './seasons';

/** By name. */
export const selectInputPricesBySeason = createListSelector(
  [createTableSelector('farmInputPrice'), selectLiveSeasonId],
  (inputPrices, seasonId) => sortByName(listLiveChildren(inputPrices, 'seasonId', seasonId)),
);

export function selectInputPriceById(state: RecordsState, inputPriceId: OptionalId): FarmInputPrice | undefined {
  const inputPrice = findLiveRecord(state.data.records.farmInputPrice, inputPriceId);
  return selectSeasonById(state, inputPrice?.seasonId) && inputPrice;
}

/** By label. */
export const selectOverheadsBySeason = createListSelector(
  [createTableSelector('overheadCost'), selectLiveSeasonId],
  (overheads, seasonId) =>
    sortByKey(listLiveChildren(overheads, 'seasonId', seasonId), ({ label, id }) =>
      joinSortKeys(getNameSortKey(label), id),
    ),
);

export function selectOverheadById(state: RecordsState, overheadId: OptionalId): OverheadCost | undefined {
  const overhead = findLiveRecord(state.data.records.overheadCost, overheadId);
  return selectSeasonById(state, overhead?.seasonId) && overhead;
}
