import { limits } from '@/api/generated/limits';
import type { Rainfall } from '@/api/records';
import { groupBy } from '../collections';
import { MAX_DAILY_RAINFALL_MM, sumRainfall, sumRainfallByDate } from '../rainfall';
import { rejectRepeatedRows } from './classify-rows';
import type { Importer, ImportPreview, ParsedRow } from './importer';

export type ImportedRainfall = Pick<Rainfall, 'date' | 'mm' | 'note'>;

function getObservationKey({ date, mm }: ImportedRainfall): string {
  return `${date} ${mm}`;
}

function classifyRows(rows: readonly ParsedRow<ImportedRainfall>[], savedObservations: readonly ImportedRainfall[]) {
  const { uniqueRows, rejected } = rejectRepeatedRows(rows, (values) => `${getObservationKey(values)} ${values.note}`);
  const preview: ImportPreview<ImportedRainfall> = { added: [], existing: [], rejected };

  // Each saved observation matches at most one row.
  const unmatchedByKey = groupBy(savedObservations, getObservationKey);
  const newRows: ParsedRow<ImportedRainfall>[] = [];
  for (const row of uniqueRows) {
    if (unmatchedByKey.get(getObservationKey(row.values))?.pop()) preview.existing.push(row);
    else newRows.push(row);
  }

  // A saved observation that the file lacks is probably the same rain with another amount: adding would count it twice.
  const conflictDates = new Set([...unmatchedByKey.values()].flat().map(({ date }) => date));
  const totalByDate = sumRainfallByDate(savedObservations);
  for (const { rowNumber, values } of newRows) {
    const dayTotal = { date: values.date, mm: totalByDate.get(values.date) ?? 0 };
    const totalMm = sumRainfall([dayTotal, values]);
    if (conflictDates.has(values.date)) {
      rejected.push({ rowNumber, errors: [{ code: 'conflict', savedValues: dayTotal }] });
    } else if (totalMm > MAX_DAILY_RAINFALL_MM) {
      rejected.push({ rowNumber, errors: [{ code: 'overDailyLimit', totalMm }] });
    } else {
      totalByDate.set(values.date, totalMm);
      preview.added.push({ rowNumber, values });
    }
  }
  return preview;
}

export const rainfallImporter: Importer<ImportedRainfall> = {
  kind: 'rainfall',
  createRowParser({ today }) {
    return (reader) => {
      const date = reader.readDate('date');
      if (date > today) reader.addError({ code: 'futureDate', column: 'date' });
      return { date, mm: reader.readNumber('mm'), note: reader.readOptionalText('note', limits.Rainfall.note) };
    };
  },
  classifyRows,
};
