import type Big from 'big.js';
import type { CostLine } from '@/api/records';
import { buildCropPlan, buildItemisedInput } from '@/test/factories';
import publications from '@/test/fixtures/published-budgets.json';
import { getLineCostPerHa } from './budget';
import { calculatePocketPrice } from './pocket-price';
import { calculateProjection } from './projection';

interface PublishedBudget {
  name: string;
  inputs: {
    yield_t_per_ha: number;
    safex_price_per_t: number;
    deductions_per_t: Partial<Record<string, number>>;
    costs_per_ha: Partial<Record<string, number>>;
    annual_interest_rate?: number;
    interest_month_count?: number;
  };
  expected: {
    farm_gate_price_per_t: number;
    variable_cost_per_ha: number;
    gross_margin_per_ha: number;
    break_even_yield_t_per_ha?: number;
    break_even_price_per_t?: number;
    interest_per_ha?: number;
    sensitivity?: { yields_t_per_ha: number[]; farm_gate_prices_per_t: number[]; gross_margin_per_ha: number[][] };
  };
}

// BFAP prints rounded inputs beside results calculated from unrounded ones.
const TOLERANCE = { randPerHa: 3, randPerTonne: 1.5, tonnesPerHa: 0.01 };

const budgets = publications.flatMap<PublishedBudget>(({ region, cases }) =>
  cases.map((budget) => ({ ...budget, name: `${budget.name}, ${region}` })),
);
const bfapBudgets = budgets.filter(({ inputs }) => !inputs.annual_interest_rate);
const groblersdalBudgets = budgets.filter(({ inputs }) => inputs.annual_interest_rate);

const sensitivityCells = budgets.flatMap((budget) => {
  const grid = budget.expected.sensitivity;
  if (!grid) return [];
  return grid.farm_gate_prices_per_t.flatMap((pricePerTonne, rowIndex) =>
    grid.yields_t_per_ha.map((yieldPerHa, columnIndex) => {
      return { budget, pricePerTonne, yieldPerHa, margin: grid.gross_margin_per_ha[rowIndex]?.[columnIndex] };
    }),
  );
});

function buildInput({ inputs }: PublishedBudget) {
  const { location_differential: basis = 0, ...otherDeductions } = inputs.deductions_per_t;
  const handling = Object.values(otherDeductions).reduce<number>((total, amount = 0) => total + amount, 0);
  const planPrice = calculatePocketPrice(inputs.safex_price_per_t, { basis, handling, transport: null })?.toNumber();

  const lines = Object.entries(inputs.costs_per_ha).map<Partial<CostLine>>(([label, perHa]) => ({ label, perHa }));
  if (inputs.annual_interest_rate) {
    const annualInterestPercent = inputs.annual_interest_rate * 100;
    lines.push({ entry: 'interest', annualInterestPercent, interestMonthCount: inputs.interest_month_count });
  }
  return buildItemisedInput(lines, { plan: buildCropPlan({ yieldExpected: inputs.yield_t_per_ha, planPrice }) });
}

function getDifference(actual: Big | null, expected: number | undefined): number {
  return actual && expected !== undefined ? actual.minus(expected).abs().toNumber() : Infinity;
}

it.each(budgets)('reproduces the farm-gate price of $name', (budget) => {
  expect(buildInput(budget).plan.planPrice).toBe(budget.expected.farm_gate_price_per_t);
});

describe.each(bfapBudgets)('BFAP budget for $name', (budget) => {
  const { expected } = budget;
  const { profitPerHa, breakEvenPrice, breakEvenYield } = calculateProjection(buildInput(budget));

  it('reproduces the margin', () => {
    expect(getDifference(profitPerHa, expected.gross_margin_per_ha)).toBeLessThanOrEqual(TOLERANCE.randPerHa);
  });

  it('reproduces the break-even price', () => {
    expect(getDifference(breakEvenPrice, expected.break_even_price_per_t)).toBeLessThanOrEqual(TOLERANCE.randPerTonne);
  });

  it('reproduces the break-even yield', () => {
    expect(getDifference(breakEvenYield, expected.break_even_yield_t_per_ha)).toBeLessThanOrEqual(
      TOLERANCE.tonnesPerHa,
    );
  });
});

it.each(sensitivityCells)(
  'reproduces the cell for $yieldPerHa t/ha at R$pricePerTonne',
  ({ budget, margin, ...scenario }) => {
    const { profitPerHa } = calculateProjection({ ...buildInput(budget), scenario });

    expect(getDifference(profitPerHa, margin)).toBeLessThanOrEqual(TOLERANCE.randPerHa);
  },
);

it.each(groblersdalBudgets)('reproduces $name to the cent with an interest line', (budget) => {
  const { lineCosts, costPerHa, profitPerHa } = calculateProjection(buildInput(budget));

  expect(getLineCostPerHa(lineCosts.at(-1)!)?.round(2).toNumber()).toBe(budget.expected.interest_per_ha);
  expect(costPerHa.round(2).toNumber()).toBe(budget.expected.variable_cost_per_ha);
  expect(profitPerHa?.round(2).toNumber()).toBe(budget.expected.gross_margin_per_ha);
});
