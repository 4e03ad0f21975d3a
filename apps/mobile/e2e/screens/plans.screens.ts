import type { Page } from '@playwright/test';
import * as factories from '@/test/factories';
import { buildExtremeRecords, buildSampleRecords, SOYBEAN_PLAN_ID } from '@/test/sample-records';
import { fillInput, openDropdown, pressButton, pressTab, selectOption } from '../support/actions';
import { captureScreens, type ScreenState } from '../support/capture-screens';

const { buildBaseCase, buildCropPlan, buildId, COST_LINE_ID, INPUT_PRICE_ID, PLAN_ID } = factories;

const records = buildSampleRecords();
const extremeRecords = buildExtremeRecords();
const unbudgetedRecords = { ...records, budget: records.budget.slice(1), costLine: [] };
const planPath = `/plan/${PLAN_ID}`;
const newLinePath = `/cost-line-editor?planId=${PLAN_ID}`;
const linePath = `${newLinePath}&costLineId=${COST_LINE_ID}`;

type Prepare = NonNullable<ScreenState['prepare']>;

const pressByRole = (page: Page, role: 'radio' | 'checkbox', name: string) =>
  page.getByRole(role, { name, exact: true }).click();
const openMenu: Prepare = (page, t) => pressButton(page, t('common.moreActions'));
const showItemised: Prepare = (page, t) => pressTab(page, t('budget.modes.itemised'));

const selectAllFields: Prepare = async (page, t) => {
  await openDropdown(page, t('terms.recordTypes.field'));
  await pressButton(page, t('plans.editor.severalFields'));
  await pressByRole(page, 'checkbox', t('plans.editor.allFields'));
};

captureScreens([
  { name: 'plans-list', path: '/plans', records },
  { name: 'plans-list-extreme', path: '/plans', records: extremeRecords },
  { name: 'plans-list-empty', path: '/plans', records: {} },
  { name: 'plans-list-menu', path: '/plans', records, prepare: openMenu },
  {
    name: 'plans-list-no-results',
    path: '/plans',
    records,
    prepare: (page) => page.getByRole('searchbox').fill('canola'),
  },
  { name: 'plan-editor-first', path: '/plan-editor', records: {} },
  { name: 'plan-editor-edit', path: `/plan-editor?planId=${PLAN_ID}`, records },
  {
    name: 'plan-editor-duplicate-extreme',
    path: `/plan-editor?duplicateOfId=${PLAN_ID}`,
    records: extremeRecords,
    prepare: (page, t) => selectOption(page, t('terms.recordTypes.field'), extremeRecords.field[0]!.name),
  },
  {
    name: 'plan-editor-errors',
    path: '/plan-editor',
    records,
    async prepare(page, t) {
      await selectOption(page, t('common.crop.label'), t('terms.crops.other'));
      await fillInput(page, t('terms.scenarios.expected'), '6');
      await fillInput(page, t('terms.scenarios.pessimistic'), '7');
      await pressButton(page, t('plans.editor.save', { count: 1 }));
    },
  },
  {
    name: 'plan-editor-field-checklist',
    path: '/plan-editor',
    records: { ...records, cropPlan: records.cropPlan.slice(0, 1) },
    prepare: selectAllFields,
  },
  {
    name: 'plan-editor-several-fields',
    path: '/plan-editor',
    records: { ...records, cropPlan: records.cropPlan.slice(0, 1) },
    async prepare(page, t, account) {
      await selectAllFields(page, t, account);
      await pressButton(page, t('common.done'));
      await fillInput(page, t('terms.scenarios.expected'), '6');
    },
  },
  {
    name: 'plan-editor-unlink',
    path: `/plan-editor?planId=${PLAN_ID}`,
    records,
    async prepare(page, t) {
      await selectOption(page, t('common.crop.label'), t('terms.crops.soybeans'));
      await pressButton(page, t('plans.editor.save', { count: 1 }));
    },
  },
  { name: 'plan-budget-itemised', path: planPath, records },
  { name: 'plan-budget-combined', path: `/plan/${SOYBEAN_PLAN_ID}`, records },
  { name: 'plan-budget-extreme', path: planPath, records: extremeRecords },
  { name: 'plan-budget-none', path: planPath, records: unbudgetedRecords },
  { name: 'plan-budget-other-mode', path: `/plan/${SOYBEAN_PLAN_ID}`, records, prepare: showItemised },
  {
    name: 'plan-budget-usual-lines',
    path: planPath,
    records: unbudgetedRecords,
    async prepare(page, t, account) {
      await showItemised(page, t, account);
      await pressButton(page, t('budget.addUsualCosts'));
    },
  },
  {
    name: 'plan-budget-loss-copy-offer',
    path: planPath,
    records: buildBaseCase({
      cropPlan: [
        buildCropPlan({
          planPrice: 2680,
          planPriceSource: 'market',
          planPriceContractMonth: '2027-07',
          planPriceSetAt: '2027-01-08T09:00:00.000Z',
        }),
        buildCropPlan({ id: buildId(1), fieldName: 'Rooibult' }),
        buildCropPlan({ id: buildId(2), fieldName: 'Pan Oos' }),
      ],
    }),
  },
  {
    name: 'plan-no-price',
    path: planPath,
    records: buildBaseCase({ cropPlan: [buildCropPlan({ planPrice: null })], contract: [factories.buildContract()] }),
  },
  {
    name: 'plan-over-marketed',
    path: planPath,
    records: buildBaseCase({ contract: [factories.buildContract({ tonnes: 650 })] }),
  },
  { name: 'plan-menu', path: planPath, records, prepare: openMenu },
  {
    name: 'plan-delete',
    path: planPath,
    records,
    async prepare(page, t, account) {
      await openMenu(page, t, account);
      await pressButton(page, t('plans.detail.delete'));
    },
  },
  { name: 'plan-missing', path: `/plan/${buildId(1)}`, records },
  { name: 'cost-line-new', path: newLinePath, records: unbudgetedRecords },
  { name: 'cost-line-quantity', path: linePath, records },
  {
    name: 'cost-line-errors',
    path: linePath,
    records,
    async prepare(page, t) {
      await selectOption(page, t('budget.pricing.pricedPer'), t('budget.pricing.options.kilogramBag'));
      await fillInput(page, t('budget.line.fields.qtyPerHa'), '1,250');
      await pressButton(page, t('common.save'));
    },
  },
  {
    name: 'cost-line-listed-price',
    path: linePath,
    records: {
      ...records,
      farmInputPrice: [factories.buildFarmInputPrice()],
      costLine: [
        factories.buildCostLine({ category: 'fuel', entry: 'qtyPrice', qtyPerHa: 75, inputPriceId: INPUT_PRICE_ID }),
      ],
    },
  },
  {
    name: 'cost-line-interest',
    path: newLinePath,
    records,
    async prepare(page, t) {
      await pressButton(page, t('budget.line.moreEntries'));
      await pressByRole(page, 'radio', t('budget.line.entries.interest'));
      await fillInput(page, t('budget.line.fields.annualInterestPercent'), '11,75');
      await fillInput(page, t('budget.line.fields.interestMonthCount'), '9');
    },
  },
]);
