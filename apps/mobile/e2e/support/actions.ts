import { expect, type Locator, type Page } from '@playwright/test';
import { API_URL } from './addresses';

const HOVER_TIMEOUT_MS = 2000;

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

/**
 * A click keeps the first element that it resolves. A sheet is invisible until its animation starts, so that element
 * can be a control of the same name below it. Hovering resolves the locator again until nothing covers the match.
 */
async function pressUncovered(locator: Locator): Promise<void> {
  await expect(() => locator.hover({ timeout: HOVER_TIMEOUT_MS })).toPass();
  await locator.click();
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return pressUncovered(page.getByRole('button', { name, exact: true }).last());
}

export function pressTab(page: Page, name: string): Promise<void> {
  return pressUncovered(page.getByRole('tab', { name, exact: true }).last());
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
