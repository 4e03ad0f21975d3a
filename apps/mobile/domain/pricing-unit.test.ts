import { getPackSize, getPricedPer } from './pricing-unit';

it.each([
  ['kg', 1, 'appliedUnit'],
  ['kg', 1000, 'tonne'],
  ['kg', 50, 'bag50Kg'],
  ['kg', 25, 'kilogramBag'],
  ['l', 1, 'appliedUnit'],
  ['l', 1000, 'litreContainer'],
  ['kernels', 60_000, 'kernelBag'],
  ['bale', 1, 'appliedUnit'],
  ['bale', 50, 'pack'],
] as const)('converts %s with packSize %d to %s and back', (unit, packSize, pricedPer) => {
  expect(getPricedPer(unit, packSize)).toBe(pricedPer);
  expect(getPackSize(pricedPer, packSize)).toBe(packSize);
});

it('reads a missing packSize as one applied unit', () => {
  expect(getPricedPer('kg', null)).toBe('appliedUnit');
});

it('ignores an entered size for a pack of a fixed size', () => {
  expect(getPackSize('tonne', 25)).toBe(1000);
});

it('has no packSize for a bag of kernels until one is entered', () => {
  expect(getPackSize('kernelBag')).toBeNull();
});
