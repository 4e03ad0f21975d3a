import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { buildSampleRecords } from '@/test/sample-records';
import type { TestAccount } from '../support/account';
import { fillInput, getText, pressButton, setOffline, triggerSync } from '../support/actions';
import { API_URL } from '../support/addresses';
import { captureScreens } from '../support/capture-screens';
import { revokeSession } from '../support/session';

const records = buildSampleRecords();

async function expireSession(page: Page, t: TFunction, account: TestAccount): Promise<void> {
  await revokeSession(page, account);
  await triggerSync(page);
  await expect(getText(page, t('auth.signInAgain.banner'))).toBeVisible();
}

captureScreens([
  { name: 'sign-in', path: '/sign-in' },
  {
    name: 'sign-in-refused',
    path: '/sign-in',
    async prepare(page, t, { email }) {
      await fillInput(page, t('auth.email'), email);
      await fillInput(page, t('auth.password'), 'incorrect-password');
      await pressButton(page, t('auth.signIn.submit'));
      await expect(getText(page, t('auth.errors.invalid_credentials'))).toBeVisible();
    },
  },
  { name: 'sign-up', path: '/sign-up' },
  {
    name: 'recover-account',
    path: '/recover-account?email=farmer',
    prepare: (page, t) => pressButton(page, t('auth.recover.submit')),
  },
  { name: 'first-sync', path: '/', records, setUp: (page) => page.route(`${API_URL}/sync/pull*`, () => undefined) },
  { name: 'first-sync-failed', path: '/', records, setUp: (page) => setOffline(page, true) },
  { name: 'settings', path: '/settings', records },
  {
    name: 'sign-out',
    path: '/settings',
    records,
    prepare: (page, t) => pressButton(page, t('account.signOut.action')),
  },
  { name: 'change-password', path: '/change-password', records },
  { name: 'recovery-code', path: '/recovery-code', records },
  {
    name: 'recovery-code-created',
    path: '/recovery-code',
    records,
    async prepare(page, t, { password }) {
      await fillInput(page, t('account.currentPassword'), password);
      await pressButton(page, t('account.recoveryCode.create'));
      await expect(page.getByTestId('recovery-code')).toBeVisible();
    },
  },
  { name: 'delete-account', path: '/delete-account', records },
  { name: 'session-expired', path: '/', records, prepare: expireSession },
  {
    name: 'sign-in-again',
    path: '/settings',
    records,
    async prepare(page, t, account) {
      await expireSession(page, t, account);
      await pressButton(page, t('auth.signInAgain.banner'));
    },
  },
]);
