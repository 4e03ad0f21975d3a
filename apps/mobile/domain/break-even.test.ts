import { array, assert, integer, property, record } from 'fast-check';
import { buildCropPlan, buildItemisedInput, buildProjectionInput } from '@/test/factories';
import { calculateProjection } from './projection';

function generateDecimal(min: number, max: number) {
  return integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
}

// The plan price always exceeds the per-tonne cost, so a break-even exists. A locked price can be below that cost.
const arbitraryInput = record({
  hectares: generateDecimal(1, 2000),
  yieldExpected: generateDecimal(0, 30),
  planPrice: generateDecimal(1001, 12_000),
  perHa: generateDecimal(1, 40_000),
  perTonne: generateDecimal(0, 1000),
  revenuePercent: generateDecimal(0, 15),
  annualInterestPercent: generateDecimal(0, 25),
  contracts: array(record({ tonnes: generateDecimal(1, 5000), lockedPrice: generateDecimal(0, 12_000) }), {
    maxLength: 3,
  }),
}).map(({ perHa, perTonne, revenuePercent, annualInterestPercent, contracts, ...planFields }) =>
  buildItemisedInput(
    [
      { perHa },
      { entry: 'perTonne', perTonne },
      { entry: 'percentOfRevenue', revenuePercent },
      { entry: 'interest', annualInterestPercent, interestMonthCount: 7 },
    ],
    { plan: buildCropPlan(planFields), contracts },
  ),
);

describe('break-even yield', () => {
  it('gives zero profit, to the cent, for any mix of lines and contracts', () => {
    assert(
      property(arbitraryInput, (input) => {
        const yieldPerHa = calculateProjection(input).breakEvenYield ?? undefined;
        const { profit } = calculateProjection({ ...input, scenario: { yieldPerHa } });

        expect(yieldPerHa).toBeDefined();
        expect(profit?.abs().toNumber()).toBeLessThanOrEqual(0.01);
      }),
      { numRuns: 1000 },
    );
  });

  it('subtracts per-tonne costs from the price', () => {
    const input = buildItemisedInput([{ perHa: 15_200 }, { entry: 'perTonne', perTonne: 200 }]);

    expect(calculateProjection(input).breakEvenYield?.toNumber()).toBe(4);
  });

  it('needs no plan price when it lies within the contracted tonnes', () => {
    const input = buildProjectionInput({
      plan: buildCropPlan({ planPrice: null }),
      contracts: [{ tonnes: 500, lockedPrice: 4500 }],
    });

    expect(calculateProjection(input).breakEvenYield?.toNumber()).toBe(4);
  });

  it('is null when a tonne costs as much as it earns', () => {
    const input = buildItemisedInput([{ perHa: 1000 }, { entry: 'perTonne', perTonne: 4000 }]);

    expect(calculateProjection(input).breakEvenYield).toBeNull();
  });
});
