import { describe, expect, it } from 'vitest';
import type { ImportOptions } from '../../src/market/import/import-options.js';
import { parseTimestamp, parseYearMonth } from '../../src/market/import/parse-date.js';
import { readSiloBasisFile } from '../../src/market/import/read-market-files.js';
import { writeCsvFile } from './market-support.js';

const silos = [{ id: 'reitz', name: 'Reitz', region: 'Free State' }];

/** Reads a basis file with one row for each "basis;date" in `cellPairs`. */
async function readCellPairs(cellPairs: string[], options: ImportOptions) {
  const rows = cellPairs.map((cellPair, index) => `Reitz;${['WMAZ', 'YMAZ', 'WEAT'][index]};${cellPair}`);
  return readSiloBasisFile(await writeCsvFile('silo;crop;basis;date', ...rows), silos, options);
}

async function readAmounts(cells: string[], options: ImportOptions = {}): Promise<number[]> {
  const cellPairs = cells.map((cell) => `${cell};2026-10-03`);
  return (await readCellPairs(cellPairs, options)).map(({ basis }) => basis);
}

async function readDates(cells: string[], options: ImportOptions = {}): Promise<string[]> {
  const cellPairs = cells.map((cell) => `300;${cell}`);
  return (await readCellPairs(cellPairs, options)).map(({ effectiveDate }) => effectiveDate);
}

describe('amounts', () => {
  it.for(['1250.5', '1250,50', '1 250,5', '1\u202f250,5', '1,250.50', '1.250,50', 'R 1 250.50', '1250.500'])(
    'reads %s as 1250.5',
    async (cell) => {
      expect(await readAmounts([cell])).toEqual([1250.5]);
    },
  );

  it.for(['-25', '\u221225', '-R25,00', 'R-25', '(25.00)', '25-'])('reads %s as -25', async (cell) => {
    expect(await readAmounts([cell])).toEqual([-25]);
  });

  it.for(['6,5,1', '12abc', '1e3', '$25', '25%', '-', '12 50'])('rejects %s', async (cell) => {
    await expect(readAmounts([cell])).rejects.toThrow(`Row 2, basis "${cell}": Expected a number`);
  });

  it('infers the decimal separator from another row', async () => {
    expect(await readAmounts(['1,250', '300.50'])).toEqual([1250, 300.5]);
    expect(await readAmounts(['1,250', '300,50'])).toEqual([1.25, 300.5]);
  });

  it('names the row, value and option when the whole column is ambiguous', async () => {
    await expect(readAmounts(['300', '1,250'])).rejects.toThrow(
      'Row 3, basis "1,250": Ambiguous: it is 1250 with --decimal-separator=point, or 1.25 with --decimal-separator=comma',
    );
  });
});

describe('dates', () => {
  it.for([
    '2026/10/03',
    '2026.10.3',
    '20261003',
    '3 Okt 2026',
    '3de Oktober 2026',
    '03-Oct-26',
    'October 3rd, 2026',
    '2026-10-03 00:00:00',
  ])('reads %s as 2026-10-03', async (cell) => {
    expect(await readDates([cell])).toEqual(['2026-10-03']);
  });

  it.for(['31/09/2026', '3 Okt', '3 Ma 2026', '46298'])('rejects %s', async (cell) => {
    await expect(readDates([cell])).rejects.toThrow(`Row 2, effectiveDate "${cell}": Expected a date`);
  });

  it('infers the order from another row', async () => {
    expect(await readDates(['03/10/2026', '25/10/2026'])).toEqual(['2026-10-03', '2026-10-25']);
    expect(await readDates(['03/10/2026', '10/25/2026'])).toEqual(['2026-03-10', '2026-10-25']);
  });

  it('needs no order when day and month are equal', async () => {
    expect(await readDates(['05/05/2026'])).toEqual(['2026-05-05']);
  });

  it('names the row, value and option when the whole column is ambiguous', async () => {
    await expect(readDates(['03/10/2026', '2026-10-25'])).rejects.toThrow(
      'Row 2, effectiveDate "03/10/2026": Ambiguous: it is 2026-10-03 with --date-order=dmy, or 2026-03-10 with --date-order=mdy',
    );
  });

  it('infers nothing from a column that mixes orders', async () => {
    await expect(readDates(['25/10/2026', '10/25/2026', '03/10/2026'])).rejects.toThrow(/Row 4.*Ambiguous/);
  });

  it('does not guess the position of a two-digit year', async () => {
    await expect(readDates(['25/10/26'])).rejects.toThrow('or 2025-10-26 with --date-order=ymd');
  });

  it('rejects a date that contradicts --date-order', async () => {
    await expect(readDates(['25/10/2026'], { 'date-order': 'mdy' })).rejects.toThrow('valid with --date-order=mdy');
  });
});

it.for([
  ['2026-10-03 11:42', '2026-10-03T09:42:00.000Z'],
  ['3 Okt 2026, 11h42', '2026-10-03T09:42:00.000Z'],
  ['03/10/2026 1:05:30 PM', '2026-10-03T11:05:30.000Z'],
  ['03/10/2026 12:05 AM', '2026-10-02T22:05:00.000Z'],
  ['2026-10-03 09:42 UTC', '2026-10-03T09:42:00.000Z'],
  ['2026-10-03T04:42:00.250-0500', '2026-10-03T09:42:00.250Z'],
  ['2026-10-03', '2026-10-02T22:00:00.000Z'],
  ['2026-10-03 25:00', undefined],
  ['2026-10-03 09:42 EST', undefined],
] as const)('parses the timestamp %s as %s', ([text, expected]) => {
  expect(parseTimestamp(text, 'dmy')).toBe(expected);
});

it.for([
  ['2027/7', '2027-07'],
  ['07/2027', '2027-07'],
  ['JUL27', '2027-07'],
  ['Mrt. 2027', '2027-03'],
  ['01/07/2027', '2027-07'],
  ['2026/07/27', undefined],
  ['27-Jul', undefined],
] as const)('parses the contract month %s as %s', ([text, expected]) => {
  expect(parseYearMonth(text, 'dmy')).toBe(expected);
});
