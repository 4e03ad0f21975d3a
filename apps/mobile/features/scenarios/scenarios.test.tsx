import { screen } from '@testing-library/react-native';
import {
  buildBaseCase,
  buildBudget,
  buildContract,
  buildCostLine,
  buildCropPlan,
  buildId,
  PLAN_ID,
  type RecordLists,
} from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { getTextsByTestId } from '@/test/screen-texts';
import { fillInput, pressButton, pressByRole, pressTab } from '@/test/user-actions';
import { lightColors } from '@/theme/colors';

function renderScenarios(overrides: RecordLists = {}) {
  return renderApp({ records: buildBaseCase(overrides), path: `/plan/${PLAN_ID}?tab=scenarios` });
}

describe('scenario columns', () => {
  it('acceptance check 5: yields of 4, 6 and 8 t/ha on 100 ha give 400, 600 and 800 t', async () => {
    await renderScenarios();

    expect(getTextsByTestId('scenario-productionTonnes')).toEqual(['400.0 t', '600.0 t', '800.0 t']);
  });

  it('shows the amounts and break-evens of each scenario, with the disclaimer', async () => {
    await renderScenarios();

    expect(getTextsByTestId('scenario-revenue')).toEqual(['R1 600 000.00', 'R2 400 000.00', 'R3 200 000.00']);
    expect(getTextsByTestId('scenario-totalCost')).toEqual(['R1 800 000.00', 'R1 800 000.00', 'R1 800 000.00']);
    expect(getTextsByTestId('scenario-profit')).toEqual(['−R200 000.00', 'R600 000.00', 'R1 400 000.00']);
    expect(getTextsByTestId('scenario-profitPerHa')).toEqual(['−R2 000.00', 'R6 000.00', 'R14 000.00']);
    expect(getTextsByTestId('scenario-breakEvenPrice')).toEqual(['R4 500.00/t', 'R3 000.00/t', 'R2 250.00/t']);
    expect(getTextsByTestId('scenario-breakEvenYield')).toEqual(['4.50 t/ha', '4.50 t/ha', '4.50 t/ha']);
    expect(screen.getByText(/^Results are estimates/)).toBeOnTheScreen();
  });

  it.each([
    [200, 'Your unsold 400.0 t must fetch R2 400.00/t to cover direct costs.'],
    [500, 'At the expected yield, your contracts already cover the direct costs.'],
  ])('says what a contract of %d t leaves to cover', async (tonnes, expectedMessage) => {
    await renderScenarios({ contract: [buildContract({ tonnes })] });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('does not colour a profit of exactly zero red', async () => {
    await renderScenarios({
      cropPlan: [buildCropPlan({ yieldPessimistic: 2, yieldExpected: 2.3 })],
      budget: [buildBudget({ combinedPerHa: 9200 })],
      contract: [buildContract({ tonnes: 230, lockedPrice: 4000 })],
    });

    const expectedProfit = screen.getAllByTestId('scenario-profit')[1];
    expect(expectedProfit).toHaveTextContent('R0.00');
    expect(expectedProfit).toHaveStyle({ color: lightColors.onSurface });
    expect(screen.getAllByText('0')[2]).toHaveStyle({ color: lightColors.onSurface });
  });

  it('has no break-evens when yields and price are zero', async () => {
    await renderScenarios({
      cropPlan: [buildCropPlan({ yieldPessimistic: 0, yieldExpected: 0, yieldOptimistic: 0, planPrice: 0 })],
      contract: [buildContract({ tonnes: 10 })],
    });

    expect(getTextsByTestId('scenario-profit')).toEqual(['−R1 800 000.00', '−R1 800 000.00', '−R1 800 000.00']);
    expect(getTextsByTestId('scenario-breakEvenPrice')).toEqual(['—', '—', '—']);
    expect(getTextsByTestId('scenario-breakEvenYield')).toEqual(['—', '—', '—']);
  });
});

describe('a delivery shortfall', () => {
  const overrides = { contract: [buildContract({ tonnes: 500 })] };

  async function enterBuyOutPrice(text: string): Promise<void> {
    await pressButton(/^Assumed buy-out price/);
    await fillInput('Buy-out price', text);
    await pressButton('Use this price');
  }

  it('is bought out at an assumed price, in the columns and in the grid', async () => {
    await renderScenarios(overrides);

    expect(screen.getByRole('button', { name: /^Assumed buy-out price/ })).toHaveTextContent(/R5 460.00\/t/);
    expect(getTextsByTestId('scenario-shortfallTonnes')).toEqual(['100.0 t', '0.0 t', '0.0 t']);
    expect(getTextsByTestId('scenario-profitAfterBuyOut')).toEqual(['−R246 000.00', '—', '—']);
    expect(screen.getAllByLabelText(/^4.80 t\/ha .* 20.0 t short on contracts/)).toHaveLength(5);
  });

  it('uses an entered buy-out price until it is reset', async () => {
    await renderScenarios(overrides);
    await enterBuyOutPrice('6 000,50');
    expect(getTextsByTestId('scenario-profitAfterBuyOut')[0]).toBe('−R300 050.00');

    await pressButton(/^Assumed buy-out price/);
    await pressButton('Use the suggested price');

    expect(getTextsByTestId('scenario-profitAfterBuyOut')[0]).toBe('−R246 000.00');
  });

  it('rejects a buy-out price above the limit', async () => {
    await renderScenarios(overrides);

    await enterBuyOutPrice('50001');

    expect(screen.getByRole('alert')).toHaveTextContent(/50 000/);
    expect(screen.getByLabelText('Buy-out price')).toHaveDisplayValue('50001');
  });
});

describe('sensitivity grid', () => {
  it('acceptance check 6: the centre cell is the expected profit, and cells below zero are red', async () => {
    await renderScenarios();

    expect(screen.getAllByRole('radio')).toHaveLength(25);
    expect(screen.getAllByRole('radio')[12]).toHaveAccessibleName('6.00 t/ha at R4 000.00/t: R600 000.00');
    expect(screen.getByText('−264k')).toHaveStyle({ color: lightColors.error });
    expect(screen.getByText('600k')).toHaveStyle({ color: lightColors.onSurface });
  });

  it.each([
    ['5%', '5.40 t/ha at R3 600.00/t: R144 000.00'],
    ['15%', '4.20 t/ha at R2 800.00/t: −R624 000.00'],
  ])('recalculates in steps of %s', async (step, expectedLabel) => {
    await renderScenarios();

    await pressTab(step);

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(expectedLabel);
  });

  it('shows the exact amount of the selected cell, as a total and per hectare', async () => {
    await renderScenarios();
    await pressByRole('radio', /^4.80 t\/ha at R3 200.00/);
    expect(screen.getByTestId('grid-selected-amount')).toHaveTextContent('−R264 000.00');

    await pressTab('Per hectare');

    expect(screen.getByTestId('grid-selected-amount')).toHaveTextContent('−R2 640.00/ha');
  });
});

describe('an incomplete plan', () => {
  it('shows no profit or grid without a budget, and leads to the Budget', async () => {
    await renderScenarios({ budget: [] });
    expect(getTextsByTestId('scenario-profit')).toEqual(['—', '—', '—']);
    expect(screen.queryByText('Price and yield')).not.toBeOnTheScreen();

    await pressButton(/^No profit to show yet/);

    expect(screen.getByRole('tab', { name: 'Budget' })).toBeSelected();
  });

  it('labels the usable lines of an incomplete budget as costs so far', async () => {
    await renderScenarios({
      budget: [buildBudget({ mode: 'itemised' })],
      costLine: [buildCostLine({ perHa: 500 }), buildCostLine({ id: buildId(1), perHa: null })],
    });

    expect(screen.getByLabelText('Direct costs so far, Expected: R50 000.00')).toBeOnTheScreen();
  });

  it('shows the contracted revenue and the tonnes that need a price', async () => {
    await renderScenarios({ cropPlan: [buildCropPlan({ planPrice: null })], contract: [buildContract()] });

    expect(screen.getByText('400.0 t still needs a plan price')).toBeOnTheScreen();
    expect(getTextsByTestId('scenario-contractedRevenue')).toEqual(['R840 000.00', 'R840 000.00', 'R840 000.00']);
  });
});
