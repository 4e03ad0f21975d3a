import Big from 'big.js';
import { assert, integer, property } from 'fast-check';
import { divide, divideOrNull, roundToCent, ZERO } from './decimal';

describe('roundToCent', () => {
  it.each([
    ['150.015', '150.02'],
    ['-150.015', '-150.02'],
    ['150.0149', '150.01'],
  ])('rounds %s to %s', (amount, expected) => {
    expect(roundToCent(Big(amount)).toFixed()).toBe(expected);
  });
});

describe('divide', () => {
  it('agrees with big.js to 20 decimals', () => {
    const decimal = integer().map((value) => Big(`${value}e-7`));
    const nonZeroDecimal = decimal.filter((value) => !value.eq(0));

    assert(
      property(decimal, nonZeroDecimal, (dividend, divisor) => {
        const difference = divide(dividend, divisor).minus(dividend.div(divisor));
        expect(difference.abs().toNumber()).toBeLessThanOrEqual(1e-20);
      }),
    );
  });
});

describe('divideOrNull', () => {
  it('returns null for a divisor of 0', () => {
    expect(divideOrNull(Big(1), ZERO)).toBeNull();
  });
});
