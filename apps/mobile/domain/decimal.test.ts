import Big from 'big.js';
import { array, assert, integer, nat, property } from 'fast-check';
import {
  divide,
  divideOrNull,
  multiplyByFraction,
  multiplyToCents,
  roundToCent,
  sumBy,
  toCents,
  toScaledInteger,
  ZERO,
} from './decimal';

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

describe('multiplyByFraction', () => {
  it('multiplies before it divides', () => {
    expect(multiplyByFraction(Big(3), Big(100), 3).toFixed()).toBe('100');
  });
});

describe('multiplyToCents', () => {
  it('rounds the running total, not each product', () => {
    expect(multiplyToCents([Big('100.01'), Big('100.01')], Big('1.5')).map(Number)).toEqual([15_002, 15_001]);
  });

  it('rounds up a half cent that a truncated quotient falls short of', () => {
    expect(multiplyToCents([divide(Big('0.01'), 6)], Big(3)).map(Number)).toEqual([1]);
  });

  it('adds up to the rounded product of the sum', () => {
    const rate = nat().map((value) => divide(Big(value), 600));
    const quantity = nat(1e9).map((value) => Big(`${value}e-4`));

    assert(
      property(array(rate), quantity, (rates, hectares) => {
        const totalCents = multiplyToCents(rates, hectares).reduce((sum, cents) => sum + cents, 0n);
        expect(String(totalCents)).toBe(String(toCents(sumBy(rates, (value) => value).times(hectares))));
      }),
    );
  });
});

describe('divideOrNull', () => {
  it('returns null for a divisor of 0', () => {
    expect(divideOrNull(Big(1), ZERO)).toBeNull();
  });
});
