import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { buildBaseCase, PLAN_ID } from '@/test/factories';
import { createAccount, openApp, openAppWithRecords } from './support/account';
import { fillInput, getText, pressButton, pressTab, triggerSync } from './support/actions';
import { openSecondPhone, submitSignIn } from './support/session';

const REFUSED_MESSAGE = 'That email and password do not match.';

test('acceptance check 11: switching to Afrikaans changes the labels without a restart', async ({ page }) => {
  await openAppWithRecords(page, buildBaseCase());
  await pressButton(page, 'Settings');

  await pressTab(page, 'Afrikaans');

  await expect(getText(page, 'Instellings')).toBeVisible();
  await pressButton(page, 'Terug');
  await expect(getText(page, 'Verwagte wins')).toBeVisible();
  await expect(getText(page, 'R600 000,00')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(['Tuis', 'Planne', 'Mark', 'Plase']);
});

test('a new account opens farm setup', async ({ page }) => {
  await openApp(page);

  await pressButton(page, 'Create an account');
  await expect(page).toHaveURL(/\/sign-up/);
  await fillInput(page, 'Email', `farmer-${randomUUID()}@example.com`);
  await fillInput(page, 'Password', 'mielies-en-sojabone');
  await pressButton(page, 'Create account');

  await expect(page).toHaveURL('/farm-setup');
});

test('signs in through the local provider, to an account without password rows', async ({ page }) => {
  const email = `provider-${randomUUID().slice(0, 8)}@example.com`;
  await openApp(page);

  const [popup] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Continue with Local provider')]);
  await fillInput(popup, 'Email', email);
  await pressButton(popup, 'Continue');

  await expect(page).toHaveURL('/farm-setup');
  await page.goto('/settings');
  await expect(getText(page, email)).toBeVisible();
  await expect(getText(page, 'Signed in through a provider')).toBeVisible();
  await expect(getText(page, 'Change password')).toBeHidden();
});

test('a recovery code sets a new password once', async ({ page }) => {
  const { email, password } = await openAppWithRecords(page, buildBaseCase(), '/settings');
  await pressButton(page, /^Create a recovery code/);
  await fillInput(page, 'Current password', password);
  await pressButton(page, 'Create code');
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await pressButton(page, 'I have saved it');

  async function signOutAndRecover(): Promise<void> {
    await pressButton(page, 'Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
    await fillInput(page, 'Email', email);
    await pressButton(page, 'Forgot your password?');
    await fillInput(page, 'Recovery code', recoveryCode.toLowerCase().replaceAll('-', ' '));
    await fillInput(page, 'New password', 'koring-en-sonneblom');
    await pressButton(page, 'Set new password');
  }

  await signOutAndRecover();
  await expect(getText(page, 'R600 000.00')).toBeVisible();

  await pressButton(page, 'Settings');
  await signOutAndRecover();
  await expect(getText(page, /or the code has been used/)).toBeVisible();
});

test('changing the password makes another phone sign in again with the new one', async ({ page, browser }) => {
  const account = await openAppWithRecords(page, buildBaseCase(), '/settings');
  const secondPhone = await openSecondPhone(browser, account);

  await pressButton(page, 'Change password');
  await fillInput(page, 'Current password', account.password);
  await fillInput(page, 'New password', 'koring-en-sonneblom');
  await pressButton(page, 'Change password');
  await expect(page).toHaveURL('/settings');

  await triggerSync(secondPhone);
  await pressButton(secondPhone, 'Sign in again to sync');
  await submitSignIn(secondPhone, account);
  await expect(getText(secondPhone, REFUSED_MESSAGE)).toBeVisible();
  await submitSignIn(secondPhone, { ...account, password: 'koring-en-sonneblom' });
  await expect(getText(secondPhone, /· synced$/)).toBeVisible();
  await secondPhone.close();
});

test('deleting the account clears the phone and ends its sign-in', async ({ page }) => {
  const account = await openAppWithRecords(page, buildBaseCase(), '/settings');

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(page).toHaveURL('/sign-in');
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['language']);
  await submitSignIn(page, account);
  await expect(getText(page, REFUSED_MESSAGE)).toBeVisible();
});

test('a deep link opened while signed out opens its screen after sign-in, above the dashboard', async ({ page }) => {
  const account = await createAccount(buildBaseCase());

  await openApp(page, { path: `/plan/${PLAN_ID}?tab=scenarios` });
  await expect(page).toHaveURL(/\/sign-in/);
  await submitSignIn(page, account);

  await expect(page.getByRole('tab', { name: 'Scenarios', selected: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page).toHaveURL('/');
});
