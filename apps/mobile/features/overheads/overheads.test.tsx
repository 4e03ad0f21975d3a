import { screen } from '@testing-library/react-native';
import { buildBaseCase, buildContract, buildOverheadCost, type RecordLists } from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton } from '@/test/user-actions';

const renderOverheads = (overrides?: RecordLists) =>
  renderApp({ records: buildBaseCase(overrides), path: '/overheads' });

it('adds an overhead from a suggested label and takes the total off the profit', async () => {
  await renderOverheads({ overheadCost: [buildOverheadCost({ amount: 150000 })] });
  await pressButton('Add overhead');

  await pressButton('Salaries');
  await fillInput('Amount for the season', '240 000,50');
  await pressButton('Save');

  expect(screen.getAllByTestId('overhead-row')[1]).toHaveTextContent('SalariesR240 000.50');
  expect(screen.getByTestId('profit-before-overheads')).toHaveTextContent('R600 000.00');
  expect(screen.getByTestId('overhead-total')).toHaveTextContent('R390 000.50');
  expect(screen.getByTestId('overheads-net-profit')).toHaveTextContent('R209 999.50');
});

it('shows a loss when an edit takes the overheads above the profit', async () => {
  await renderOverheads({ overheadCost: [buildOverheadCost()] });
  await pressButton(/Rent/);

  await fillInput('Amount for the season', '700000');
  await pressButton('Save');

  expect(screen.getByTestId('overheads-net-profit')).toHaveTextContent('−R100 000.00');
});

it('shows no profit while no plan is complete', async () => {
  await renderOverheads({ budget: [], overheadCost: [buildOverheadCost()] });

  expect(screen.getByTestId('overheads-net-profit')).toHaveTextContent('—');
});

it('marks contracted tonnes that the harvest does not cover', async () => {
  await renderOverheads({ contract: [buildContract({ tonnes: 700 })], overheadCost: [buildOverheadCost()] });

  expect(screen.getByText(/100\.0 t/)).toBeOnTheScreen();
});

it('restores a deleted overhead with Undo', async () => {
  await renderOverheads({ overheadCost: [buildOverheadCost()] });
  await pressButton(/Rent/);
  await pressButton('Delete overhead');
  await pressButton('Delete');
  expect(screen.getByText('No overheads yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByTestId('overhead-row')).toHaveTextContent('RentR150 000.00');
});

it('offers to add a season when there is none', async () => {
  await renderOverheads({ season: [] });

  await pressButton('Add season');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Add overhead' })).toBeOnTheScreen();
});
