import { expect, test, type Page } from '@playwright/test';
import { buildBaseCase, buildField, buildSeason, FARM_ID, FIELD_ID } from '@/test/factories';
import { openAppWithRecords, pushRecords } from './support/account';
import { fillInput, getInput, getText, pressButton, setOffline, triggerSync } from './support/actions';
import { openSecondPhone, revokeSession, submitSignIn } from './support/session';

const RAINFALL_PATH = `/rainfall?farmId=${FARM_ID}`;
const FIELD_EDITOR_PATH = `/field-editor?farmId=${FARM_ID}&fieldId=${FIELD_ID}`;

const getRainfallRow = (page: Page) => page.getByRole('button', { name: /12\smm/ });

test('acceptance check 10: rain added offline survives a restart and reaches a second phone', async ({
  page,
  browser,
}) => {
  const year = new Date().getFullYear();
  const season = [buildSeason({ startDate: `${year - 1}-12-01`, endDate: `${year + 1}-01-31` })];
  const account = await openAppWithRecords(page, buildBaseCase({ season }), RAINFALL_PATH);
  const secondPhone = await openSecondPhone(browser, account);
  await pressButton(page, 'Record rain');

  await setOffline(page, true);
  await fillInput(page, 'Rain measured', '12');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getRainfallRow(page)).toBeVisible();
  await page.reload();
  await expect(getRainfallRow(page)).toBeVisible();
  await secondPhone.goto(RAINFALL_PATH);
  await expect(getText(secondPhone, 'No rain recorded yet')).toBeVisible();

  await setOffline(page, false);
  await triggerSync(page);
  await expect(getText(page, 'Your offline changes have synced')).toBeVisible();
  await triggerSync(secondPhone);

  await expect(getRainfallRow(secondPhone)).toBeVisible();
  await secondPhone.close();
});

test('an edit made after the session expired survives a restart and syncs after sign-in', async ({ page }) => {
  const account = await openAppWithRecords(page, buildBaseCase(), FIELD_EDITOR_PATH);
  await fillInput(page, 'Hectares', '120');
  await revokeSession(page, account);
  await pressButton(page, 'Save');
  await expect(getText(page, 'Sign in again to sync')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Sign in again to sync');
  await expect(getText(page, '1 change will sync once you have signed in.')).toBeVisible();
  await submitSignIn(page, account);

  await expect(getText(page, /· synced$/)).toBeVisible();
});

test('an offline edit that another phone replaced can be restored', async ({ page }) => {
  const account = await openAppWithRecords(page, buildBaseCase(), FIELD_EDITOR_PATH);
  await fillInput(page, 'Hectares', '120');
  await setOffline(page, true);
  await pressButton(page, 'Save');
  await pressButton(page, /Offline, 1 waiting$/);
  await pushRecords(account, { field: [buildField({ hectares: 90 })] });

  await setOffline(page, false);
  await triggerSync(page);
  await expect(getText(page, '90 ha')).toBeVisible();
  await pressButton(page, 'Restore mine');

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  await page.goto(FIELD_EDITOR_PATH);
  await expect(getInput(page, 'Hectares')).toHaveValue('120');
});
