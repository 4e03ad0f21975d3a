import { expect, test } from '@playwright/test';
import { buildBaseCase, buildContract, buildId, buildRainfall, buildSettings, FARM_ID } from '@/test/factories';
import { buildSampleRecords, PREVIOUS_SEASON_ID } from '@/test/sample-records';
import { openAppWithRecords, pullRecords } from './support/account';
import { fillInput, getInput, getText, openDropdown, pressButton, pressTab, selectOption } from './support/actions';

test('Undo of a farm delete restores its plan and the contract link', async ({ page }) => {
  await openAppWithRecords(page, buildBaseCase({ contract: [buildContract()] }), '/farms');
  await pressButton(page, /^Rietfontein/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete farm');
  await expect(page.getByRole('dialog').last()).toContainText('1 field, 1 crop plan and 1 budget. 1 contract stays');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'No farms yet')).toBeVisible();

  await pressButton(page, 'Undo');
  await pressTab(page, 'Home');

  // Without its link to 200 t at R4 200, the plan would earn R600 000.
  await expect(page.getByTestId('dashboard-profit')).toHaveText('R640 000.00');
});

test('switching season changes the Dashboard, syncs, and survives a restart', async ({ page }) => {
  const records = { ...buildSampleRecords(), settings: [buildSettings()] };
  const account = await openAppWithRecords(page, records);
  await expect(page.getByTestId('dashboard-profit')).toHaveText('R4 637 500.00');

  await selectOption(page, 'Season', '2025/26');

  await expect(page.getByTestId('dashboard-profit')).toHaveText('R1 601 600.00');
  await expect
    .poll(() => pullRecords(page, account, 'settings'))
    .toMatchObject([{ activeSeasonId: PREVIOUS_SEASON_ID }]);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Season: 2025/26' })).toBeVisible();
});

test('rain recorded at 00:30 on 1 January in Johannesburg reaches the server as 1 January', async ({ page }) => {
  await page.clock.setSystemTime('2025-12-31T22:30:00Z');
  const account = await openAppWithRecords(page, buildBaseCase(), '/plans');

  await pressButton(page, 'Add');
  await pressButton(page, 'Rainfall');
  await expect(getInput(page, 'Rain measured')).toBeFocused();
  await page.keyboard.type('12');
  await pressButton(page, 'Save');

  await expect(page.getByTestId('rainfall-row')).toHaveText('Thu 1 Jan12 mm');
  await expect.poll(() => pullRecords(page, account, 'rainfall')).toMatchObject([{ date: '2026-01-01', mm: 12 }]);
});

test('a reading saved for an earlier date is scrolled into view', async ({ page }) => {
  const rainfall = Array.from({ length: 60 }, (_, index) =>
    buildRainfall({ id: buildId(index), date: '2025-12-15', mm: 1 }),
  );
  await openAppWithRecords(page, buildBaseCase({ season: [], rainfall }), `/rainfall?farmId=${FARM_ID}`);

  await pressButton(page, 'Record rain');
  await fillInput(page, 'Rain measured', '18');
  await openDropdown(page, 'Date');
  await page.locator('input[type=date]').fill('2025-10-02');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Thu 2 Oct')).toBeInViewport();
});
