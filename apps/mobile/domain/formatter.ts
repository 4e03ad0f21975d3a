import Big from 'big.js';
import { format } from 'date-fns/format';
import { af } from 'date-fns/locale/af';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from '@/api/records';
import { roundHalfAwayFromZero } from './decimal';

export type NumericValue = Big | number | null | undefined;
export type Formatter = ReturnType<typeof createFormatter>;

export const NO_VALUE = '—';
const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '\u2212';

const LOCALES = {
  en: { decimalSeparator: '.', dateLocale: enUS },
  af: { decimalSeparator: ',', dateLocale: af },
};

/** Values such as 1.125, whose decimal comma could be read as a group separator. */
const AMBIGUOUS_WITH_COMMA = /^-?[1-9]\d{0,2}\.\d{3}$/;

function hasValue(value: NumericValue): value is Big | number {
  return typeof value === 'number' ? Number.isFinite(value) : value !== null && value !== undefined;
}

/** Builds the number and date formats of `language`. Platforms disagree on en-ZA, so none of them uses Intl. */
export function createFormatter(language: Language) {
  const { decimalSeparator, dateLocale } = LOCALES[language];

  function formatNumber(value: NumericValue, decimalCount?: number, prefix = '', suffix = ''): string {
    if (!hasValue(value)) return NO_VALUE;
    // The sign is read after rounding, so -0.004 has none. No stored value has more than 4 decimals.
    const rounded = roundHalfAwayFromZero(Big(value), decimalCount ?? 4);
    const [integerPart = '', fraction] = rounded.abs().toFixed(decimalCount).split('.');
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
    const digits = fraction ? groupedPart + decimalSeparator + fraction : groupedPart;
    return (rounded.lt(0) ? MINUS_SIGN : '') + prefix + digits + suffix;
  }

  function formatUnitPrice(value: NumericValue): string {
    const hasFractionalCents = hasValue(value) && !Big(value).round(2).eq(value);
    return formatNumber(value, hasFractionalCents ? undefined : 2, 'R');
  }

  /** Three significant digits: 1.77m, 176k, 5.52k, 600. */
  function formatCompactAmount(value: NumericValue): string {
    if (!hasValue(value)) return NO_VALUE;
    const rounded = Big(value).prec(3, Big.roundHalfUp);
    if (rounded.e < 3) return formatNumber(value, 0);
    const [exponent, suffix] = rounded.e < 6 ? ([3, 'k'] as const) : ([6, 'm'] as const);
    return formatNumber(rounded.times(`1e-${exponent}`), Math.max(0, exponent + 2 - rounded.e), '', suffix);
  }

  /** Ungrouped text that `parseDecimalInput` reads back as exactly `value`. */
  function formatInputValue(value: NumericValue): string {
    if (!hasValue(value)) return '';
    const text = Big(value).toFixed();
    return AMBIGUOUS_WITH_COMMA.test(text) ? text : text.replace('.', decimalSeparator);
  }

  function createDateFormat(pattern: string) {
    return (isoText: string | null | undefined): string =>
      isoText ? format(parseISO(isoText), pattern, { locale: dateLocale }) : NO_VALUE;
  }

  return {
    formatRand: (value: NumericValue) => formatNumber(value, 2, 'R'),
    formatRandPerTonne: (value: NumericValue) => formatNumber(value, 2, 'R', '/t'),
    formatRandPerHectare: (value: NumericValue) => formatNumber(value, 2, 'R', '/ha'),
    formatUnitPrice,
    formatCompactAmount,
    formatTonnes: (value: NumericValue) => formatNumber(value, 1, '', `${NO_BREAK_SPACE}t`),
    formatYield: (value: NumericValue) => formatNumber(value, 2, '', `${NO_BREAK_SPACE}t/ha`),
    formatHectares: (value: NumericValue) => formatNumber(value, undefined, '', `${NO_BREAK_SPACE}ha`),
    formatMillimetres: (value: NumericValue) => formatNumber(value, undefined, '', `${NO_BREAK_SPACE}mm`),
    /** Takes a percentage (33.3), not a ratio (0.333). */
    formatPercent: (value: NumericValue) => formatNumber(value, 0, '', '%'),
    formatDecimal: (value: NumericValue, decimalCount?: number) => formatNumber(value, decimalCount),
    formatInputValue,
    formatDate: createDateFormat('d MMM yyyy'),
    formatWeekdayDate: createDateFormat('EEE d MMM'),
    formatMonth: createDateFormat('MMM yyyy'),
    formatLongMonth: createDateFormat('MMMM yyyy'),
    formatMonthName: createDateFormat('MMM'),
    formatTime: createDateFormat('HH:mm'),
    formatDateTime: createDateFormat('d MMM, HH:mm'),
  };
}
