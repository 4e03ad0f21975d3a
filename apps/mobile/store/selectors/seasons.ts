import type { Season } from '@/api/records';
import { getToday } from '@/domain/calendar-date';
import { sortByKey } from '@/domain/collections';
import { findCurrentSeason } from '@/domain/season';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  joinSortKeys,
  listLiveRecords,
  type OptionalId,
  type RecordsState,
} from './record-tables';
import { selectSettings } from './settings';

/** Newest first. */
export const selectSeasons = createListSelector([createTableSelector('season')], (seasons) =>
  sortByKey(listLiveRecords(seasons), ({ startDate, id }) => joinSortKeys(startDate, id)).reverse(),
);

export function selectSeasonById(state: RecordsState, seasonId: OptionalId): Season | undefined {
  return findLiveRecord(state.data.records.season, seasonId);
}

/** Returns `seasonId` while that season is live. */
export function selectLiveSeasonId(state: RecordsState, seasonId: OptionalId): string | undefined {
  return selectSeasonById(state, seasonId)?.id;
}

/** The stored season while it is live, else the one that contains today, else the latest. */
export function selectActiveSeason(state: RecordsState): Season | undefined {
  const storedSeason = selectSeasonById(state, selectSettings(state)?.activeSeasonId);
  return storedSeason ?? findCurrentSeason(selectSeasons(state), getToday());
}
