import { screen } from '@testing-library/react-native';
import { buildBaseCase } from '@/test/factories';
import { renderApp } from '@/test/render-app';
import { fillInput, pressButton, pressTab } from '@/test/user-actions';

const getDashboardProfit = () => screen.getByTestId('dashboard-profit', { includeHiddenElements: true });

/** Raises the cost from R18 000/ha to R20 000/ha, which lowers the profit from R600 000 to R400 000. */
async function raiseCost(): Promise<void> {
  await pressButton(/^White maize/);
  await fillInput('Cost per hectare', '20000');
  await pressButton('Save budget');
}

it('does not recalculate a covered screen', async () => {
  await renderApp({ records: buildBaseCase() });

  await raiseCost();

  expect(screen.getByTestId('plan-profit')).toHaveTextContent('R400 000.00');
  expect(getDashboardProfit()).toHaveTextContent('R600 000.00');
});

it('recalculates a screen when it is uncovered', async () => {
  await renderApp({ records: buildBaseCase() });
  await raiseCost();

  await pressButton('Back');

  expect(getDashboardProfit()).toHaveTextContent('R400 000.00');
});

it('recalculates a tab when it is selected again', async () => {
  await renderApp({ records: buildBaseCase() });
  await pressTab('Plans');
  await raiseCost();
  await pressButton('Back');

  await pressTab('Home');

  expect(getDashboardProfit()).toHaveTextContent('R400 000.00');
});
