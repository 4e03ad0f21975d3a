import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { createI18n } from '@/i18n/i18n';
import type { RecordLists } from '@/test/factories';
import { createAccount, openApp, type TestAccount } from './account';

export interface ScreenState {
  name: string;
  path: string;
  /** Omit it for a screen before sign-in. */
  records?: RecordLists;
  /** Runs before the app loads, for example to intercept a request. */
  setUp?: (page: Page) => Promise<unknown>;
  /** Brings the loaded screen into the state to capture. */
  prepare?: (page: Page, t: TFunction, account: TestAccount) => Promise<unknown>;
  /** Runs after each resize, which closes a dropdown's menu. */
  openMenu?: (page: Page, t: TFunction) => Promise<unknown>;
}

const LANGUAGES = ['en', 'af'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const MAX_IMAGE_HEIGHT = 1800;
/** Lets entry animations and measured layouts finish. */
const LAYOUT_DELAY_MS = 300;

/** Returns the height of the content that is scrolled out of view. */
function measureOverflowHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
    const scrollViews = [...root.querySelectorAll('div')].filter((div) => getComputedStyle(div).overflowY === 'auto');
    return Math.max(0, ...scrollViews.map((div) => div.scrollHeight - div.clientHeight));
  });
}

function findTruncatedAmounts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
      .filter((text) => /^−?R?\d/.test(text.innerText) && text.scrollWidth > text.clientWidth && text.clientWidth > 0)
      .map((text) => text.innerText),
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // These concern the preview's HTML document and keyboard scrolling, which a phone does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`));
}

/** Saves each state in both languages, schemes and widths, and fails on a crash, a truncated amount or an axe finding. */
export function captureScreens(states: ScreenState[]): void {
  for (const { name, path, records, setUp, prepare, openMenu } of states) {
    for (const language of LANGUAGES) {
      test(`${name} ${language}`, async ({ page }) => {
        const account = await createAccount(records);
        await setUp?.(page);
        await openApp(page, { account: records && account, path, language });
        await expect(page.getByRole('heading').first()).toBeVisible();
        if (!setUp) await page.waitForLoadState('networkidle');
        const { t } = createI18n(language);
        await prepare?.(page, t, account);

        for (const [index, { width, height }] of VIEWPORTS.entries()) {
          await page.setViewportSize({ width, height });
          await page.waitForTimeout(LAYOUT_DELAY_MS);
          const fullHeight = Math.min(height + (await measureOverflowHeight(page)), MAX_IMAGE_HEIGHT);
          await page.setViewportSize({ width, height: fullHeight });
          await openMenu?.(page, t);
          // A phone has no hover tint.
          await page.mouse.move(0, 0);
          for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(LAYOUT_DELAY_MS);
            await page.screenshot({
              path: `screenshots/${name}/${language}-${width}-${colorScheme}.png`,
              animations: 'disabled',
            });
            if (index === 0 && language === 'en') expect.soft(await findSeriousViolations(page)).toEqual([]);
          }
          expect.soft(await findTruncatedAmounts(page)).toEqual([]);
        }
        await expect(page.getByText(t('common.crash.message'), { exact: true })).toBeHidden();
      });
    }
  }
}
