import { screen } from '@testing-library/react-native';
import * as factories from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton, pressByRole } from '@/test/user-actions';

const { buildBaseCase, buildBudget, buildCostLine, buildCropPlan, buildFarmInputPrice, buildId, PLAN_ID } = factories;

const BULT_PLAN_ID = buildId(1);
const VLEI_PLAN_ID = buildId(2);
const records = buildBaseCase({
  cropPlan: [
    buildCropPlan(),
    buildCropPlan({ id: BULT_PLAN_ID, fieldName: 'Bult', yieldExpected: 5 }),
    buildCropPlan({ id: VLEI_PLAN_ID, fieldName: 'Vlei', yieldExpected: 7 }),
    buildCropPlan({ id: buildId(3), fieldName: 'Pan', crop: 'soybeans' }),
  ],
  budget: [buildBudget(), buildBudget({ id: VLEI_PLAN_ID, combinedPerHa: 20000 })],
});

function expectComparison(text: string): void {
  expect(screen.getByTestId('comparison-table')).toHaveTextContent(text, { exact: false });
}

describe('copying a budget', () => {
  const ontoPath = `/copy-budget?planId=${PLAN_ID}&direction=onto`;

  it('preselects the plans of the same crop without a budget', async () => {
    await renderApp({ records, path: ontoPath });
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/^Bult/);

    await pressButton('Copy onto 1 plan');
    expectComparison('Season profitR1 400 000.00R1 600 000.00');
    await pressButton('Copy budget');

    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R1 600 000.00');
  });

  it('names the budgets that it would replace, and saves nothing when cancelled', async () => {
    const { api, triggerSync } = await renderApp({ records, path: ontoPath });

    await pressButton('All of this crop');
    await pressButton('Copy onto 2 plans');
    expect(screen.getByTestId('replaced-budgets')).toHaveTextContent('Replaces 1 budgetVlei');
    await pressButton('Cancel');
    await triggerSync();

    expect(api.getRecords('budget')).toMatchObject([{ combinedPerHa: 18000 }, { combinedPerHa: 20000 }]);
  });

  it('asks for a plan when none is ticked', async () => {
    await renderApp({ records, path: ontoPath });

    await pressByRole('checkbox', /Bult/);
    await pressButton('Copy budget');

    expect(screen.getByText('Tick at least one plan')).toBeOnTheScreen();
  });

  it('keeps a ticked plan of another crop when all plans of the crop are ticked', async () => {
    await renderApp({ records, path: ontoPath });

    await pressByRole('checkbox', /Pan/);
    await pressButton('All of this crop');

    expect(screen.getByRole('button', { name: 'Copy onto 3 plans' })).toBeOnTheScreen();
  });

  it('asks for a plan when another phone has deleted the only ticked one', async () => {
    const { api, triggerSync } = await renderApp({ records, path: ontoPath });
    api.seedRecords({
      cropPlan: [buildCropPlan({ id: BULT_PLAN_ID, deleted: true, updatedAt: new Date().toISOString() })],
    });
    await triggerSync();

    await pressButton('Copy budget');

    expect(screen.getByText('Tick at least one plan')).toBeOnTheScreen();
  });

  it('replaces the lines with those of an earlier season, at this season’s input prices', async () => {
    const seasonId = buildId(10);
    const oldPrice = buildFarmInputPrice({ id: buildId(11), seasonId, price: 18 });
    const oldLine = { id: buildId(12), budgetId: BULT_PLAN_ID, qtyPerHa: 100, inputPriceId: oldPrice.id };
    await renderApp({
      path: `/copy-budget?planId=${PLAN_ID}&direction=from`,
      records: buildBaseCase({
        season: [
          factories.buildSeason(),
          factories.buildSeason({ id: seasonId, label: '2025/26', startDate: '2025-09-01' }),
        ],
        cropPlan: [buildCropPlan(), buildCropPlan({ id: BULT_PLAN_ID, seasonId, fieldName: 'Bult' })],
        budget: [PLAN_ID, BULT_PLAN_ID].map((id) => buildBudget({ id, mode: 'itemised' })),
        costLine: [buildCostLine(), buildCostLine({ ...oldLine, entry: 'qtyPrice' })],
        farmInputPrice: [oldPrice, buildFarmInputPrice({ price: 22 })],
      }),
    });

    await pressButton(/Bult/);
    await pressButton('Replace and copy');

    expect(screen.getByTestId('dashboard-cost')).toHaveTextContent('R220 000.00');
  });
});

describe('changing all plans of a crop', () => {
  const path = '/change-crop-plans';

  it('previews and saves a new price, and keeps each plan’s yield', async () => {
    await renderApp({ records, path });

    await fillInput('Plan price, White maize', '4 100');
    await pressButton('Preview');
    expect(screen.getByText('Change 3 plans?')).toBeOnTheScreen();
    expectComparison('Season profitR1 400 000.00R1 530 000.00');
    await pressButton('Save changes');

    expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R1 530 000.00');
  });

  it('keeps the differences between yields unless that is unticked', async () => {
    await renderApp({ records, path });

    await fillInput('Expected yield, White maize', '3');
    await pressButton('Preview');
    expectComparison('R1 400 000.00−R1 200 000.00');
    await pressButton('Keep editing');
    await pressByRole('checkbox', /Keep the differences/);
    await pressButton('Preview');

    expectComparison('R1 400 000.00−R1 400 000.00');
  });

  it('names the field that an average would take above the yield limit', async () => {
    await renderApp({ records, path });

    await fillInput('Expected yield, White maize', '30');

    expect(screen.getByText('Vlei would get 35.00 t/ha. The most is 30.00 t/ha.')).toBeOnTheScreen();
  });
});
