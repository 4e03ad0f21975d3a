import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { getTestDatabaseUrl } from './test/integration/test-database';

const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
// A database of its own, because the server's tests replace the market data in theirs.
const databaseUrl = getTestDatabaseUrl('_browser');
const serverOptions = { reuseExistingServer: !process.env.CI, timeout: 600_000 };

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000 } },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-ZA',
    timezoneId: 'Africa/Johannesburg',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-gpu', '--font-render-hinting=none'] },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screens.ts' },
  ],
  webServer: [
    {
      ...serverOptions,
      command: 'npm run dev --prefix ../api',
      url: `${API_URL}/health`,
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), DATABASE_URL: databaseUrl, AUTH_REQUESTS_PER_MINUTE: '100000' },
    },
    {
      ...serverOptions,
      // Metro's cache keeps the EXPO_PUBLIC_API_PORT of an earlier export, so it is cleared.
      // Without --output-dir, Expo reads `dev` as the value of --clear.
      command: `expo export --clear --platform web --output-dir dist dev && serve --single --no-clipboard --listen ${PREVIEW_PORT} dev/dist`,
      url: PREVIEW_URL,
      env: { EXPO_PUBLIC_API_PORT: String(API_PORT), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
    },
  ],
});
