import { buildProjectionInput } from '@/test/factories';
import { calculateScenarios, getDefaultScenarioYields, SCENARIO_NAMES } from './scenarios';

it('projects 400, 600 and 800 t from yields of 4, 6 and 8 t/ha', () => {
  const scenarios = calculateScenarios(buildProjectionInput());

  expect(SCENARIO_NAMES.map((name) => scenarios[name].productionTonnes.toNumber())).toEqual([400, 600, 800]);
});

it('buys out a shortfall at the entered price', () => {
  const { pessimistic } = calculateScenarios(
    buildProjectionInput({ contracts: [{ tonnes: 500, lockedPrice: 4200 }] }),
    5000,
  );

  expect(pessimistic.buyOutCost?.toNumber()).toBe(80_000);
});

it.each([
  [6, 4.2, 7.2],
  [2.345, 1.642, 2.814],
  [28, 19.6, 30],
  [0, 0, 0],
])('follows an expected yield of %d with %d and %d', (yieldExpected, yieldPessimistic, yieldOptimistic) => {
  expect(getDefaultScenarioYields(yieldExpected)).toEqual({ yieldPessimistic, yieldOptimistic });
});
