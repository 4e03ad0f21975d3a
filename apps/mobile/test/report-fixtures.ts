import type { Language } from '@/api/records';
import { createFormatter } from '@/domain/formatter';
import type { ReportContext } from '@/features/reports/report-context';
import { createI18n } from '@/i18n/i18n';
import { rootReducer, type RootState } from '@/store/root-reducer';
import { buildBaseCase, buildRecordTables, type RecordLists } from './factories';

export function buildReportContext(language: Language = 'en'): ReportContext {
  return { t: createI18n(language).t, formatter: createFormatter(language), language, today: '2027-01-09' };
}

/** The base case as a complete root state. A list in `overrides` replaces the default one. */
export function buildRootState(overrides: RecordLists = {}): RootState {
  const state = rootReducer(undefined, { type: 'init' });
  return { ...state, data: { ...state.data, records: buildRecordTables(buildBaseCase(overrides)) } };
}
