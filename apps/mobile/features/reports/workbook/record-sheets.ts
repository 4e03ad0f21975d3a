import type { TFunction } from 'i18next';
import type { RecordByType, RecordType } from '@/api/records';
import { sortByKey } from '@/domain/collections';
import { getNameSortKey } from '@/domain/text';
import type { RootState } from '@/store/root-reducer';
import { selectBudgetByPlan, selectCostLineById } from '@/store/selectors/budgets';
import { selectContractById } from '@/store/selectors/contracts';
import { selectCustomBasisById } from '@/store/selectors/custom-basis';
import { selectFarmById, selectFieldById, selectRainfallById } from '@/store/selectors/farms';
import { selectPlanById } from '@/store/selectors/plans';
import { joinSortKeys } from '@/store/selectors/record-tables';
import { selectInputPriceById, selectOverheadById } from '@/store/selectors/season-costs';
import { selectSeasonById } from '@/store/selectors/seasons';
import { selectSettings } from '@/store/selectors/settings';
import type { ReportContext } from '../report-context';
import { buildTimestampCell, getCellValue, type DataCell } from './cells';
import { createRecordColumns, type FieldName, type RecordColumns } from './record-columns';
import type { DataSheet } from './sheet';

type AnyFieldName = { [Type in RecordType]: FieldName<Type> }[RecordType];
type RecordSelectors = { [Type in RecordType]: (state: RootState, id: string) => RecordByType[Type] | undefined };

/** These apply the delete cascade in constant time, whereas a list selector scans its table once for each parent. */
const RECORD_SELECTORS: RecordSelectors = {
  farm: selectFarmById,
  field: selectFieldById,
  season: selectSeasonById,
  cropPlan: selectPlanById,
  budget: selectBudgetByPlan,
  costLine: selectCostLineById,
  farmInputPrice: selectInputPriceById,
  overheadCost: selectOverheadById,
  contract: selectContractById,
  customSiloBasis: selectCustomBasisById,
  rainfall: selectRainfallById,
  settings: selectSettings,
};

const SORT_COLUMN_COUNT = 3;

function getRowSortKey(row: DataCell[]): string {
  const values = row.slice(0, SORT_COLUMN_COUNT).map(getCellValue);
  return joinSortKeys(
    ...values.map((value) => (value instanceof Date ? value.toISOString() : getNameSortKey(String(value ?? '')))),
  );
}

function getFieldLabel(name: AnyFieldName, t: TFunction): string {
  return name === 'budgetId' ? t('terms.recordTypes.budget') : t(`sync.fields.${name}`);
}

function buildRecordSheet<Type extends RecordType>(
  state: RootState,
  recordType: Type,
  columns: RecordColumns[Type],
  t: TFunction,
): DataSheet {
  const fieldNames = Object.keys(columns) as (FieldName<Type> & AnyFieldName)[];
  // Names can repeat, so each reference also has a column with its id.
  const referenceNames = fieldNames.filter((name) => name.endsWith('Id'));
  const records = Object.keys(state.data.records[recordType])
    .map((id) => RECORD_SELECTORS[recordType](state, id))
    .filter((record) => record !== undefined);

  function buildFieldCell(record: RecordByType[Type], name: FieldName<Type>): DataCell {
    const value = record[name];
    // RecordColumns pairs each field with a builder of its type, which TypeScript cannot follow through two indices.
    const buildCell = columns[name] as (value: unknown) => DataCell;
    return value === null || value === undefined ? null : buildCell(value);
  }

  const rows = records.map((record) => [
    ...fieldNames.map((name) => buildFieldCell(record, name)),
    buildTimestampCell(record.createdAt),
    buildTimestampCell(record.updatedAt),
    record.id,
    ...referenceNames.map((name) => (record[name] ? String(record[name]) : null)),
  ]);
  return {
    name: t(`reports.recordTypes.${recordType as RecordType}`),
    headers: [
      ...fieldNames.map((name) => getFieldLabel(name, t)),
      t('reports.allData.createdAt'),
      t('reports.allData.updatedAt'),
      t('reports.allData.id'),
      ...referenceNames.map((name) => t('reports.allData.referenceId', { name: getFieldLabel(name, t) })),
    ],
    rows: sortByKey(rows, getRowSortKey),
  };
}

/** One sheet for each record type, with the records that the screens show. */
export function buildRecordSheets(state: RootState, { t }: ReportContext): DataSheet[] {
  const columnsByType = createRecordColumns(state, t);
  const recordTypes = Object.keys(columnsByType) as RecordType[];
  return recordTypes.map((recordType) => buildRecordSheet(state, recordType, columnsByType[recordType], t));
}
