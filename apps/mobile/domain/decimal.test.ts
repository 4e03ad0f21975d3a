import Big from 'big.js';
import { assert, integer, nat, property } from 'fast-check';
import { divide, divideOrNull, multiplyToCents, roundToCent, toCents, ZERO } from './decimal';
import { toFixedPoint } from './fixed-point';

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

describe('multiplyToCents', () => {
  it('rounds up a half cent that a truncated quotient falls short of', () => {
    expect(Number(multiplyToCents(toFixedPoint(divide(Big('0.01'), 6)), toFixedPoint(3)))).toBe(1);
  });

  it('agrees with rounding the product in big.js', () => {
    const rates = nat().map((value) => divide(Big(value), 600));
    const quantities = nat(1e9).map((value) => Big(`${value}e-4`));

    assert(
      property(rates, quantities, (rate, quantity) => {
        const cents = multiplyToCents(toFixedPoint(rate), toFixedPoint(quantity));
        expect(String(cents)).toBe(String(toCents(rate.times(quantity))));
      }),
    );
  });
});

describe('divideOrNull', () => {
  it('returns null for a divisor of 0', () => {
    expect(divideOrNull(Big(1), ZERO)).toBeNull();
  });
});
