import { screen } from '@testing-library/react-native';
import * as factories from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton, pressByRole, selectOption } from '@/test/user-actions';

const DIESEL_LINE = factories.buildCostLine({
  label: 'Diesel',
  entry: 'qtyPrice',
  qtyPerHa: 75,
  unit: 'l',
  unitPrice: 20,
});

function renderInputPrices(overrides?: factories.RecordLists) {
  const records = factories.buildBaseCase({
    budget: [factories.buildBudget({ mode: 'itemised' })],
    costLine: [{ ...DIESEL_LINE, inputPriceId: factories.INPUT_PRICE_ID }],
    farmInputPrice: [factories.buildFarmInputPrice()],
    ...overrides,
  });
  return renderApp({ records, path: '/input-prices' });
}

it.each([
  [{ unit: 'l', packSize: 1, price: 22 }, 'R22.00/l · 1 planR165 000.007 500 l'],
  [{ unit: 'l', packSize: 20, price: 400 }, 'R400.00/20 l · 1 planR150 000.00375 × 20 l'],
  [{ unit: 'bag', packSize: 1, price: 10 }, 'R10.00/bag · 1 planR75 000.007 500 bags'],
  [{ unit: 'kg', packSize: 1000, price: 11000 }, 'R11 000.00/t · 1 planR82 500.007.5 t'],
])('shows the quantity and rand to order of %j', async (pricing, expectedText) => {
  await renderInputPrices({ farmInputPrice: [factories.buildFarmInputPrice(pricing)] });

  expect(screen.getByTestId('input-price-row')).toHaveTextContent(expectedText, { exact: false });
});

it('previews the profit at a new price, and updates the plans on save', async () => {
  await renderInputPrices();
  await pressButton(/Diesel/);

  await fillInput('Price', '24,50');
  expect(screen.getByText('Profit falls by R18 750.00')).toBeOnTheScreen();
  expect(screen.getByTestId('comparison-table')).toHaveTextContent('R2 235 000.00R2 216 250.00', { exact: false });
  await pressButton('Save');
  await pressButton('Back');

  expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R2 216 250.00');
});

it('offers no other unit for an entry that cost lines use', async () => {
  await renderInputPrices();

  await pressButton(/Diesel/);

  expect(screen.getByText(/^The unit \(l\) is fixed/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unit: / })).toBeNull();
});

it('requires the saved unit again once another phone has linked a line', async () => {
  const { api, triggerSync } = await renderInputPrices({ costLine: [] });
  await pressButton(/Diesel/);
  await selectOption('Unit', 'tonne');
  await fillInput('Price', '25');
  api.seedRecords({ costLine: [{ ...DIESEL_LINE, inputPriceId: factories.INPUT_PRICE_ID }] });
  await triggerSync();

  await pressButton('Save');
  expect(screen.getByRole('alert', { name: /^The unit \(l\) is fixed/ })).toBeOnTheScreen();
  await selectOption('Unit', 'litre');
  await pressButton('Save');
  await triggerSync();

  expect(api.getRecords('farmInputPrice')).toMatchObject([{ unit: 'l', price: 25 }]);
});

it('adds an entry and links the lines with its name and unit', async () => {
  await renderInputPrices({ farmInputPrice: [], costLine: [DIESEL_LINE] });
  await pressButton('Add input price');

  await fillInput('Name', 'diesel');
  await selectOption('Category', 'Fuel');
  await selectOption('Unit', 'litre');
  await fillInput('Price', '23');
  await pressByRole('checkbox', /Use for 1 matching cost/);
  await pressButton('Save');

  expect(screen.getByTestId('input-order-total')).toHaveTextContent('R172 500.00');
});

it('refuses a name that the season’s list already has', async () => {
  await renderInputPrices();
  await pressButton('Add input price');

  await fillInput('Name', ' DIESEL');

  expect(screen.getByText('This season’s list already has this name')).toBeOnTheScreen();
});

describe('deleting an entry', () => {
  beforeEach(async () => {
    await renderInputPrices();
    await pressButton(/Diesel/);
    await pressButton('Delete input price');
    await pressButton('Delete');
  });

  it('leaves its last price on the lines', async () => {
    await pressButton('Back');

    expect(screen.getByTestId('dashboard-cost')).toHaveTextContent('R165 000.00');
  });

  it('restores the entry and its links with Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByTestId('input-order-total')).toHaveTextContent('R165 000.00');
  });
});
