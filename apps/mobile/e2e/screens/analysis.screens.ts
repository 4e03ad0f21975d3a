import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildBaseCase, buildContract, buildCropPlan, buildId, buildOverheadCost, PLAN_ID } from '@/test/factories';
import { buildManyPlans } from '@/test/many-plans';
import { buildExtremeRecords, buildSampleRecords, PREVIOUS_SEASON_ID, SUNFLOWER_PLAN_ID } from '@/test/sample-records';
import { getText, openDropdown, pressButton, pressTab } from '../support/actions';
import { captureScreens } from '../support/capture-screens';

const records = buildSampleRecords();
const extremeRecords = { ...buildExtremeRecords(), overheadCost: [buildOverheadCost()] };
const emptySeason = {
  ...records,
  contract: [],
  cropPlan: records.cropPlan.filter(({ seasonId }) => seasonId === PREVIOUS_SEASON_ID),
};
const manyPlans = buildManyPlans(200, ['maize-white', 'soybeans', 'sunflower']);
const partlyBudgetedPlans = { ...manyPlans, budget: manyPlans.budget?.slice(40) };
const shortfall = buildBaseCase({ contract: [buildContract({ tonnes: 500 })] });
const overMarketedLoss = buildBaseCase({
  cropPlan: [buildCropPlan({ yieldPessimistic: 2.5, yieldExpected: 4 })],
  contract: [buildContract({ tonnes: 450 }), buildContract({ id: buildId(1), reference: 'WM-2702', cropPlanId: null })],
  overheadCost: [buildOverheadCost()],
});

const SCENARIOS_PATH = `/plan/${PLAN_ID}?tab=scenarios`;
const SUMMARY_PATH = '/plans?view=summary';

async function halveYield(page: Page, t: TFunction): Promise<void> {
  const label = t('whatIf.decrease', { name: t('whatIf.factors.yieldPercent') });
  for (let pressCount = 0; pressCount < 10; pressCount++) await pressButton(page, label);
}

captureScreens([
  { name: 'dashboard', path: '/', records },
  {
    name: 'dashboard-end',
    path: '/',
    records: extremeRecords,
    prepare: (page, t) => getText(page, t('common.disclaimer')).scrollIntoViewIfNeeded(),
  },
  { name: 'dashboard-empty', path: '/', records: {} },
  { name: 'dashboard-empty-season', path: '/', records: emptySeason },
  { name: 'dashboard-loss', path: '/', records: overMarketedLoss },
  { name: 'dashboard-many-plans', path: '/', records: partlyBudgetedPlans },
  { name: 'dashboard-extreme', path: '/', records: extremeRecords },

  { name: 'scenarios', path: SCENARIOS_PATH, records },
  {
    name: 'scenarios-shortfall',
    path: SCENARIOS_PATH,
    records: shortfall,
    prepare: (page) => page.getByRole('radio').first().click(),
  },
  {
    name: 'scenarios-buy-out-price',
    path: SCENARIOS_PATH,
    records: shortfall,
    prepare: (page, t) => pressButton(page, new RegExp(t('scenarios.buyOut.assumption'))),
  },
  { name: 'scenarios-incomplete', path: `/plan/${SUNFLOWER_PLAN_ID}?tab=scenarios`, records },
  {
    name: 'scenarios-extreme',
    path: SCENARIOS_PATH,
    records: extremeRecords,
    prepare: (page) => pressTab(page, '15%'),
  },

  { name: 'summary', path: SUMMARY_PATH, records },
  {
    name: 'summary-filter',
    path: SUMMARY_PATH,
    records,
    openMenu: (page, t) => openDropdown(page, t('summary.filters.seasonIds')),
  },
  {
    name: 'summary-none-ticked',
    path: SUMMARY_PATH,
    records,
    prepare: (page, t) => pressButton(page, t('summary.selectNone')),
  },
  { name: 'summary-no-results', path: SUMMARY_PATH, records: emptySeason },
  { name: 'summary-empty', path: SUMMARY_PATH, records: {} },
  { name: 'summary-many-plans', path: SUMMARY_PATH, records: partlyBudgetedPlans },
  { name: 'summary-extreme', path: SUMMARY_PATH, records: extremeRecords },

  { name: 'what-if', path: '/what-if', records },
  { name: 'what-if-drought', path: '/what-if', records, prepare: halveYield },
  { name: 'what-if-empty', path: '/what-if', records: {} },
  { name: 'what-if-extreme', path: '/what-if', records: extremeRecords, prepare: halveYield },
]);
