import type { Response } from 'supertest';
import { onTestFinished, test } from 'vitest';
import { startTestApi, type TestApi, type TestUser } from './test-api.js';

/** `it` with one API per file, and a newly signed-up user per test. */
export const it = test.extend<{ api: TestApi; user: TestUser }>({
  api: [
    // oxlint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const api = await startTestApi();
      await use(api);
      await api.close();
    },
    { scope: 'file' },
  ],
  user: async ({ api }, use) => use(await api.signUp()),
});

/** Starts an API with its own options, and closes it when the current test ends. */
export async function startApiForTest(options: Parameters<typeof startTestApi>[0]): Promise<TestApi> {
  const api = await startTestApi(options);
  onTestFinished(() => api.close());
  return api;
}

/** Returns the response's status and error code, as in "401 unauthorized". */
export async function getError(request: PromiseLike<Response>): Promise<string> {
  const { status, body } = await request;
  return `${status} ${body.code}`;
}
