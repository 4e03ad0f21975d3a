import { buildCropPlan, buildProjectionInput } from '@/test/factories';
import { calculateSensitivityGrid, SENSITIVITY_CENTRE_INDEX } from './sensitivity';

it('spans two steps on each side of the plan', () => {
  const { yields, prices } = calculateSensitivityGrid(buildProjectionInput(), 15);

  expect(yields.map(Number)).toEqual([4.2, 5.1, 6, 6.9, 7.8]);
  expect(prices.map(Number)).toEqual([2800, 3400, 4000, 4600, 5200]);
});

it('has the expected profit in its centre cell', () => {
  const { cells } = calculateSensitivityGrid(buildProjectionInput(), 10);

  expect(cells[SENSITIVITY_CENTRE_INDEX]?.[SENSITIVITY_CENTRE_INDEX]?.profit?.toNumber()).toBe(600_000);
});

it('varies the price of unsold tonnes only', () => {
  const { cells } = calculateSensitivityGrid(
    buildProjectionInput({ contracts: [{ tonnes: 200, lockedPrice: 4200 }] }),
    10,
  );

  expect(cells[0]?.map(({ profit }) => profit?.toNumber())).toEqual([-64_000, 48_000, 160_000, 272_000, 384_000]);
});

it('has no profit without a plan price', () => {
  const { cells } = calculateSensitivityGrid(buildProjectionInput({ plan: buildCropPlan({ planPrice: null }) }), 10);

  expect(cells.flat().map(({ profit }) => profit)).toEqual(Array(25).fill(null));
});
