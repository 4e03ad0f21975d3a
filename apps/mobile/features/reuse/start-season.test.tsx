import { screen } from '@testing-library/react-native';
import * as factories from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton, pressByRole } from '@/test/user-actions';

const { buildBaseCase, buildBudget, buildCropPlan, buildId, buildSeason } = factories;

const NEXT_SEASON = buildSeason({
  id: buildId(1),
  label: 'Next summer',
  startDate: '2027-09-01',
  endDate: '2028-08-31',
});

function renderStartSeason(overrides?: factories.RecordLists) {
  return renderApp({ records: buildBaseCase(overrides), path: '/start-season' });
}

async function confirmSeason(): Promise<void> {
  await pressButton('Preview');
  await pressButton('Start season');
}

it('activates a new season with raised costs and overheads, and without contracts', async () => {
  await renderStartSeason({ contract: [factories.buildContract()], overheadCost: [factories.buildOverheadCost()] });

  await pressButton('Next');
  await fillInput('Raise all costs by', '10');
  await fillInput('Plan price, White maize', '4500');
  await pressButton('Preview');
  expect(screen.getByTestId('comparison-table')).toHaveTextContent('Season profitR640 000.00R720 000.00', {
    exact: false,
  });
  await pressButton('Start season');

  expect(screen.getByRole('button', { name: 'Season: 2027/28' })).toBeOnTheScreen();
  expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R720 000.00');
  expect(screen.getByTestId('dashboard-profit-after-overheads')).toHaveTextContent('R555 000.00', { exact: false });
});

it('copies only the ticked plans into an existing empty season', async () => {
  const cropPlan = [buildCropPlan(), buildCropPlan({ id: buildId(2), fieldName: 'Bult' })];
  const { api, triggerSync } = await renderStartSeason({ season: [buildSeason(), NEXT_SEASON], cropPlan });

  await pressByRole('checkbox', /Bult/);
  await pressButton('Next');
  await confirmSeason();
  await triggerSync();

  expect(api.getRecords('season')).toHaveLength(2);
  expect(api.getRecords('cropPlan').filter(({ seasonId }) => seasonId === NEXT_SEASON.id)).toMatchObject([
    { fieldName: 'Damland' },
  ]);
});

it('requires a yield for a new crop and says that it gets no budget', async () => {
  await renderStartSeason();
  await pressButton('Crop on Damland: White maize');
  await pressByRole('radio', /Wheat/);
  expect(screen.getByText('Was White maize · No budget to copy')).toBeOnTheScreen();

  await pressButton('Next');
  await pressButton('Preview');
  expect(screen.getByText('A new crop needs a yield')).toBeOnTheScreen();
  await fillInput('Expected yield, Wheat', '3');
  await pressButton('Preview');

  expect(screen.getByTestId('plans-without-budget')).toHaveTextContent('1 plan gets no budgetDamland');
});

it('keeps a typed price with its crop after going back and unticking another crop', async () => {
  await renderStartSeason({
    cropPlan: [buildCropPlan(), buildCropPlan({ id: buildId(2), fieldName: 'Pan', crop: 'soybeans' })],
  });
  await pressButton('Next');
  await fillInput('Plan price, White maize', '4500');
  await fillInput('Plan price, Soybeans', '7300');

  await pressButton('Back');
  await pressByRole('checkbox', /Damland/);
  await pressButton('Next');

  expect(screen.getByLabelText('Plan price, Soybeans')).toHaveDisplayValue('7 300');
});

it('refuses an increase that takes a cost above its limit', async () => {
  await renderStartSeason({ budget: [buildBudget({ combinedPerHa: 900000 })] });
  await pressButton('Next');

  await fillInput('Raise all costs by', '20');
  await pressButton('Preview');

  expect(screen.getByText(/^One cost would become R1.080.000\.00, and the most is R1.000.000\.00/)).toBeOnTheScreen();
});

it('creates no duplicates when saved again after a failed write', async () => {
  const { api, keyValueStorage, triggerSync } = await renderStartSeason({
    costLine: [factories.buildCostLine()],
    overheadCost: [factories.buildOverheadCost()],
  });
  await pressButton('Next');
  keyValueStorage.failOperation('write');
  await confirmSeason();

  keyValueStorage.clearFaults();
  await fillInput('Raise all costs by', '10');
  await confirmSeason();
  await triggerSync();

  expect(api.getRecords('cropPlan')).toHaveLength(2);
  expect(api.getRecords('costLine')).toMatchObject([{ perHa: 500 }, { perHa: 550 }]);
  expect(api.getRecords('overheadCost')).toMatchObject([{ amount: 150000 }, { amount: 165000 }]);
});

it('saves nothing into a season that another phone has planned meanwhile', async () => {
  const { api, triggerSync } = await renderStartSeason({ season: [buildSeason(), NEXT_SEASON] });
  await pressButton('Next');
  api.seedRecords({ cropPlan: [buildCropPlan({ id: buildId(2), seasonId: NEXT_SEASON.id })] });
  await triggerSync();

  await confirmSeason();
  await triggerSync();

  expect(screen.getByText(/^Next summer was changed on another phone/)).toBeOnTheScreen();
  expect(api.getRecords('cropPlan')).toHaveLength(2);
});

it('copies a budget as another phone has changed it since the first step', async () => {
  const { api, triggerSync } = await renderStartSeason();
  await pressButton('Next');
  api.seedRecords({ budget: [buildBudget({ combinedPerHa: 20000, updatedAt: new Date().toISOString() })] });
  await triggerSync();

  await confirmSeason();

  expect(screen.getByRole('button', { name: 'Season: 2027/28' })).toBeOnTheScreen();
  expect(screen.getByTestId('dashboard-cost')).toHaveTextContent('R2 000 000.00');
});

it('does not copy an overhead that another phone adds to the new season during the preview', async () => {
  const overhead = factories.buildOverheadCost();
  const { api, triggerSync } = await renderStartSeason({
    season: [buildSeason(), NEXT_SEASON],
    overheadCost: [overhead],
  });
  await pressButton('Next');
  await pressButton('Preview');
  api.seedRecords({ overheadCost: [{ ...overhead, id: buildId(2), seasonId: NEXT_SEASON.id, amount: 200000 }] });
  await triggerSync();

  await pressButton('Start season');

  expect(screen.getByTestId('dashboard-profit-after-overheads')).toHaveTextContent('R400 000.00', { exact: false });
});
