import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Crop } from '@/api/records';
import {
  buildBaseCase,
  buildCropPlan,
  buildFarmInputPrice,
  buildId,
  buildOverheadCost,
  INPUT_PRICE_ID,
  PLAN_ID,
  SEASON_ID,
} from '@/test/factories';
import { buildExtremeRecords, buildSampleRecords, SUNFLOWER_PLAN_ID } from '@/test/sample-records';
import { fillInput, pressButton } from '../support/actions';
import { captureScreens } from '../support/capture-screens';

const INPUT_PRICES = [
  buildFarmInputPrice(),
  buildFarmInputPrice({
    id: buildId(601),
    name: 'Urea',
    category: 'fertiliser',
    unit: 'kg',
    packSize: 1000,
    price: 12400,
  }),
  buildFarmInputPrice({ id: buildId(602), name: 'Maize seed', category: 'seed', unit: 'bag', price: 6300 }),
  buildFarmInputPrice({ id: buildId(603), name: 'Glyphosate', category: 'pestControl', packSize: 20, price: 1750 }),
];

function addSeasonCosts(sampleRecords: ReturnType<typeof buildSampleRecords>) {
  return {
    ...sampleRecords,
    farmInputPrice: INPUT_PRICES,
    overheadCost: [buildOverheadCost({ amount: 1450000 })],
    cropPlan: [
      ...sampleRecords.cropPlan,
      buildCropPlan({ id: buildId(611), fieldName: 'Bultland', yieldExpected: 5, planPrice: 3400 }),
      buildCropPlan({ id: buildId(612), fieldName: 'Vleiland', yieldExpected: 7.5, planPrice: 3400 }),
    ],
    costLine: sampleRecords.costLine.map((line) => {
      const inputPrice = INPUT_PRICES.find(({ category }) => category === line.category);
      return line.entry === 'qtyPrice' ? { ...line, inputPriceId: inputPrice?.id } : line;
    }),
  };
}

const records = addSeasonCosts(buildSampleRecords());
const extremeRecords = addSeasonCosts(buildExtremeRecords());
const ontoPath = `/copy-budget?planId=${PLAN_ID}&direction=onto`;

async function changeCrop(page: Page, t: TFunction, field: string, oldCrop: Crop, newCrop: Crop) {
  await pressButton(page, t('reuse.startSeason.changeCrop', { field, crop: t(`terms.crops.${oldCrop}`) }));
  await page.getByRole('radio', { name: t(`terms.crops.${newCrop}`) }).click();
}

function fillMaizeYield(page: Page, t: TFunction, yieldText = '5.5') {
  const names = { label: t('reuse.cropChanges.yield'), crop: t('terms.crops.maize-white') };
  return fillInput(page, t('reuse.cropChanges.inputLabel', names), yieldText);
}

async function fillSeasonFigures(page: Page, t: TFunction) {
  await pressButton(page, t('reuse.startSeason.next'));
  await fillInput(page, t('reuse.startSeason.costIncrease'), '6');
  await fillMaizeYield(page, t);
}

captureScreens([
  { name: 'copy-budget-from', path: `/copy-budget?planId=${SUNFLOWER_PLAN_ID}&direction=from`, records },
  { name: 'copy-budget-no-source', path: `/copy-budget?planId=${PLAN_ID}&direction=from`, records: buildBaseCase() },
  { name: 'copy-budget-empty', path: ontoPath, records: buildBaseCase() },
  {
    name: 'copy-budget-onto',
    path: ontoPath,
    records,
    prepare: (page) => page.getByRole('checkbox', { name: 'Spruitland' }).click(),
  },
  {
    name: 'copy-budget-preview-extreme',
    path: ontoPath,
    records: extremeRecords,
    async prepare(page, t) {
      await page.getByRole('checkbox', { name: 'Spruitland' }).click();
      await pressButton(page, t('reuse.copyBudget.copyOnto', { count: 3 }));
    },
  },
  { name: 'change-crop-plans', path: '/change-crop-plans', records, prepare: (page, t) => fillMaizeYield(page, t) },
  {
    name: 'change-crop-plans-error',
    path: '/change-crop-plans?cropKey=maize-white',
    records,
    async prepare(page, t) {
      await fillMaizeYield(page, t, '30');
      await pressButton(page, t('reuse.preview'));
    },
  },
  { name: 'start-season-empty', path: '/start-season', records: {} },
  { name: 'start-season-extreme', path: '/start-season', records: extremeRecords },
  {
    name: 'start-season-plans',
    path: '/start-season',
    records,
    async prepare(page, t) {
      await changeCrop(page, t, 'Damland', 'maize-white', 'soybeans');
      await page.getByRole('checkbox', { name: 'Vleiland' }).click();
    },
  },
  {
    name: 'start-season-crop-picker',
    path: '/start-season',
    records,
    prepare: (page) => pressButton(page, /Damland:/),
  },
  { name: 'start-season-figures', path: '/start-season', records, prepare: fillSeasonFigures },
  {
    name: 'start-season-preview',
    path: '/start-season',
    records,
    async prepare(page, t) {
      await fillSeasonFigures(page, t);
      await pressButton(page, t('reuse.preview'));
    },
  },
  { name: 'input-prices', path: '/input-prices', records },
  { name: 'input-prices-extreme', path: '/input-prices', records: extremeRecords },
  { name: 'input-prices-empty', path: '/input-prices', records: buildBaseCase() },
  {
    name: 'input-price-editor-new',
    path: `/input-price-editor?seasonId=${SEASON_ID}`,
    records: buildSampleRecords(),
    prepare: (page, t) => fillInput(page, t('budget.line.label'), t('terms.costCategories.fertiliser')),
  },
  {
    name: 'input-price-editor-edit',
    path: `/input-price-editor?inputPriceId=${INPUT_PRICE_ID}`,
    records,
    prepare: (page, t) => fillInput(page, t('inputPrices.editor.price'), '25'),
  },
  {
    name: 'input-price-delete',
    path: `/input-price-editor?inputPriceId=${INPUT_PRICE_ID}`,
    records,
    prepare: (page, t) => pressButton(page, t('inputPrices.editor.delete')),
  },
]);
