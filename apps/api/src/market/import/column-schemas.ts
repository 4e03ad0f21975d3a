import { z } from 'zod';
import { DATE_ORDERS, type DateOrder, parseCalendarDate, parseTimestamp, parseYearMonth } from './parse-date.js';
import { DECIMAL_SEPARATORS, type DecimalSeparator, parseAmount } from './parse-amount.js';

/** A cell type whose text can have a different value in each of its notations. */
interface CellFormat<Notation extends string, Value> {
  notations: readonly Notation[];
  /** The command option that selects a notation. */
  optionName: string;
  description: string;
  parseCell: (text: string, notation: Notation) => Value | undefined;
}

export const amountFormat: CellFormat<DecimalSeparator, number> = {
  notations: DECIMAL_SEPARATORS,
  optionName: 'decimal-separator',
  description: 'a number such as 4150.50 or 4 150,50',
  parseCell: parseAmount,
};

export const dateFormat: CellFormat<DateOrder, string> = {
  notations: DATE_ORDERS,
  optionName: 'date-order',
  description: 'a date such as 2026-10-03 or 3 Oct 2026',
  parseCell: parseCalendarDate,
};

export const timestampFormat = {
  ...dateFormat,
  description: 'a time such as 2026-10-03 11:42',
  parseCell: parseTimestamp,
};
export const monthFormat = {
  ...dateFormat,
  description: 'a month such as 2027-07 or Jul 2027',
  parseCell: parseYearMonth,
};

/** Returns the notations that parse every parsable cell: "25/10/2026" decides how "03/10/2026" in its column is read. */
function inferNotations<Notation extends string>(
  { notations, parseCell }: CellFormat<Notation, unknown>,
  cells: string[],
) {
  let commonNotations = notations;
  for (const cell of new Set(cells)) {
    const cellNotations = notations.filter((notation) => parseCell(cell, notation) !== undefined);
    if (cellNotations.length > 0)
      commonNotations = commonNotations.filter((notation) => cellNotations.includes(notation));
  }
  // A column that mixes notations decides nothing.
  return commonNotations.length > 0 ? commonNotations : notations;
}

/** Builds the schema of the column that holds `cells`. It rejects a cell that still has two possible values. */
export function createColumnSchema<Notation extends string, Value extends string | number>(
  format: CellFormat<Notation, Value>,
  cells: string[],
  selectedNotation: Notation | undefined,
) {
  const notations = selectedNotation ? [selectedNotation] : inferNotations(format, cells);
  const formatOption = (notation: Notation) => `with --${format.optionName}=${notation}`;

  return z.string().transform((cell, context) => {
    const candidates = notations.flatMap((notation) => {
      const value = format.parseCell(cell, notation);
      return value === undefined ? [] : { notation, value };
    });
    if (new Set(candidates.map(({ value }) => value)).size === 1) return candidates[0].value;

    if (candidates.length === 0) {
      context.addIssue(
        `Expected ${format.description}${selectedNotation ? `, valid ${formatOption(selectedNotation)}` : ''}`,
      );
    } else {
      const alternatives = candidates.map(({ notation, value }) => `${value} ${formatOption(notation)}`);
      context.addIssue(`Ambiguous: it is ${alternatives.join(', or ')}`);
    }
    return z.NEVER;
  });
}
