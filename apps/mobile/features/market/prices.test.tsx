import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { Quote } from '@/api/records';
import { buildBaseCase, buildCropPlan, buildQuote } from '@/test/factories';
import { createFakeApi } from '@/test/fakes/fake-api';
import { advanceTime, renderApp } from '@/test/render-app';
import { pressButton } from '@/test/user-actions';

const path = '/market';

function renderQuotes(quotes: Quote[]) {
  const api = createFakeApi();
  api.market.quotes = quotes;
  return renderApp({ api, path, records: buildBaseCase() });
}

it('shows a skeleton until the first quotes arrive', async () => {
  const api = createFakeApi();
  const { releaseResponse } = api.stallResponse('GET /market/quotes');
  await renderApp({ api, path });
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

  releaseResponse();
  await advanceTime();

  expect(screen.getByText('R4 150.00/t')).toBeOnTheScreen();
});

it('lists planned crops first, with month, source timestamp and price', async () => {
  await renderApp({ path, records: buildBaseCase({ cropPlan: [buildCropPlan({ crop: 'soybeans' })] }) });

  expect(screen.getAllByTestId('commodity-card')[0]).toHaveTextContent(
    /^SoybeansPlannedMay 2027\d Jan, \d\d:\d\d.*R7 600\.00\/tHarvest month$/,
  );
});

it('reveals the later contract months on request', async () => {
  const months = ['2027-12', '2027-03', '2027-05', '2027-07'];
  await renderQuotes(months.map((contractMonth) => buildQuote({ contractMonth })));
  expect(screen.queryByText('Dec 2027')).toBeNull();

  await pressButton('Show 1 more month');

  expect(screen.getByText('Dec 2027')).toBeOnTheScreen();
});

it('labels a quote as delayed after 30 minutes, without a refresh', async () => {
  const { api } = await renderQuotes([buildQuote({ sourceTimestamp: '2027-01-09T08:15:15.000Z' })]);
  const requestCount = api.getRequests('GET /market/quotes').length;
  expect(screen.queryByText(/Delayed$/)).toBeNull();

  await advanceTime(25_000);

  expect(screen.getByText(/Delayed$/)).toBeOnTheScreen();
  expect(api.getRequests('GET /market/quotes')).toHaveLength(requestCount);
});

it('marks sample prices as samples', async () => {
  await renderQuotes([buildQuote({ isSample: true })]);

  expect(screen.getByText(/^These are sample prices, not market prices/)).toBeOnTheScreen();
  expect(screen.getByText(/^Sample prices · updated/)).toBeOnTheScreen();
});

it('loads new prices on pull-to-refresh', async () => {
  const { api } = await renderQuotes([buildQuote()]);
  api.market.quotes = [buildQuote({ price: 4400 })];

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();

  expect(screen.getByText('R4 400.00/t')).toBeOnTheScreen();
});

it('says that an online server has no quotes', async () => {
  await renderQuotes([]);

  expect(screen.getByText('No prices published yet')).toBeOnTheScreen();
});

describe.each(['timeout', 503] as const)('after a %s', (failure) => {
  it('keeps the cached quotes and says when they were updated', async () => {
    const { api } = await renderApp({ path });
    api.market.failure = failure;

    await pressButton('Refresh prices');

    expect(screen.getByText(/^Offline – last updated \d Jan, \d\d:\d\d$/)).toBeOnTheScreen();
    expect(screen.getByText('R4 150.00/t')).toBeOnTheScreen();
  });

  it('asks for a connection while nothing is cached, and loads quotes on reconnect', async () => {
    const api = createFakeApi();
    api.market.failure = failure;
    const { triggerSync } = await renderApp({ api, path });
    expect(screen.getByText('No market data yet – connect to load quotes')).toBeOnTheScreen();

    api.market.failure = null;
    await triggerSync();
    await advanceTime();

    expect(screen.getByText('R4 150.00/t')).toBeOnTheScreen();
  });
});

it('keeps the offline message while a retry is pending', async () => {
  const { api } = await renderApp({ path });
  api.market.failure = 503;
  await pressButton('Refresh prices');
  api.stallResponse('GET /market/quotes');

  await pressButton('Refresh prices');

  expect(screen.getByText(/^Offline – last updated/)).toBeOnTheScreen();
});
