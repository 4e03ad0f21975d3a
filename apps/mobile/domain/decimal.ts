import Big, { type BigSource } from 'big.js';

export const ZERO = Big(0);
const ONE_PERCENT = Big('0.01');

/** Quotients are cut at 20 decimals, so an exact half cent can arrive as 0.00499…9. Rounding here first restores it. */
const EXACT_DECIMAL_COUNT = 12;

/** Rounds half away from zero. */
export function roundToCent(amount: Big): Big {
  return amount.round(EXACT_DECIMAL_COUNT, Big.roundHalfUp).round(2, Big.roundHalfUp);
}

/** Adds the values of `items`, skipping `null`. */
export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => BigSource | null): Big {
  let total = ZERO;
  for (const item of items) {
    const value = getValue(item);
    if (value !== null && value !== ZERO) total = total.plus(value);
  }
  return total;
}

export function divideOrNull(dividend: Big | null, divisor: Big): Big | null {
  return dividend === null || divisor.eq(ZERO) ? null : dividend.div(divisor);
}

export function clampToZero(value: Big): Big {
  return value.gt(ZERO) ? value : ZERO;
}

/** Returns `part` as a percentage of `whole`, or `null` when `whole` is 0. */
export function calculatePercent(part: Big, whole: Big): Big | null {
  return divideOrNull(part.times(100), whole);
}

export function takePercent(value: Big, percent: BigSource): Big {
  return value.times(percent).times(ONE_PERCENT);
}

/** Returns `value` raised by `changePercent`, or lowered when it is negative. */
export function adjustByPercent(value: BigSource, changePercent: number): Big {
  return takePercent(Big(value), Big(changePercent).plus(100));
}
