import { expect, test } from '@playwright/test';
import { buildBaseCase, buildCropPlan, buildQuote, PLAN_ID } from '@/test/factories';
import { openAppWithRecords } from './support/account';
import { fillInput, getText, pressButton, selectOption } from './support/actions';
import { serveQuotes } from './support/market';

// The dev server publishes a white maize basis of R300 for Bothaville, and none for Reitz.
const records = buildBaseCase({ cropPlan: [buildCropPlan({ siloId: 'bothaville' })] });

test('acceptance check 7: 200 t at R4 200 on a 600 t plan is 33% marketed and priced separately', async ({ page }) => {
  await openAppWithRecords(page, records, `/plan/${PLAN_ID}?tab=contracts`);

  await pressButton(page, 'Add contract');
  await fillInput(page, 'Reference', 'WM-2701');
  await fillInput(page, 'Tonnes', '200');
  await fillInput(page, 'Locked price', '4200');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('position-card')).toContainText('33%');
  await expect(getText(page, '200.0 t × R4 200.00/t')).toBeVisible();
  await expect(getText(page, '400.0 t × R4 000.00/t')).toBeVisible();
  await expect(page.getByTestId('revenue-card')).toContainText('R2 440 000.00');
});

test('acceptance check 8: a new quote changes the plan price only after the confirmation', async ({ page }) => {
  await serveQuotes(page, [buildQuote({ price: 4150 })]);
  await openAppWithRecords(page, records, `/plan/${PLAN_ID}?tab=market`);
  await expect(page.getByTestId('pocket-price-row')).toContainText('R3 850.00/t');

  await serveQuotes(page, [buildQuote({ price: 4500 })]);
  await pressButton(page, 'Refresh prices');
  await expect(page.getByTestId('pocket-price-row')).toContainText('R4 200.00/t');
  await expect(page.getByTestId('plan-price-card')).toContainText('R4 000.00/t');

  await pressButton(page, 'Use as plan price');
  await expect(page.getByTestId('comparison-table')).toContainText('R4 000.00/tR4 200.00/t');
  await pressButton(page, 'Use as plan price');
  await expect(page.getByTestId('plan-price-card')).toContainText('R4 200.00/t');
});

test('acceptance check 9: a silo without a basis shows the unavailable message', async ({ page }) => {
  await openAppWithRecords(page, records, '/market');

  await page.getByTestId('commodity-card').first().getByRole('button').first().click();
  await selectOption(page, 'Silo', 'Reitz');

  await expect(getText(page, 'Pocket price not available for this silo')).toBeVisible();
});
