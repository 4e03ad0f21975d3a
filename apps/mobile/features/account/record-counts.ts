import { createSelector } from '@reduxjs/toolkit';
import { selectFarms, selectFields } from '@/store/selectors/farms';
import { selectPlans } from '@/store/selectors/plans';
import { findLiveRecord, listLiveRecords, selectRecordTables } from '@/store/selectors/record-tables';
import { selectSeasons } from '@/store/selectors/seasons';

/** Counts the records that the screens show, which excludes the descendants of a deleted farm or season. */
export const selectRecordCounts = createSelector(
  [selectFarms, selectFields, selectSeasons, selectPlans, selectRecordTables],
  (farms, fields, seasons, plans, records) => {
    const contracts = listLiveRecords(records.contract).filter((item) => findLiveRecord(records.season, item.seasonId));
    const rainfall = listLiveRecords(records.rainfall).filter((item) => findLiveRecord(records.farm, item.farmId));
    return [
      { name: 'farms', count: farms.length },
      { name: 'fields', count: fields.length },
      { name: 'seasons', count: seasons.length },
      { name: 'plans', count: plans.length },
      { name: 'contracts', count: contracts.length },
      { name: 'rainfall', count: rainfall.length },
    ] as const;
  },
);
