import Big from 'big.js';
import { assert, integer, property } from 'fast-check';
import { divide, divideOrNull, roundToCent, toScaledInteger, ZERO } from './decimal';

describe('roundToCent', () => {
  it.each([
    ['150.015', '150.02'],
    ['-150.015', '-150.02'],
    ['150.0149', '150.01'],
  ])('rounds %s to %s', (amount, expected) => {
    expect(roundToCent(Big(amount)).toFixed()).toBe(expected);
  });
});

describe('toScaledInteger', () => {
  it.each([
    ['1200', '120000'],
    ['-12.349', '-1234'],
    ['0.05', '5'],
    ['0.00012345', '0'],
    ['0', '0'],
  ])('scales %s by 2 decimals to %s', (value, expected) => {
    expect(String(toScaledInteger(Big(value), 2))).toBe(expected);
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
