import { buildBudget, buildCropPlan, buildProjectionInput } from '@/test/factories';
import { parseDecimalInput } from './decimal-input';
import { calculateProjection } from './projection';

const CONTRACT = { tonnes: 200, lockedPrice: 4200 };

function projectBaseCase(...overrides: Parameters<typeof buildProjectionInput>) {
  return calculateProjection(buildProjectionInput(...overrides));
}

describe('the base case', () => {
  it.each([
    ['productionTonnes', 600],
    ['costPerHa', 18_000],
    ['totalCost', 1_800_000],
    ['revenue', 2_400_000],
    ['profit', 600_000],
    ['profitPerHa', 6000],
    ['breakEvenPrice', 3000],
    ['breakEvenYield', 4.5],
  ] as const)('has a %s of %d', (field, expected) => {
    expect(projectBaseCase()[field]?.toNumber()).toBe(expected);
  });

  it.each(['6,5', '6.5'])('produces 650 t from a yield typed as %s', (text) => {
    const result = parseDecimalInput(text, { min: 0, max: 30, maxDecimals: 3 });
    const plan = buildCropPlan({ yieldExpected: result.status === 'valid' ? result.value : 0 });

    expect(projectBaseCase({ plan }).productionTonnes.toNumber()).toBe(650);
  });
});

describe('contracts', () => {
  it.each([
    ['revenue', '2440000.00'],
    ['percentMarketed', '33.33'],
    ['breakEvenPrice', '3000.00'],
    ['requiredUnsoldPrice', '2400.00'],
    ['breakEvenYield', '4.40'],
  ] as const)('of 200 t at R4 200 give a %s of %s', (field, expected) => {
    expect(projectBaseCase({ contracts: [CONTRACT] })[field]?.toFixed(2)).toBe(expected);
  });

  it('earn their average price on a short harvest, in either order', () => {
    const contracts = [
      { tonnes: 600, lockedPrice: 4000 },
      { tonnes: 300, lockedPrice: 5000 },
    ];

    expect(projectBaseCase({ contracts }).revenue?.toNumber()).toBe(2_600_000);
    expect(projectBaseCase({ contracts: [...contracts].reverse() }).revenue?.toNumber()).toBe(2_600_000);
  });

  it('need no price for unsold tonnes once they cover the costs', () => {
    const projection = projectBaseCase({ contracts: [{ tonnes: 450, lockedPrice: 4000 }] });

    expect(projection).toMatchObject({ isCostCoveredByContracts: true, requiredUnsoldPrice: null });
  });

  it('of exactly 100 ha × 2.3 t/ha give zero profit and no warning', () => {
    const { profit, percentMarketed, isOverMarketed } = projectBaseCase({
      plan: buildCropPlan({ yieldExpected: 2.3 }),
      budget: buildBudget({ combinedPerHa: 9200 }),
      contracts: [{ tonnes: 230, lockedPrice: 4000 }],
    });

    expect([profit?.toNumber(), percentMarketed?.toNumber(), isOverMarketed]).toEqual([0, 100, false]);
  });

  it('are over-marketed from one kilogram above production', () => {
    expect(projectBaseCase({ contracts: [{ tonnes: 600.001, lockedPrice: 4000 }] }).isOverMarketed).toBe(true);
  });

  it('on a plan with zero yield and price give a loss and no ratios', () => {
    const projection = projectBaseCase({
      plan: buildCropPlan({ yieldPessimistic: 0, yieldExpected: 0, yieldOptimistic: 0, planPrice: 0 }),
      contracts: [{ tonnes: 10, lockedPrice: 4000 }],
    });

    expect(projection.profit?.toNumber()).toBe(-1_800_000);
    expect(projection).toMatchObject({
      isOverMarketed: true,
      percentMarketed: null,
      breakEvenPrice: null,
      breakEvenYield: null,
    });
  });
});

describe('a plan without a price', () => {
  const plan = buildCropPlan({ planPrice: null });

  it('is incomplete while tonnes are unsold', () => {
    const projection = projectBaseCase({ plan, contracts: [CONTRACT] });

    expect(projection).toMatchObject({
      revenue: null,
      profit: null,
      isComplete: false,
      missingInputs: [{ kind: 'planPrice' }],
    });
  });

  it('reports contracted revenue and the tonnes that need a price', () => {
    const { contractedRevenue, unsoldTonnes } = projectBaseCase({ plan, contracts: [CONTRACT] });

    expect([contractedRevenue.toNumber(), unsoldTonnes.toNumber()]).toEqual([840_000, 400]);
  });

  it('has a profit when contracts cover all tonnes', () => {
    expect(projectBaseCase({ plan, contracts: [{ tonnes: 600, lockedPrice: 4200 }] }).profit?.toNumber()).toBe(720_000);
  });

  it('has no profit at zero yield without contracts', () => {
    expect(projectBaseCase({ plan, scenario: { yieldPerHa: 0 } }).profit).toBeNull();
  });
});

describe('a shortfall of 100 t', () => {
  it.each([
    { lockedPrice: 4200, enteredPrice: null, price: 5460, profit: -246_000 },
    { lockedPrice: 3800, enteredPrice: null, price: 5200, profit: -420_000 },
    { lockedPrice: 4200, enteredPrice: 4500, price: 4500, profit: -150_000 },
    { lockedPrice: 4200, enteredPrice: 0, price: 0, profit: -120_000 },
  ])(
    'locked at $lockedPrice and bought out at $price leaves $profit',
    ({ lockedPrice, enteredPrice, price, profit }) => {
      const { shortfallTonnes, buyOutPrice, profitAfterBuyOut } = projectBaseCase({
        contracts: [{ tonnes: 500, lockedPrice }],
        scenario: { yieldPerHa: 4, buyOutPrice: enteredPrice },
      });

      expect([shortfallTonnes.toNumber(), buyOutPrice?.toNumber(), profitAfterBuyOut?.toNumber()]).toEqual([
        100,
        price,
        profit,
      ]);
    },
  );

  it('is absent at a yield that fills the contracts', () => {
    const projection = projectBaseCase({
      contracts: [{ tonnes: 500, lockedPrice: 4200 }],
      scenario: { yieldPerHa: 5 },
    });

    expect(projection).toMatchObject({ hasShortfall: false, profitAfterBuyOut: null });
  });
});
