export interface DecimalLimits {
  min: number;
  max: number;
  /** Counts typed digits, trailing zeros included. */
  maxDecimals: number;
}

export type DecimalInputResult =
  | { status: 'valid'; value: number }
  | { status: 'ambiguous'; candidates: number[] }
  | { status: 'empty' }
  | { status: 'invalid' }
  | { status: 'tooManyDecimals' }
  | { status: 'outOfRange' };

interface Reading {
  value: number;
  decimalCount: number;
}

const SIGN_AND_CURRENCY_PREFIX = /^(?:- ?R?|R ?-?) ?/i;

/** Each pattern captures the integer part and the fraction. Only text such as "1,250" matches two. */
const NOTATIONS = [
  /^(?=.*\d)(\d*)(?:[.,](\d*))?$/, // 18000.5 or 18000,5
  /^(\d{1,3}(?: \d{3})+)(?:[.,](\d*))?$/, // 18 000.5 or 18 000,5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 18,000.5
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d+)$/, // 18.000,5
];

function listReadings(text: string): Reading[] {
  const unsignedText = text.replace(SIGN_AND_CURRENCY_PREFIX, '');
  return NOTATIONS.flatMap((notation) => {
    const match = notation.exec(unsignedText);
    if (!match) return [];
    const [, integerPart = '', fraction = ''] = match;
    const magnitude = Number(`0${integerPart.replace(/\D/g, '')}.${fraction}`);
    const isNegative = text.includes('-') && magnitude !== 0;
    return { value: isNegative ? -magnitude : magnitude, decimalCount: fraction.length };
  });
}

/**
 * Parses a typed or pasted number. A comma can be a decimal or a group separator: `limits` decide between the two
 * readings, and the result is `ambiguous` when they allow both. A lone point is always a decimal separator.
 */
export function parseDecimalInput(text: string, limits: DecimalLimits): DecimalInputResult {
  const normalisedText = text.replace(/\s+/g, ' ').replace('\u2212', '-').trim();
  if (normalisedText === '') return { status: 'empty' };

  const readings = listReadings(normalisedText);
  if (readings.length === 0) return { status: 'invalid' };

  const values = readings.filter(({ decimalCount }) => decimalCount <= limits.maxDecimals).map(({ value }) => value);
  if (values.length === 0) return { status: 'tooManyDecimals' };

  const candidates = values.filter((value) => value >= limits.min && value <= limits.max);
  const [value] = candidates;
  if (value === undefined) return { status: 'outOfRange' };
  return candidates.length > 1 ? { status: 'ambiguous', candidates } : { status: 'valid', value };
}

/** For live previews, which need no reason why `text` is not a value. */
export function parseValidDecimal(text: string, limits: DecimalLimits): number | null {
  const result = parseDecimalInput(text, limits);
  return result.status === 'valid' ? result.value : null;
}
