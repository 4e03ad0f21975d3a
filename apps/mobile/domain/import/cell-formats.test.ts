import { parseText, previewText } from '@/test/import-text';
import { DATE_PARSERS } from './date-cells';
import { fieldImporter } from './field-importer';
import { parseNumberCell } from './number-cells';
import type { Answers } from './questions';
import { rainfallImporter } from './rainfall-importer';

describe('dates', () => {
  const buildFile = (dates: string[]) => `Date;mm\n${dates.map((date) => `${date};5`).join('\n')}`;

  async function readDates(dates: string[], answers?: Answers): Promise<string[]> {
    return (await previewText(rainfallImporter, buildFile(dates), [], answers)).added.map(({ date }) => date);
  }

  it.each([
    '2026/10/03',
    '2026.10.3',
    '20261003',
    '3 Okt 2026',
    '3de Oktober 2026',
    '03-OCT-26',
    'October 3, 2026',
    'Saturday, 03 October 2026',
    '2026-10-03 06:00:00',
  ])('reads %s', async (text) => {
    expect(await readDates([text])).toEqual(['2026-10-03']);
  });

  it.each(['31/11/2026', '2026-02-29', '1899-12-31', '3 Okt', '46298'])('rejects %s', async (text) => {
    expect((await previewText(rainfallImporter, buildFile([text]))).errors).toEqual(['2: invalidDate']);
  });

  it('infers the order from another row', async () => {
    expect(await readDates(['03/10/2026', '25/10/2026'])).toEqual(['2026-10-03', '2026-10-25']);
    expect(await readDates(['03/10/2026', '10/25/2026'])).toEqual(['2026-03-10', '2026-10-25']);
  });

  it.each([
    ['no row settles the order', ['03/10/2026', '04/11/2026'], ['2026-10-03', '2026-03-10']],
    ['the rows disagree', ['25/10/2026', '10/26/2026', '03/10/2026'], ['2026-10-03', '2026-03-10']],
    ['the year can be first or last', ['25/10/26'], ['2026-10-25', '2025-10-26']],
  ])('asks when %s', async (_case, dates, expectedValues) => {
    const readings = expectedValues.map((value) => ({ value }));
    expect(await parseText(rainfallImporter, buildFile(dates))).toMatchObject({ type: 'dateOrder', readings });
  });

  it('applies one answer to the whole column', async () => {
    expect(await readDates(['03/10/2026', '04/11/2026'], { dateOrder: 'monthFirst' })).toEqual([
      '2026-03-10',
      '2026-04-11',
    ]);
  });

  it.each(['2027-07', '7/2027', 'Jul-27', '2027 Julie', '15/07/2027'])('reads the delivery month %s', (text) => {
    expect(DATE_PARSERS.deliveryMonth(text, 'dayFirst')).toBe('2027-07');
  });

  it.each(['07/08', '27-Jul', 'Julie', '2027', '2027-13'])('rejects the delivery month %s', (text) => {
    expect(DATE_PARSERS.deliveryMonth(text, 'dayFirst')).toBeNull();
  });
});

describe('numbers', () => {
  const buildFile = (texts: string[]) => `Field;Ha\n${texts.map((text, index) => `L${index};${text}`).join('\n')}`;

  async function readHectares(texts: string[], answers?: Answers): Promise<number[]> {
    return (await previewText(fieldImporter, buildFile(texts), [], answers)).added.map(({ hectares }) => hectares);
  }

  it.each([
    ['12,50', 'mm', 12.5],
    ['10.00 mm', 'mm', 10],
    ['4,200', 'lockedPrice', 4200],
    ['R4 150.1500/t', 'lockedPrice', 4150.15],
  ] as const)('reads %s as %s', (text, column, value) => {
    expect(parseNumberCell(text, column)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['4.200', 'lockedPrice'],
    ['12.55', 'mm'],
  ] as const)('does not shorten %s to fit %s', (text, column) => {
    expect(parseNumberCell(text, column)).toEqual({ status: 'tooManyDecimals' });
  });

  it('infers the format from another row', async () => {
    expect(await readHectares(['1,250', '80,5'])).toEqual([1.25, 80.5]);
    expect(await readHectares(['1,250', '80.5'])).toEqual([1250, 80.5]);
  });

  it('asks when no row settles the format', async () => {
    expect(await parseText(fieldImporter, buildFile(['80', '1,250']))).toMatchObject({
      type: 'numberFormat',
      text: '1,250',
      readings: [{ value: 1.25 }, { value: 1250 }],
    });
  });

  it('applies one answer to the whole column', async () => {
    expect(await readHectares(['1,250', '2,000'], { hectares: 'decimalPoint' })).toEqual([1250, 2000]);
  });

  it('rejects a possible group point among decimal commas', async () => {
    expect((await previewText(fieldImporter, buildFile(['1.250', '80,5']))).errors).toEqual(['2: invalidNumber']);
  });
});
