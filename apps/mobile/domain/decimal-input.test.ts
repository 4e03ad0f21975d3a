import { parseDecimalInput } from './decimal-input';

const LIMITS = {
  yield: { min: 0, max: 30, maxDecimals: 3 },
  costPerHa: { min: 0, max: 1_000_000, maxDecimals: 2 },
  price: { min: 0, max: 50_000, maxDecimals: 2 },
  hectares: { min: 0.0001, max: 100_000, maxDecimals: 4 },
  basis: { min: -50_000, max: 50_000, maxDecimals: 2 },
};

describe('parseDecimalInput', () => {
  it.each([
    ['6,5', 'yield', 6.5],
    ['6.5', 'yield', 6.5],
    [' 6, ', 'yield', 6],
    [',5', 'yield', 0.5],
    ['6,125', 'yield', 6.125],
    ['30', 'yield', 30],
    ['18 000,50', 'costPerHa', 18000.5],
    ['18\u00a0000,50', 'costPerHa', 18000.5],
    ['18\u202f000,50', 'costPerHa', 18000.5],
    ['18,000.50', 'costPerHa', 18000.5],
    ['18.000,50', 'costPerHa', 18000.5],
    ['R18 000.50', 'costPerHa', 18000.5],
    ['1,000,000', 'costPerHa', 1_000_000],
    ['4,200', 'price', 4200],
    ['4150,15', 'price', 4150.15],
    ['0,250', 'hectares', 0.25],
    ['1.250', 'hectares', 1.25],
    ['-45,5', 'basis', -45.5],
    ['\u2212R290.00', 'basis', -290],
    ['-0', 'basis', 0],
  ] as const)('reads %j as a %s of %d', (text, field, value) => {
    expect(parseDecimalInput(text, LIMITS[field])).toEqual({ status: 'valid', value });
  });

  it('offers both readings when the limits allow both', () => {
    expect(parseDecimalInput('1,250', LIMITS.hectares)).toEqual({ status: 'ambiguous', candidates: [1.25, 1250] });
  });

  it.each(['45.125', '4.200', '4200,000'])('reports too many decimals in the price %j', (text) => {
    expect(parseDecimalInput(text, LIMITS.price)).toEqual({ status: 'tooManyDecimals' });
  });

  it.each(['50000.01', '-1', '60,000'])('reports the price %j as out of range', (text) => {
    expect(parseDecimalInput(text, LIMITS.price)).toEqual({ status: 'outOfRange' });
  });

  it.each(['6,5,1', '12abc', '1e3', '6 5', '.', '-', 'R', '--5', '5-', 'Infinity'])('reports %j as invalid', (text) => {
    expect(parseDecimalInput(text, LIMITS.basis)).toEqual({ status: 'invalid' });
  });

  it.each(['', '  '])('reports %j as empty', (text) => {
    expect(parseDecimalInput(text, LIMITS.price)).toEqual({ status: 'empty' });
  });
});
