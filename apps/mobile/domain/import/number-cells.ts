import { limits } from '@/api/generated/limits';
import { parseDecimalInput, type DecimalInputResult } from '../decimal-input';

export type NumberFormat = 'decimalComma' | 'decimalPoint';
export type NumberColumn = keyof typeof NUMBER_COLUMNS;

export const NUMBER_COLUMNS = {
  mm: { limits: limits.Rainfall.mm, unitSuffix: /(\d)\s?mm$/i },
  hectares: { limits: limits.Field.hectares, unitSuffix: /(\d)\s?ha$/i },
  tonnes: { limits: limits.Contract.tonnes, unitSuffix: /(\d)\s?(?:t|tons?|tonnes?)$/i },
  lockedPrice: { limits: limits.Contract.lockedPrice, unitSuffix: /(\d)\s?R?\/(?:t|ton|tonne)$/i },
};

/** A separator that can also be a group separator, as in "1,250" and "4.200". */
const SINGLE_GROUP = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;
const LAST_SEPARATOR = /([.,])\d+[^\d.,]*$/;
const FRACTION_PADDING = /([.,]\d{1,4}?)0+$/;

/** Returns the format that the unambiguous numbers of a column agree on. */
export function inferNumberFormat(texts: readonly string[]): NumberFormat | undefined {
  const formats = new Set<NumberFormat>();
  for (const text of texts) {
    const separator = LAST_SEPARATOR.exec(text)?.[1];
    if (!separator || SINGLE_GROUP.test(text)) continue;
    const isDecimalComma = separator === ',' && text.indexOf(',') === text.lastIndexOf(',');
    formats.add(isDecimalComma ? 'decimalComma' : 'decimalPoint');
  }
  return formats.size === 1 ? [...formats][0] : undefined;
}

export function parseNumberCell(cellText: string, column: NumberColumn, format?: NumberFormat): DecimalInputResult {
  const { limits: columnLimits, unitSuffix } = NUMBER_COLUMNS[column];
  const text = cellText.replace(unitSuffix, '$1');
  const result = parseDecimalInput(text, columnLimits);
  if (!SINGLE_GROUP.test(text)) {
    // Spreadsheets pad fractions with zeros, which `maxDecimals` counts.
    const isPadded = result.status === 'tooManyDecimals';
    return isPadded ? parseDecimalInput(text.replace(FRACTION_PADDING, '$1'), columnLimits) : result;
  }
  if (result.status === 'ambiguous' && format) {
    return parseDecimalInput(text.replace(',', format === 'decimalComma' ? '.' : ''), columnLimits);
  }
  // Among decimal commas, "1.250" can mean 1250, so it gets both readings of "1,250".
  return format === 'decimalComma' ? parseDecimalInput(text.replace('.', ','), columnLimits) : result;
}
