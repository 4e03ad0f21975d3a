import type { Locator, Page } from '@playwright/test';
import { API_URL } from './addresses';

// Screens below the current one stay in the document, so each locator takes the last visible match.

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export function getInput(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true }).last();
}

export function fillInput(page: Page, label: string, text: string): Promise<void> {
  return getInput(page, label).fill(text);
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export function pressTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).last().click();
}

export function openDropdown(page: Page, label: string): Promise<void> {
  return pressButton(page, new RegExp(`^${label}: `));
}

export async function selectOption(page: Page, label: string, optionLabel: string): Promise<void> {
  await openDropdown(page, label);
  await page.getByTestId('dropdown-item').getByText(optionLabel, { exact: true }).click();
}

/** Cuts or restores the connection to the API. The preview still loads, as an installed app does. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const apiPattern = `${API_URL}/**`;
  if (isOffline) await page.context().route(apiPattern, (route) => route.abort('internetdisconnected'));
  else await page.context().unroute(apiPattern);
}

/** Signals a return to the foreground, which starts a sync. */
export async function triggerSync(page: Page): Promise<void> {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
