import Big from 'big.js';
import { assert, integer, property } from 'fast-check';
import { parseDecimalInput } from './decimal-input';
import { createFormatter } from './formatter';

const english = createFormatter('en');
const afrikaans = createFormatter('af');

function toNoBreakSpaces(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

afterEach(() => jest.restoreAllMocks());

describe('number formats', () => {
  it.each([
    ['formatRand', 1_800_000, 'R1 800 000.00', 'R1 800 000,00'],
    ['formatRand', -192_000, '−R192 000.00', '−R192 000,00'],
    ['formatRand', -0.004, 'R0.00', 'R0,00'],
    ['formatRand', 1.005, 'R1.01', 'R1,01'],
    ['formatRandPerTonne', 3720, 'R3 720.00/t', 'R3 720,00/t'],
    ['formatRandPerHectare', 600, 'R600.00/ha', 'R600,00/ha'],
    ['formatUnitPrice', 22.5, 'R22.50', 'R22,50'],
    ['formatUnitPrice', 0.0833, 'R0.0833', 'R0,0833'],
    ['formatCompactAmount', 1_766_400, '1.77m', '1,77m'],
    ['formatCompactAmount', -176_000, '−176k', '−176k'],
    ['formatCompactAmount', 999_600, '1.00m', '1,00m'],
    ['formatCompactAmount', 5520, '5.52k', '5,52k'],
    ['formatCompactAmount', 0, '0', '0'],
    ['formatTonnes', 600, '600.0 t', '600,0 t'],
    ['formatYield', 4.5, '4.50 t/ha', '4,50 t/ha'],
    ['formatHectares', 1250.5, '1 250.5 ha', '1 250,5 ha'],
    ['formatMillimetres', 12, '12 mm', '12 mm'],
    ['formatPercent', 33.3, '33%', '33%'],
    ['formatDecimal', 0.1 + 0.2, '0.3', '0,3'],
  ] as const)('%s shows %d as %s and %s', (method, value, expectedEnglish, expectedAfrikaans) => {
    expect(english[method](value)).toBe(toNoBreakSpaces(expectedEnglish));
    expect(afrikaans[method](Big(value))).toBe(toNoBreakSpaces(expectedAfrikaans));
  });

  it.each([null, undefined, NaN, Infinity])('shows %p as a dash', (value) => {
    expect(english.formatRandPerTonne(value)).toBe('—');
  });

  it('formats amounts without Intl', () => {
    jest.replaceProperty(globalThis, 'Intl', {} as typeof Intl);

    expect(createFormatter('af').formatRand(1800.5)).toBe('R1\u00a0800,50');
  });
});

describe('formatInputValue', () => {
  it.each([
    [4150.15, '4150,15'],
    [1.125, '1.125'],
    [null, ''],
  ])('shows %p as %j in Afrikaans', (value, expected) => {
    expect(afrikaans.formatInputValue(value)).toBe(expected);
  });

  it.each(['en', 'af'] as const)('is parsed back to the same value in %s', (language) => {
    const { formatInputValue } = createFormatter(language);

    assert(
      property(integer({ min: -2e6, max: 2e6 }), integer({ min: 0, max: 4 }), (digits, maxDecimals) => {
        const value = digits / 10 ** maxDecimals;
        const result = parseDecimalInput(formatInputValue(value), { min: -1e9, max: 1e9, maxDecimals });
        expect(result).toEqual({ status: 'valid', value });
      }),
      { numRuns: 1000 },
    );
  });
});

describe('date formats', () => {
  const instant = new Date(2027, 2, 9, 10, 41).toISOString();

  it.each([
    ['formatDate', '2027-10-09', '9 Oct 2027', '9 Okt 2027'],
    ['formatWeekdayDate', '2027-01-08', 'Fri 8 Jan', 'Vry 8 Jan'],
    ['formatMonth', '2027-05', 'May 2027', 'Mei 2027'],
    ['formatLongMonth', '2027-01', 'January 2027', 'Januarie 2027'],
    ['formatMonthName', '2027-12', 'Dec', 'Des'],
    ['formatTime', instant, '10:41', '10:41'],
    ['formatDateTime', instant, '9 Mar, 10:41', '9 Mrt, 10:41'],
    ['formatDate', null, '—', '—'],
  ] as const)('%s shows %s as %s and %s', (method, value, expectedEnglish, expectedAfrikaans) => {
    expect([english[method](value), afrikaans[method](value)]).toEqual([expectedEnglish, expectedAfrikaans]);
  });
});
