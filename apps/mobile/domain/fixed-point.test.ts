import Big from 'big.js';
import { assert, integer, property } from 'fast-check';
import { fromFixedPoint, toFixedPoint, toScaledInteger } from './fixed-point';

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

describe('toFixedPoint', () => {
  it.each([
    [2.3, '2.3'],
    [-0.0001, '-0.0001'],
    [1.23456, '1.23456'],
    [1e-7, '0.0000001'],
    [1e23, '100000000000000000000000'],
    ['0.123456789012345678909', '0.1234567890123456789'],
  ])('converts %p to %s', (value, expected) => {
    expect(fromFixedPoint(toFixedPoint(value)).toFixed()).toBe(expected);
  });

  it('agrees with big.js on every number that a record can store', () => {
    const storedNumbers = integer({ min: -1e13, max: 1e13 }).map((value) => value / 10_000);

    assert(
      property(storedNumbers, (value) => {
        expect(fromFixedPoint(toFixedPoint(value)).toFixed()).toBe(Big(value).toFixed());
      }),
    );
  });
});
