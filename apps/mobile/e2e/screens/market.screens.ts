import type { Page } from '@playwright/test';
import type { Quote } from '@/api/records';
import { buildCostLine, buildCustomSiloBasis, buildId, PLAN_ID } from '@/test/factories';
import { buildExtremeRecords, buildSampleRecords, SUNFLOWER_PLAN_ID } from '@/test/sample-records';
import { fillInput, getText, openDropdown, pressButton, selectOption } from '../support/actions';
import { captureScreens } from '../support/capture-screens';
import { QUOTES_URL, serveQuotes } from '../support/market';

const records = buildSampleRecords();
const recordsWithDeductions = {
  ...records,
  costLine: [...records.costLine, buildCostLine({ id: buildId(501), category: 'other', label: 'Transport' })],
  customSiloBasis: [buildCustomSiloBasis({ basis: 1250, handling: 65, transport: 120 })],
};
const pocketPricePath = '/pocket-price?commodity=maize-white&contractMonth=2027-07';

function buildRecentQuote(commodity: Quote['commodity'], contractMonth: string, price: number, ageMinutes = 2): Quote {
  return { commodity, contractMonth, price, sourceTimestamp: new Date(Date.now() - ageMinutes * 60_000).toISOString() };
}

const setUp = (page: Page) =>
  serveQuotes(page, [
    buildRecentQuote('maize-white', '2027-03', 3915),
    buildRecentQuote('maize-white', '2027-07', 3840),
    buildRecentQuote('soybeans', '2027-03', 7710),
    buildRecentQuote('soybeans', '2027-05', 7545, 50),
    buildRecentQuote('sunflower', '2027-05', 10420, 50),
    buildRecentQuote('wheat', '2027-12', 6100),
  ]);
const abortQuotes = (page: Page) => page.route(QUOTES_URL, (route) => route.abort());

captureScreens([
  { name: 'market-prices', path: '/market', records, setUp },
  { name: 'market-prices-sample', path: '/market', records },
  { name: 'market-prices-loading', path: '/market', records, setUp: (page) => page.route(QUOTES_URL, () => {}) },
  { name: 'market-prices-unpublished', path: '/market', records, setUp: (page) => serveQuotes(page, []) },
  { name: 'market-prices-offline-empty', path: '/market', records, setUp: abortQuotes },
  {
    name: 'market-prices-offline',
    path: '/market',
    records,
    setUp,
    async prepare(page, t) {
      await getText(page, t('terms.crops.wheat')).waitFor();
      await abortQuotes(page);
      await pressButton(page, t('market.quotes.refresh'));
    },
  },
  { name: 'pocket-price', path: pocketPricePath, records, setUp },
  { name: 'pocket-price-own-deductions', path: pocketPricePath, records: recordsWithDeductions, setUp },
  { name: 'pocket-price-no-feed', path: '/pocket-price', records: {}, setUp: abortQuotes },
  {
    name: 'pocket-price-no-basis',
    path: pocketPricePath,
    records,
    setUp,
    prepare: (page, t) => selectOption(page, t('market.pocket.silo'), 'Reitz'),
  },
  {
    name: 'silo-search',
    path: pocketPricePath,
    records,
    setUp,
    async prepare(page, t) {
      await openDropdown(page, t('market.pocket.silo'));
      await pressButton(page, t('common.silo.search'));
      await page.getByRole('searchbox').fill('beth');
    },
  },
  {
    name: 'pocket-price-deductions-editor',
    path: pocketPricePath,
    records: recordsWithDeductions,
    setUp,
    prepare: (page, t) => pressButton(page, t('market.deductions.edit')),
  },
  {
    name: 'pocket-price-confirmation',
    path: pocketPricePath,
    records: buildExtremeRecords(),
    setUp,
    prepare: (page, t) => pressButton(page, t('market.replace.action')),
  },
  { name: 'plan-market', path: `/plan/${PLAN_ID}?tab=market`, records },
  { name: 'plan-market-no-silo', path: `/plan/${SUNFLOWER_PLAN_ID}?tab=market`, records, setUp },
  {
    name: 'price-calculator',
    path: `/contract-editor?planId=${PLAN_ID}`,
    records,
    setUp,
    async prepare(page, t) {
      await pressButton(page, t('market.calculator.open'));
      await page.getByRole('radio', { name: t('market.pocket.typed') }).click();
      await fillInput(page, t('market.pocket.safexPrice'), '4100');
    },
  },
]);
