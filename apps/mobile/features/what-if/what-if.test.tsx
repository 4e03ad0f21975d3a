import { fireEvent, screen } from '@testing-library/react-native';
import { buildBaseCase, buildContract } from '@/test/factories';
import { advanceTime, renderApp } from '@/test/render-app';
import { buildSampleRecords } from '@/test/sample-records';
import { pressButton } from '@/test/user-actions';

async function moveSlider(label: string, percentOfPlan: number): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'valueChange', percentOfPlan);
  await advanceTime();
}

it('opens on the profit of the Dashboard', async () => {
  await renderApp({ records: buildSampleRecords() });
  expect(screen.getByTestId('dashboard-profit')).toHaveTextContent('R4 637 500.00');

  await pressButton(/^What if/);

  expect(screen.getByTestId('what-if-profit')).toHaveTextContent('R4 637 500.00');
  expect(screen.getByText('The same as your plan')).toBeOnTheScreen();
});

it('updates profit and shortfall as a slider moves, and saves nothing', async () => {
  const records = buildBaseCase({ contract: [buildContract({ tonnes: 400 })] });
  const { api, triggerSync } = await renderApp({ records, path: '/what-if' });

  await moveSlider('Yield', 50);
  await triggerSync();

  expect(screen.getByTestId('what-if-profit')).toHaveTextContent('−R540 000.00');
  expect(screen.getByText('R1 220 000.00 less than your plan')).toBeOnTheScreen();
  expect(screen.getByText('100.0 t short on contracts Profit after buy-out: −R666 000.00')).toBeOnTheScreen();
  expect(screen.getByTestId('what-if-maize-white')).toHaveTextContent(/−R540 000.00.*Plan: R680 000.00/);
  expect(api.getRequests('POST /sync/push')).toEqual([]);
});

it('steps input costs by 5%', async () => {
  await renderApp({ records: buildBaseCase(), path: '/what-if' });

  await pressButton('Raise: Input costs');

  expect(screen.getByText('+5%')).toBeOnTheScreen();
  expect(screen.getByTestId('what-if-profit')).toHaveTextContent('R510 000.00');
});

it('resets to the plan', async () => {
  await renderApp({ records: buildBaseCase(), path: '/what-if' });
  await moveSlider('Price of unsold grain', 160);
  expect(screen.getByTestId('what-if-profit')).toHaveTextContent('R2 040 000.00');

  await pressButton('Back to the plan');

  expect(screen.getByTestId('what-if-profit')).toHaveTextContent('R600 000.00');
});

it('leads to the plans while none is complete', async () => {
  const { getPathname } = await renderApp({ records: buildBaseCase({ budget: [] }), path: '/what-if' });

  await pressButton('Go to your plans');

  expect(getPathname()).toBe('/plans');
});
