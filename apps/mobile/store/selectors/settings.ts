import type { Settings } from '@/api/records';
import { listLiveRecords, type RecordsState } from './record-tables';

/** An account has at most one settings record, and none until the farmer changes a setting. */
export function selectSettings(state: RecordsState): Settings | undefined {
  return listLiveRecords(state.data.records.settings)[0];
}
