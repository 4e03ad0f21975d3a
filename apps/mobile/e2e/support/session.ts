import type { Browser, Page } from '@playwright/test';
import type { Credentials } from '@/api/types';
import { openApp, type TestAccount } from './account';
import { fillInput, pressButton } from './actions';
import { API_URL } from './addresses';

export async function submitSignIn(page: Page, { email, password }: Credentials): Promise<void> {
  await fillInput(page, 'Email', email);
  await fillInput(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

/** Signs in from a new browser context, which has its own storage and its own session on the server. */
export async function openSecondPhone(browser: Browser, credentials: Credentials): Promise<Page> {
  const page = await browser.newPage();
  await openApp(page);
  await submitSignIn(page, credentials);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  return page;
}

/** Ends the session of `tokens` on the server, as its expiry does. */
export async function revokeSession(page: Page, { tokens: { refreshToken } }: TestAccount): Promise<void> {
  await page.request.post(`${API_URL}/auth/logout`, { data: { refreshToken }, failOnStatusCode: true });
}
