import type { Page } from '@playwright/test';
import type { Quote } from '@/api/records';
import { API_URL } from './addresses';

export const QUOTES_URL = `${API_URL}/market/quotes`;

/** Replaces the dev feed, whose prices and months change with the clock. A later call replaces an earlier one. */
export async function serveQuotes(page: Page, quotes: Quote[]): Promise<void> {
  await page.route(QUOTES_URL, (route) => route.fulfill({ json: quotes }));
}
