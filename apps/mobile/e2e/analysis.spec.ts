import { expect, test, type Locator, type Page } from '@playwright/test';
import { buildBaseCase, buildSettings, PLAN_ID } from '@/test/factories';
import { buildManyPlans } from '@/test/many-plans';
import { buildSampleRecords } from '@/test/sample-records';
import { openAppWithRecords } from './support/account';
import { getText, pressButton, selectOption } from './support/actions';

const SCENARIOS_PATH = `/plan/${PLAN_ID}?tab=scenarios`;
const SUMMARY_PATH = '/plans?view=summary';
const ERROR_COLOR = 'rgb(179, 50, 31)';

function getPlanCheckbox(page: Page, fieldName: string): Locator {
  return page.getByRole('checkbox', { name: `${fieldName} ·` });
}

/** Repeats the scroll, because a virtualised list corrects its estimated length as it renders. */
async function scrollUntilVisible(list: Locator, offset: ScrollToOptions, target: Locator): Promise<void> {
  await expect(async () => {
    await list.evaluate(
      (element, { left = 0, top = 0 }) => void Object.assign(element, { scrollLeft: left, scrollTop: top }),
      offset,
    );
    await expect(target).toBeInViewport({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}

test('acceptance check 1: a new account is offered its first crop plan', async ({ page }) => {
  await openAppWithRecords(page, {});
  await expect(getText(page, 'What will this season earn?')).toBeVisible();

  await pressButton(page, 'Add your first crop plan');

  await expect(page).toHaveURL('/plan-editor');
});

test('acceptance check 5: yields of 4, 6 and 8 t/ha on 100 ha give 400, 600 and 800 t', async ({ page }) => {
  await openAppWithRecords(page, buildBaseCase(), SCENARIOS_PATH);

  await expect(page.getByTestId('scenario-productionTonnes')).toHaveText(['400.0 t', '600.0 t', '800.0 t']);
});

test('acceptance check 6: the centre cell is the expected profit, and cells below zero are red', async ({ page }) => {
  await openAppWithRecords(page, buildBaseCase(), SCENARIOS_PATH);

  await expect(page.getByRole('radio').nth(12)).toBeChecked();
  await expect(page.getByTestId('grid-selected-amount')).toHaveText('R600 000.00');
  await expect(getText(page, '−264k')).toHaveCSS('color', ERROR_COLOR);
  await expect(getText(page, '600k')).not.toHaveCSS('color', ERROR_COLOR);
});

test('acceptance check 12: filtered to one farm, the totals add the two ticked plans', async ({ page }) => {
  await openAppWithRecords(page, { ...buildSampleRecords(), settings: [buildSettings()] });
  await pressButton(page, 'Compare');

  await selectOption(page, 'Farms', 'Rietfontein');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Tick none');
  await getPlanCheckbox(page, 'Damland').click();
  await getPlanCheckbox(page, 'Rooibult').click();

  await expect(getText(page, '2 of 3 ticked')).toBeVisible();
  await expect(page.getByTestId('matrix-plan-profit')).toHaveText(['R1 766 400.00', 'R2 201 800.00']);
  await expect(page.getByTestId('matrix-total-profit')).toHaveText('R3 968 200.00');
  await expect(page.getByTestId('matrix-total-cost')).toHaveText('R9 197 100.00');
});

test('keeps two of 100 plans ticked after scrolling to the end and back', async ({ page }) => {
  await openAppWithRecords(page, buildManyPlans(100), SUMMARY_PATH);
  const list = page.getByTestId('summary-list');
  const checkedRows = page.getByRole('checkbox', { checked: true });
  await pressButton(page, 'Tick none');
  await getPlanCheckbox(page, 'Land 1').click();
  await getPlanCheckbox(page, 'Land 3').click();

  await scrollUntilVisible(list, { top: 100_000 }, getPlanCheckbox(page, 'Land 100'));
  await expect(checkedRows.filter({ hasText: /Land \d{2}/ })).toHaveCount(0);
  await scrollUntilVisible(list, { top: 300 }, getPlanCheckbox(page, 'Land 1'));

  await expect(checkedRows).toHaveCount(2);
  await expect(getPlanCheckbox(page, 'Land 1')).toBeChecked();
  await expect(getPlanCheckbox(page, 'Land 3')).toBeChecked();
  await expect(page.getByTestId('matrix-total-profit')).toHaveText('R1 200 000.00');
});

test('keeps the row labels in view while 200 virtualised columns scroll', async ({ page }) => {
  await openAppWithRecords(page, buildManyPlans(200), SUMMARY_PATH);
  await expect(getText(page, '200 of 200 ticked')).toBeVisible();

  await scrollUntilVisible(page.getByTestId('matrix-columns'), { left: 100_000 }, getText(page, 'Land 200'));

  await expect(page.getByTestId('matrix-row-labels')).toBeInViewport({ ratio: 1 });
  expect(await page.getByTestId('matrix-plan-profit').count()).toBeLessThan(20);
});

test('recalculates What if during a drag', async ({ page }) => {
  await openAppWithRecords(page, buildBaseCase(), '/what-if');
  await expect(page.getByTestId('what-if-profit')).toHaveText('R600 000.00');

  await page.getByRole('slider', { name: 'Yield' }).hover();
  await page.mouse.down();
  await page.getByRole('button', { name: 'Lower: Yield' }).hover();

  await expect(getText(page, '−60%')).toBeVisible();
  await expect(page.getByTestId('what-if-profit')).toHaveText('−R840 000.00');
});
