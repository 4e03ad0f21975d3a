import { expect, test, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { buildBaseCase, PLAN_ID } from '@/test/factories';
import { openApp, openAppWithRecords } from './support/account';
import { fillInput, getInput, getText, pressButton, pressTab, selectOption } from './support/actions';
import { openSecondPhone } from './support/session';

/** BFAP, Grain SA and VKB: Eastern Free State dryland maize, 2021/22, at 5.5 t/ha and a farm price of R2 667/t. */
const PUBLISHED_COST_LINES = [
  { category: 'Seed', name: '', perHa: '1697' },
  { category: 'Fertiliser', name: '', perHa: '3076' },
  { category: 'Lime', name: '', perHa: '538' },
  { category: 'Pest control', name: 'Herbicide', perHa: '1007' },
  { category: 'Pest control', name: 'Insecticide and fungicide', perHa: '491' },
  { category: 'Fuel', name: '', perHa: '1062' },
  { category: 'Other', name: 'Repairs and maintenance', perHa: '836' },
  { category: 'Other', name: 'Casual labour', perHa: '220' },
  { category: 'Other', name: 'Crop insurance', perHa: '528' },
];

async function saveMaizePlan(page: Page, expectedYield: string, planPrice: string) {
  await fillInput(page, 'Field name', 'Damland');
  await fillInput(page, 'Hectares', '100');
  await selectOption(page, 'Crop', 'White maize');
  await fillInput(page, 'Expected', expectedYield);
  await fillInput(page, 'Plan price', planPrice);
  await pressButton(page, 'Save crop plan');
}

async function openQuantityLine(page: Page) {
  await openAppWithRecords(page, buildBaseCase({ budget: [] }), `/plan/${PLAN_ID}`);
  await pressTab(page, 'Itemised');
  await pressButton(page, 'Add cost');
  await page.getByRole('radio', { name: 'Quantity × price' }).click();
}

test('acceptance check 2: 100 ha at 6 t/ha, R4 000/t and R18 000/ha make R600 000', async ({ page }) => {
  await openAppWithRecords(page, {}, '/plan-editor');

  await fillInput(page, 'Farm name', 'Rietfontein');
  await saveMaizePlan(page, '6', '4000');
  await fillInput(page, 'Cost per hectare', '18000');
  await pressButton(page, 'Save budget');

  await expect(page.getByTestId('plan-profit')).toHaveText('R600 000.00');
  await expect(page.getByTestId('plan-costs')).toHaveText('R1 800 000.00');
});

test('acceptance check 3: 25 kg/ha at R100 plus R500/ha cost R3 000/ha', async ({ page }) => {
  await openQuantityLine(page);

  await fillInput(page, 'Quantity per hectare', '25');
  await fillInput(page, 'Unit price', '100');
  await pressButton(page, 'Save and add another');
  await fillInput(page, 'Amount per hectare', '500');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('budget-footer-amount')).toHaveText('R3 000.00');
});

test('acceptance check 4: a line without a unit price puts the plan under Incomplete budgets', async ({ page }) => {
  await openQuantityLine(page);

  await fillInput(page, 'Quantity per hectare', '25');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Needs a unit price')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getText(page, 'Incomplete budgets')).toBeVisible();
  await expect(page.getByTestId('incomplete-plan')).toContainText('Seed needs a unit price');
});

test('a new farmer enters a published budget and sees its margin on two phones', async ({ page, browser }) => {
  test.slow();
  const credentials = { email: `farmer-${randomUUID().slice(0, 8)}@example.com`, password: 'mielies-en-sojabone' };
  // The printed margin, from unrounded inputs, is R5 214/ha.
  const expectedProfit = 'R521 350.00';

  await openApp(page);
  await pressButton(page, 'Create an account');
  await page.getByRole('button', { name: 'Create account', exact: true }).waitFor();
  await fillInput(page, 'Email', credentials.email);
  await fillInput(page, 'Password', credentials.password);
  await pressButton(page, 'Create account');
  await fillInput(page, 'Farm name', 'Rietfontein');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add your first crop plan');
  await saveMaizePlan(page, '5,5', '2 667');

  await pressTab(page, 'Itemised');
  await pressButton(page, 'Add cost');
  for (const { category, name, perHa } of PUBLISHED_COST_LINES) {
    await page.getByRole('radio', { name: category }).click();
    await fillInput(page, 'Name', name);
    await fillInput(page, 'Amount per hectare', perHa);
    await pressButton(page, 'Save and add another');
    await expect(getInput(page, 'Amount per hectare')).toHaveValue('');
  }
  await pressButton(page, 'Done');
  await expect(page.getByTestId('budget-footer-amount')).toHaveText('R9 455.00');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('dashboard-profit')).toHaveText(expectedProfit);

  await page.reload();
  await expect(page.getByTestId('dashboard-profit')).toHaveText(expectedProfit);
  await expect(getText(page, 'All farms · synced')).toBeVisible();

  const secondPage = await openSecondPhone(browser, credentials);
  await expect(secondPage.getByTestId('dashboard-profit')).toHaveText(expectedProfit);
  await secondPage.close();
});

test('digits typed inside a grouped amount stay at the cursor', async ({ page }) => {
  await openAppWithRecords(page, buildBaseCase(), `/plan/${PLAN_ID}`);
  const input = getInput(page, 'Cost per hectare');
  await expect(input).toHaveValue('18\u00a0000');

  for (const key of ['Home', 'ArrowRight', 'Delete', '2', '5']) await input.press(key);
  await input.blur();

  await expect(input).toHaveValue('125\u00a0000');
});
