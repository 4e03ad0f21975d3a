import Big, { type BigSource } from 'big.js';

// big.js works one digit at a time, which is slow without a JIT, as on Hermes. Quotients and the cost lines of a
// season have the most digits, so they are calculated in integers.

/** A decimal × `FIXED_ONE`. Integer division truncates a result to 20 decimals. */
export type FixedPoint = bigint;

const FIXED_DECIMAL_COUNT = 20;
export const FIXED_ONE: FixedPoint = toScaledInteger(Big(1), FIXED_DECIMAL_COUNT);

// A stored number has at most 4 decimals, and few enough digits for a double to scale it exactly.
const MAX_STORED_VALUE = 1e9;
const STORED_SCALE = 10_000;
const STORED_TO_FIXED_SCALE = FIXED_ONE / BigInt(STORED_SCALE);

/** Returns `value` × 10^`decimalCount`, truncated. */
export function toScaledInteger(value: Big, decimalCount: number): bigint {
  const { c: digits, e: exponent, s: sign } = value;
  const digitCount = exponent + 1 + decimalCount;
  const magnitude = BigInt(digits.join('').padEnd(digitCount, '0').substring(0, digitCount) || 0);
  return sign < 0 ? -magnitude : magnitude;
}

/** Truncates to 20 decimals. A stored number is converted without parsing its digits. */
export function toFixedPoint(value: BigSource): FixedPoint {
  if (typeof value === 'number') {
    const scaledValue = Math.round(value * STORED_SCALE);
    const isExact = Math.abs(value) <= MAX_STORED_VALUE && scaledValue / STORED_SCALE === value;
    if (isExact) return BigInt(scaledValue) * STORED_TO_FIXED_SCALE;
  }
  return toScaledInteger(typeof value === 'object' ? value : Big(value), FIXED_DECIMAL_COUNT);
}

export function fromFixedPoint(value: FixedPoint): Big {
  return Big(`${value}e-${FIXED_DECIMAL_COUNT}`);
}
