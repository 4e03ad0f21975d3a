import { screen } from '@testing-library/react-native';
import {
  buildBaseCase,
  buildBudget,
  buildCostLine,
  buildCropPlan,
  buildCustomSiloBasis,
  buildQuote,
  PLAN_ID,
  type RecordLists,
} from '@/test/factories';
import { createFakeApi } from '@/test/fakes/fake-api';
import type { FakeMarket } from '@/test/fakes/fake-market';
import { advanceTime, renderApp } from '@/test/render-app';
import { fillInput, openDropdown, pressButton, pressByRole, selectOption } from '@/test/user-actions';

const POCKET_PRICE_PATH = '/pocket-price?commodity=maize-white&contractMonth=2027-07';
const MARKET_TAB_PATH = `/plan/${PLAN_ID}?tab=market`;
const plan = buildCropPlan({ siloId: 'bothaville' });

function renderScreen(path: string, records: RecordLists = {}, market: Partial<FakeMarket> = {}) {
  const api = createFakeApi();
  Object.assign(api.market, market);
  return renderApp({ api, path, records: buildBaseCase({ cropPlan: [plan], ...records }) });
}

describe('pocket price', () => {
  it('subtracts the basis from a tapped quote and compares the result with break-even', async () => {
    await renderScreen('/market');

    await pressButton(/R4 150\.00\/t/);

    expect(screen.getByTestId('basis-row')).toHaveTextContent('Silo basisFrom 1 May 2025−R300.00');
    expect(screen.getByTestId('pocket-price-row')).toHaveTextContent(
      'Pocket priceBreak-even is R3 000.00/tR3 850.00/t',
    );
    expect(screen.getByText('R850.00/t above break-even')).toBeOnTheScreen();
  });

  it('acceptance check 9: a silo without a basis shows the unavailable message', async () => {
    await renderScreen(POCKET_PRICE_PATH);

    await selectOption('Silo', 'Reitz');

    expect(screen.getByText('Pocket price not available for this silo')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use as plan price' })).toBeDisabled();
  });

  it('saves custom deductions and shows each on its own line', async () => {
    const { api } = await renderScreen(POCKET_PRICE_PATH, { cropPlan: [buildCropPlan({ siloId: 'reitz' })] });

    await pressButton('Enter your own basis');
    await fillInput('Your basis', '250');
    await fillInput('Your handling', '65,50');
    await fillInput('Your transport', '120');
    await pressButton('Save');

    expect(screen.getByTestId('basis-row')).toHaveTextContent('Your basis−R250.00');
    expect(screen.getByTestId('handling-row')).toHaveTextContent('Your handling−R65.50');
    expect(screen.getByTestId('transport-row')).toHaveTextContent('Your transport−R120.00');
    expect(screen.getByText('R3 714.50/t')).toBeOnTheScreen();
    expect(api.getRecords('customSiloBasis')).toMatchObject([
      { siloId: 'reitz', commodity: 'maize-white', basis: 250 },
    ]);
  });

  it('adds a negative basis as a premium', async () => {
    await renderScreen(POCKET_PRICE_PATH, { customSiloBasis: [buildCustomSiloBasis({ basis: -50 })] });

    expect(screen.getByText('+R50.00')).toBeOnTheScreen();
    expect(screen.getByText('R4 200.00/t')).toBeOnTheScreen();
  });

  it('refuses a negative pocket price as the plan price', async () => {
    await renderScreen(POCKET_PRICE_PATH, { customSiloBasis: [buildCustomSiloBasis({ basis: 5000 })] });

    expect(screen.getByText(/^A price must be between R0\.00\/t and R50 000\.00\/t/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use as plan price' })).toBeDisabled();
  });

  it('points out transport that the budget already counts', async () => {
    await renderScreen(POCKET_PRICE_PATH, {
      budget: [buildBudget({ mode: 'itemised' })],
      costLine: [buildCostLine({ category: 'other', label: 'Vervoer na silo' })],
      customSiloBasis: [buildCustomSiloBasis({ transport: 120 })],
    });

    expect(screen.getByText(/budget already counts “Vervoer na silo”/)).toBeOnTheScreen();
  });
});

describe('use as plan price', () => {
  it('acceptance check 8: a new quote changes the plan price only after the confirmation', async () => {
    const { api } = await renderScreen(MARKET_TAB_PATH);
    api.market.quotes = [buildQuote({ price: 4500 })];
    await pressButton('Refresh prices');
    await pressButton('Use as plan price');
    expect(screen.getByTestId('comparison-table')).toHaveTextContent(
      'NowNewPlan priceR4 000.00/tR4 200.00/tProfitR600 000.00R720 000.00',
    );
    expect(api.getRecords('cropPlan')).toMatchObject([{ planPrice: 4000, planPriceSource: 'manual' }]);

    await pressButton('Use as plan price');

    expect(api.getRecords('cropPlan')).toMatchObject([{ planPrice: 4200, planPriceSource: 'market' }]);
    expect(screen.getByText('From SAFEX Jul 2027 · 9 Jan 2027')).toBeOnTheScreen();
  });

  it('is replaced by "Add a crop plan" when the crop has none', async () => {
    await renderScreen('/pocket-price?commodity=soybeans&contractMonth=2027-05');

    await pressButton('Add a crop plan');

    expect(screen.getByRole('button', { name: 'Crop: Soybeans' })).toBeOnTheScreen();
  });

  it('keeps the plan price when the farmer declines', async () => {
    const { api } = await renderScreen(POCKET_PRICE_PATH);

    await pressButton('Use as plan price');
    await pressButton('Keep current price');

    expect(api.getRecords('cropPlan')).toMatchObject([{ planPrice: 4000 }]);
  });

  it('saves the displayed price on the latest plan when both change behind the confirmation', async () => {
    const { api, triggerSync } = await renderScreen(POCKET_PRICE_PATH);
    await pressButton('Use as plan price');
    api.market.quotes = [buildQuote({ price: 4500 })];
    api.seedRecords({ cropPlan: [{ ...plan, hectares: 120, updatedAt: '2027-01-09T08:00:00.000Z' }] });
    await triggerSync();
    await advanceTime();
    expect(screen.getByText('R4 200.00/t', { includeHiddenElements: true })).toBeOnTheScreen();

    await pressButton('Use as plan price');

    expect(api.getRecords('cropPlan')).toMatchObject([{ planPrice: 3850, hectares: 120 }]);
  });
});

describe("the plan's Market tab", () => {
  const quotes = ['2027-03', '2027-12', '2027-09'].map((contractMonth) => buildQuote({ contractMonth }));

  it('opens on the first quoted month at or after the harvest', async () => {
    await renderScreen(MARKET_TAB_PATH, {}, { quotes });

    expect(screen.getByRole('radio', { name: 'Sep 2027' })).toBeChecked();
  });

  it('warns about a month before the harvest', async () => {
    await renderScreen(MARKET_TAB_PATH, {}, { quotes });

    await pressByRole('radio', 'Mar 2027');

    expect(screen.getByText(/^Mar 2027 is before this plan’s harvest in Jul 2027/)).toBeOnTheScreen();
  });
});

describe('the price calculator', () => {
  it('fills the price field from the harvest quote', async () => {
    await renderScreen(`/contract-editor?planId=${PLAN_ID}`);

    await pressButton('Work it out from SAFEX');
    await pressButton('Use this price');

    expect(screen.getByLabelText('Locked price')).toHaveDisplayValue('3 850');
  });

  it('uses the harvest quote of a season that the form has not saved yet', async () => {
    const quotes = [buildQuote(), buildQuote({ contractMonth: '2028-07', price: 4500 })];
    await renderScreen(`/plan-editor?planId=${PLAN_ID}`, {}, { quotes });
    await selectOption('Season', '2027/28 (new)');

    await pressButton('Work it out from SAFEX');
    await pressButton('Use this price');

    expect(screen.getByText('R2 520 000.00 revenue')).toBeOnTheScreen();
  });

  it('is not offered for another crop until that crop has a name', async () => {
    await renderScreen('/contract-editor');
    await selectOption('Crop', 'Other');
    expect(screen.queryByText('Work it out from SAFEX')).not.toBeOnTheScreen();

    await fillInput('Crop name', 'Dry beans');

    expect(screen.getByText('Work it out from SAFEX')).toBeOnTheScreen();
  });

  it('works from a typed price with no quotes, silos or published basis', async () => {
    await renderScreen('/contract-editor', {}, { failure: 503 });

    await pressButton('Work it out from SAFEX');
    await fillInput('SAFEX price', '4 100,50');
    await openDropdown('Silo');
    await fillInput('Search or type a name', 'Oom Piet se meul');
    await pressButton('Use “Oom Piet se meul”');
    await pressButton('Enter your own basis');
    await fillInput('Your basis', '200');
    await pressButton('Save');
    await pressButton('Use this price');

    expect(screen.getByLabelText('Locked price')).toHaveDisplayValue('3 900.5');
    expect(screen.getByRole('button', { name: 'Delivery silo: Oom Piet se meul' })).toBeOnTheScreen();
  });
});

it('saves no price when another phone changes the crop during the confirmation', async () => {
  const { api, triggerSync } = await renderScreen(MARKET_TAB_PATH);
  await pressButton('Use as plan price');
  api.seedRecords({
    cropPlan: [{ ...plan, crop: 'soybeans', planPrice: 7300, updatedAt: '2027-01-09T08:00:00.000Z' }],
  });
  await triggerSync();

  await pressButton('Use as plan price');

  expect(screen.getByText('Not saved: another phone deleted this plan or changed its crop.')).toBeOnTheScreen();
  expect(api.getRecords('cropPlan')).toMatchObject([{ planPrice: 7300 }]);
});
