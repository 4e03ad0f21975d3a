import type { CostLine } from '@/api/records';
import { buildBudget, buildCropPlan, buildItemisedInput, buildProjectionInput } from '@/test/factories';
import { calculateProjection } from './projection';

const HARVEST: Partial<CostLine> = { entry: 'perTonne', perTonne: 200 };
const INSURANCE: Partial<CostLine> = { entry: 'percentOfRevenue', revenuePercent: 5 };
const INTEREST: Partial<CostLine> = { entry: 'interest', annualInterestPercent: 12, interestMonthCount: 10 };

describe('cost per hectare', () => {
  it.each<[string, Partial<CostLine>[], number]>([
    ['25 kg at R100 plus R500', [{ entry: 'qtyPrice', qtyPerHa: 25, unitPrice: 100 }, { perHa: 500 }], 3000],
    ['250 kg at R11 000/t', [{ entry: 'qtyPrice', qtyPerHa: 250, unitPrice: 11_000, packSize: 1000 }], 2750],
    ['kernels priced per bag', [{ entry: 'qtyPrice', qtyPerHa: 24_000, unitPrice: 5000, packSize: 60_000 }], 2000],
    ['R200 per tonne', [HARVEST], 1200],
    ['5% of revenue', [INSURANCE], 1200],
    ['interest on all other lines', [INTEREST, { perHa: 600 }, HARVEST, INSURANCE], 3300],
    ['two interest lines, which do not compound', [{ perHa: 1000 }, INTEREST, INTEREST], 1200],
  ])('adds up %s', (_description, lines, expected) => {
    expect(calculateProjection(buildItemisedInput(lines)).costPerHa.toNumber()).toBe(expected);
  });

  it('moves only per-tonne lines in a scenario', () => {
    const scenario = { yieldPerHa: 4, pricePerTonne: 5000 };
    const input = buildItemisedInput([INTEREST, { perHa: 600 }, HARVEST, INSURANCE], { scenario });

    expect(calculateProjection(input).costPerHa.toNumber()).toBe(2900);
  });

  it('takes a percentage of revenue that includes contracts', () => {
    const input = buildItemisedInput([INSURANCE], { contracts: [{ tonnes: 200, lockedPrice: 4200 }] });

    expect(calculateProjection(input).costPerHa.toNumber()).toBe(1220);
  });

  it('ignores the lines of a combined budget', () => {
    const input = buildItemisedInput([{ perHa: 500 }, { perHa: null }], { budget: buildBudget() });

    expect(calculateProjection(input).profit?.toNumber()).toBe(600_000);
  });
});

it('multiplies quantity by price before it divides by the pack size', () => {
  const input = buildItemisedInput([{ entry: 'qtyPrice', qtyPerHa: 2, unitPrice: 100, packSize: 3 }]);

  expect(calculateProjection(input).costPerHa.toFixed()).toBe('66.66666666666666666666');
});

it('rounds a total of exactly half a cent up when the pack price does not divide evenly', () => {
  const input = buildItemisedInput([{ entry: 'qtyPrice', qtyPerHa: 25_000, unitPrice: 4000.01, packSize: 60_000 }], {
    plan: buildCropPlan({ hectares: 6 }),
  });

  expect(calculateProjection(input).totalCost.toNumber()).toBe(10_000.03);
});

describe('an incomplete budget', () => {
  it.each([
    ['budget', buildProjectionInput({ budget: undefined })],
    ['combinedPerHa', buildProjectionInput({ budget: buildBudget({ combinedPerHa: null }) })],
    ['combinedPerHa', buildProjectionInput({ budget: buildBudget({ combinedPerHa: 0 }) })],
    ['costLines', buildItemisedInput([])],
    ['nonZeroCost', buildItemisedInput([{ perHa: 0 }, INTEREST])],
    ['costLineValues', buildItemisedInput([{ perHa: 500 }, { perHa: null }])],
    ['planPrice', buildItemisedInput([{ perHa: 500 }, INSURANCE], { plan: buildCropPlan({ planPrice: null }) })],
  ])('that lacks %s has no profit or break-even', (kind, input) => {
    expect(calculateProjection(input)).toMatchObject({
      missingInputs: [{ kind }],
      profit: null,
      breakEvenPrice: null,
      breakEvenYield: null,
    });
  });

  it('names the line and its missing field', () => {
    const input = buildItemisedInput([{ category: 'fertiliser', entry: 'qtyPrice', qtyPerHa: 250 }]);

    expect(calculateProjection(input).missingInputs).toMatchObject([
      { costLine: { category: 'fertiliser' }, fields: ['unitPrice'] },
    ]);
  });

  it('costs the lines that are usable so far', () => {
    const input = buildItemisedInput([{ perHa: 500 }, { entry: 'qtyPrice', qtyPerHa: 250 }]);

    expect(calculateProjection(input).totalCost.toNumber()).toBe(50_000);
  });

  it('does not result from one line of R0', () => {
    expect(calculateProjection(buildItemisedInput([{ perHa: 500 }, { perHa: 0 }])).isBudgetComplete).toBe(true);
  });
});
