import Big, { type BigSource } from 'big.js';

export const ZERO = Big(0);
const ONE_PERCENT = Big('0.01');
const ONE_HUNDRED = Big(100);

const QUOTIENT_DECIMAL_COUNT = 20;

/** A truncated quotient can turn an exact half cent into 0.00499…9. Rounding to this count first restores it. */
const EXACT_DECIMAL_COUNT = 12;

export function roundHalfAwayFromZero(value: Big, decimalCount: number): Big {
  return value.round(EXACT_DECIMAL_COUNT, Big.roundHalfUp).round(decimalCount, Big.roundHalfUp);
}

export function roundToCent(amount: Big): Big {
  return roundHalfAwayFromZero(amount, 2);
}

/** Returns `value` × 10^`decimalCount`, truncated. */
export function toScaledInteger(value: Big, decimalCount: number): bigint {
  const { c: digits, e: exponent, s: sign } = value;
  const digitCount = exponent + 1 + decimalCount;
  const magnitude = BigInt(digits.join('').padEnd(digitCount, '0').substring(0, digitCount) || 0);
  return sign < 0 ? -magnitude : magnitude;
}

export function toCents(amount: Big): bigint {
  return toScaledInteger(roundToCent(amount), 2);
}

export function fromCents(cents: bigint): Big {
  return Big(`${cents}e-2`);
}

/** Truncates to 20 decimals. Without a JIT, as on Hermes, `Big.div` takes half of a projection's time. */
export function divide(dividend: Big, divisor: BigSource): Big {
  const quotient =
    toScaledInteger(dividend, 2 * QUOTIENT_DECIMAL_COUNT) / toScaledInteger(Big(divisor), QUOTIENT_DECIMAL_COUNT);
  return Big(`${quotient}e-${QUOTIENT_DECIMAL_COUNT}`);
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
  return dividend === null || divisor.eq(ZERO) ? null : divide(dividend, divisor);
}

export function clampToZero(value: Big): Big {
  return value.gt(ZERO) ? value : ZERO;
}

/** Returns `part` as a percentage of `whole`, or `null` when `whole` is 0. */
export function calculatePercent(part: Big, whole: Big): Big | null {
  return divideOrNull(part.times(ONE_HUNDRED), whole);
}

export function takePercent(value: Big, percent: BigSource): Big {
  return value.times(percent).times(ONE_PERCENT);
}

/** Returns `value` raised by `changePercent`, or lowered when it is negative. */
export function adjustByPercent(value: BigSource, changePercent: number): Big {
  return takePercent(Big(value), Big(changePercent).plus(ONE_HUNDRED));
}
