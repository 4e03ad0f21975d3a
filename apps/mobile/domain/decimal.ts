import Big, { type BigSource } from 'big.js';

export const ZERO = Big(0);
const ONE_PERCENT = Big('0.01');
const ONE_HUNDRED = Big(100);

const QUOTIENT_DECIMAL_COUNT = 20;

/** A truncated quotient can turn an exact half cent into 0.00499…9. Rounding to this count first restores it. */
const EXACT_DECIMAL_COUNT = 12;

const QUANTITY_DECIMAL_COUNT = 4;
const PRODUCT_DECIMAL_COUNT = QUOTIENT_DECIMAL_COUNT + QUANTITY_DECIMAL_COUNT;
const SCALED_CENT = toScaledInteger(Big('0.01'), PRODUCT_DECIMAL_COUNT);
const SCALED_ROUNDING_OFFSET =
  (SCALED_CENT + toScaledInteger(Big(`1e-${EXACT_DECIMAL_COUNT}`), PRODUCT_DECIMAL_COUNT)) / 2n;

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

/**
 * Returns each of `rates` × `quantity` in cents. It rounds the running total as `roundToCent` does, so the results add
 * up to the rounded sum. No operand is negative, and `quantity` has at most 4 decimals.
 */
export function multiplyToCents(rates: readonly Big[], quantity: Big): bigint[] {
  const scaledQuantity = toScaledInteger(quantity, QUANTITY_DECIMAL_COUNT);
  let runningTotal = SCALED_ROUNDING_OFFSET;
  return rates.map((rate) => {
    const previousCents = runningTotal / SCALED_CENT;
    runningTotal += toScaledInteger(rate, QUOTIENT_DECIMAL_COUNT) * scaledQuantity;
    return runningTotal / SCALED_CENT - previousCents;
  });
}

export function fromCents(cents: bigint): Big {
  return Big(`${cents}e-2`);
}

/** `scaledDividend` has twice the decimals of a quotient. */
function divideScaled(scaledDividend: bigint, divisor: BigSource): Big {
  return Big(`${scaledDividend / toScaledInteger(Big(divisor), QUOTIENT_DECIMAL_COUNT)}e-${QUOTIENT_DECIMAL_COUNT}`);
}

/** Truncates to 20 decimals. Without a JIT, as on Hermes, `Big.div` takes half of a projection's time. */
export function divide(dividend: Big, divisor: BigSource): Big {
  return divideScaled(toScaledInteger(dividend, 2 * QUOTIENT_DECIMAL_COUNT), divisor);
}

/** Returns `value` × `numerator` / `denominator`, with the operands and the result truncated to 20 decimals. */
export function multiplyByFraction(value: Big, numerator: Big, denominator: BigSource): Big {
  const product = toScaledInteger(value, QUOTIENT_DECIMAL_COUNT) * toScaledInteger(numerator, QUOTIENT_DECIMAL_COUNT);
  return divideScaled(product, denominator);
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
  return dividend === null || isZero(divisor) ? null : divide(dividend, divisor);
}

export function clampToZero(value: Big): Big {
  return value.s < 0 || isZero(value) ? ZERO : value;
}

/** Returns `part` as a percentage of `whole`, or `null` when `whole` is 0. */
export function calculatePercent(part: Big, whole: Big): Big | null {
  return divideOrNull(part.times(ONE_HUNDRED), whole);
}

export function toFraction(percent: BigSource): Big {
  return ONE_PERCENT.times(percent);
}

export function takePercent(value: Big, percent: BigSource): Big {
  return value.times(toFraction(percent));
}

/** Returns `value` raised by `changePercent`, or lowered when it is negative. */
export function adjustByPercent(value: BigSource, changePercent: number): Big {
  return takePercent(Big(value), Big(changePercent).plus(ONE_HUNDRED));
}
