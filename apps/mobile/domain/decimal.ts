import Big, { type BigSource } from 'big.js';
import { FIXED_ONE, fromFixedPoint, toFixedPoint, toScaledInteger, type FixedPoint } from './fixed-point';

export const ZERO = Big(0);
const ONE_PERCENT = Big('0.01');
const ONE_HUNDRED = Big(100);

/** A truncated quotient can turn an exact half cent into 0.00499…9. Rounding to this count first restores it. */
const EXACT_DECIMAL_COUNT = 12;

const FIXED_CENT = toFixedPoint(0.01);
const FIXED_ROUNDING_OFFSET = (FIXED_CENT + toFixedPoint(`1e-${EXACT_DECIMAL_COUNT}`)) / 2n;

export function isZero(value: Big): boolean {
  return value.c[0] === 0;
}

export function roundHalfAwayFromZero(value: Big, decimalCount: number): Big {
  if (value.c.length - value.e - 1 <= decimalCount) return value;
  return value.round(EXACT_DECIMAL_COUNT, Big.roundHalfUp).round(decimalCount, Big.roundHalfUp);
}

export function roundToCent(amount: Big): Big {
  return roundHalfAwayFromZero(amount, 2);
}

export function toCents(amount: Big): bigint {
  return toScaledInteger(roundToCent(amount), 2);
}

/** Returns `rate` × `quantity` in cents, rounded as `roundToCent` does. Neither operand is negative. */
export function multiplyToCents(rate: FixedPoint, quantity: FixedPoint): bigint {
  return ((rate * quantity) / FIXED_ONE + FIXED_ROUNDING_OFFSET) / FIXED_CENT;
}

export function fromCents(cents: bigint): Big {
  return Big(`${cents}e-2`);
}

/** Truncates to 20 decimals. Without a JIT, as on Hermes, `Big.div` takes half of a projection's time. */
export function divide(dividend: Big, divisor: BigSource): Big {
  return fromFixedPoint((toFixedPoint(dividend) * FIXED_ONE) / toFixedPoint(divisor));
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

/** Adds the cents of `items`, skipping `null`, and returns the amount in rand. */
export function sumCentsBy<Item>(items: readonly Item[], getCents: (item: Item) => bigint | null): Big {
  return fromCents(items.reduce((total, item) => total + (getCents(item) ?? 0n), 0n));
}

export function divideOrNull(dividend: Big | null, divisor: Big): Big | null {
  return dividend === null || isZero(divisor) ? null : divide(dividend, divisor);
}

export function clampToZero(value: Big): Big {
  return value.s < 0 || isZero(value) ? ZERO : value;
}

/** Returns `part` as a percentage of `whole`, or `null` when `whole` is 0. */
export function calculatePercent(part: Big, whole: Big): Big | null {
  return divideOrNull(part.times(ONE_HUNDRED), whole);
}

export function takePercent(value: Big, percent: BigSource): Big {
  return value.times(ONE_PERCENT.times(percent));
}

/** Returns `value` raised by `changePercent`, or lowered when it is negative. */
export function adjustByPercent(value: BigSource, changePercent: number): Big {
  return takePercent(Big(value), Big(changePercent).plus(ONE_HUNDRED));
}
