import { expect, test, type Page } from '@playwright/test';
import { buildFarm, buildField, buildId, buildSeason } from '@/test/factories';
import { openAppWithRecords } from './support/account';
import { fillInput, getInput, getText, openDropdown, pressButton, pressTab, selectOption } from './support/actions';
import { openSecondPhone } from './support/session';

/** 8 fields of 30 ha, 12 of 35 ha and 20 of 42 ha: 1 500 ha. */
const CROP_PLANS = [
  {
    crop: 'Sunflower',
    fieldCount: 8,
    hectares: 30,
    yieldPerHa: '1.8',
    price: '9000',
    costs: ['900', '2500'],
    litres: '50',
  },
  {
    crop: 'Soybeans',
    fieldCount: 12,
    hectares: 35,
    yieldPerHa: '2.1',
    price: '7500',
    costs: ['1800', '2000'],
    litres: '60',
  },
  {
    crop: 'White maize',
    fieldCount: 20,
    hectares: 42,
    yieldPerHa: '6',
    price: '3600',
    costs: ['3000', '6000'],
    litres: '75',
  },
];
type CropPlanInput = (typeof CROP_PLANS)[number];

const FIELDS = CROP_PLANS.flatMap(({ fieldCount, hectares }) => Array<number>(fieldCount).fill(hectares)).map(
  (hectares, index) => buildField({ id: buildId(index + 1), name: `Land ${index + 1}`, hectares }),
);

/** Records the browser's own events, so that the counts do not depend on how the test is written. */
async function recordInteractions(page: Page) {
  const interactions = { tapCount: 0, typedValues: [] as string[] };
  await page.exposeFunction('recordTap', () => interactions.tapCount++);
  await page.exposeFunction('recordTypedValue', (value: string) => interactions.typedValues.push(value));
  await page.addInitScript(`
    addEventListener('pointerdown', () => recordTap(), true);
    addEventListener('input', ({ target }) => recordTypedValue(target.value), true);
  `);
  return interactions;
}

async function typeValue(page: Page, label: string, text: string) {
  await getInput(page, label).click();
  await fillInput(page, label, text);
}

async function openPlansAction(page: Page, name: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, name);
}

async function createPlans(
  page: Page,
  { crop, fieldCount, hectares, yieldPerHa, price }: CropPlanInput,
  isLastCrop: boolean,
) {
  const fieldNames = FIELDS.filter((field) => field.hectares === hectares).map(({ name }) => name);
  await openDropdown(page, 'Field');
  await pressButton(page, 'Several fields');
  for (const name of isLastCrop ? ['All without a plan'] : fieldNames) {
    await page.getByRole('dialog').getByText(name, { exact: true }).click();
  }
  await pressButton(page, 'Done');
  await selectOption(page, 'Crop', crop);
  await typeValue(page, 'Expected', yieldPerHa);
  await typeValue(page, 'Plan price', price);
  await pressButton(page, `Save ${fieldCount} crop plans`);
}

/** Seed and fertiliser per hectare, and diesel from the price list. The first budget adds diesel to that list. */
async function enterBudget(page: Page, { costs, litres }: CropPlanInput, isFirstCrop: boolean) {
  await pressTab(page, 'Itemised');
  await pressButton(page, 'Add cost');
  for (const cost of costs) {
    await typeValue(page, 'Amount per hectare', cost);
    await pressButton(page, 'Save and add another');
    await expect(getInput(page, 'Amount per hectare')).toHaveValue('');
  }
  await page.getByRole('radio', { name: 'Quantity × price' }).click();
  await typeValue(page, 'Quantity per hectare', litres);
  if (isFirstCrop) {
    await page.getByRole('radio', { name: 'Fuel' }).click();
    await typeValue(page, 'Name', 'Diesel');
    await selectOption(page, 'Unit', 'litre');
    await typeValue(page, 'Unit price', '22');
    await page.getByRole('checkbox', { name: 'Add to the input price list' }).click();
  } else {
    await selectOption(page, 'Price from', 'Diesel · R22.00/l');
  }
  await pressButton(page, 'Save');
}

test('plans 40 fields, changes the diesel price and starts the next season, typing no value twice', async ({
  page,
  browser,
}) => {
  test.slow();
  const interactions = await recordInteractions(page);
  const comparisonTable = page.getByTestId('comparison-table');
  const account = await openAppWithRecords(page, { farm: [buildFarm()], season: [buildSeason()], field: FIELDS });

  await pressTab(page, 'Plans');
  for (const [index, cropPlan] of CROP_PLANS.entries()) {
    await openPlansAction(page, 'Add a crop plan');
    await createPlans(page, cropPlan, index === CROP_PLANS.length - 1);
    await enterBudget(page, cropPlan, index === 0);
    await pressButton(page, /^Use this budget for/);
    await pressButton(page, `Copy onto ${cropPlan.fieldCount - 1} plans`);
    await pressButton(page, 'Copy budget');
    await expect(page.getByRole('heading', { name: 'Copy a budget' })).toBeHidden();
    await pressButton(page, 'Back');
  }
  await expect(getText(page, '2026/27 · 40 plans · 1 500 ha')).toBeVisible();
  expect.soft(interactions.tapCount).toBe(101);

  await openPlansAction(page, 'Input prices');
  await expect(page.getByTestId('input-price-row')).toContainText('R2 204 400.00100 200 l');
  await pressButton(page, /^Diesel/);
  await typeValue(page, 'Price', '25');
  // Revenue is R28 647 000, seed and fertiliser cost R9 972 000, and 100 200 l of diesel rise by R3 a litre.
  await expect(comparisonTable).toContainText('Season profitR16 470 600.00R16 170 000.00');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('input-order-total')).toHaveText('R2 505 000.00');
  await pressButton(page, 'Back');
  expect.soft(interactions.tapCount).toBe(107);

  await openPlansAction(page, 'Start from an earlier season');
  await pressButton(page, 'Next');
  await typeValue(page, 'Raise all costs by', '5');
  await pressButton(page, 'Preview');
  // Costs of R12 477 000 rise by R623 850.
  await expect(comparisonTable).toContainText('Season profitR16 170 000.00R15 546 150.00');
  await pressButton(page, 'Start season');
  await expect(getText(page, '2027/28 · 40 plans · 1 500 ha')).toBeVisible();
  expect.soft(interactions.tapCount).toBe(113);
  expect.soft(interactions.typedValues).toHaveLength(19);
  expect.soft(new Set(interactions.typedValues).size).toBe(19);

  await pressTab(page, 'Home');
  await expect(page.getByTestId('dashboard-profit')).toHaveText('R15 546 150.00');
  // A rejected record would show as "needs attention" here, and be missing on the second phone.
  await expect(getText(page, 'All farms · synced')).toBeVisible();
  const secondPhone = await openSecondPhone(browser, account);
  await expect(secondPhone.getByTestId('dashboard-profit')).toHaveText('R15 546 150.00');
  await selectOption(secondPhone, 'Season', '2026/27');
  await expect(secondPhone.getByTestId('dashboard-profit')).toHaveText('R16 170 000.00');
  await secondPhone.close();
});
