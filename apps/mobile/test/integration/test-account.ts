import { randomUUID } from 'node:crypto';
import { getAdapter } from 'axios';
import { createAuthApi } from '@/api/auth-api';
import { createHttpClient } from '@/api/http-client';
import { createFakePhone, type FakePhone } from '@/test/fakes/fake-phone';

/** Signs up a new account on the real API. */
export async function createTestAccount(apiBaseUrl = process.env.INTEGRATION_API_URL) {
  if (!apiBaseUrl) throw new Error('Expected INTEGRATION_API_URL from the global setup');
  const server = { apiBaseUrl, httpAdapter: getAdapter('http') };
  const credentials = { email: `${randomUUID()}@example.com`, password: 'correct-horse' };
  await createAuthApi(createHttpClient(server)).signUp(credentials);

  return {
    credentials,
    /** Returns a new phone that has signed in and completed its first pull. */
    async addPhone(): Promise<FakePhone> {
      const phone = createFakePhone(server);
      await phone.signInAndSync(credentials);
      return phone;
    },
  };
}

export type TestAccount = Awaited<ReturnType<typeof createTestAccount>>;

/** Brings each phone online and syncs it, in order. */
export async function syncInOrder(...phones: FakePhone[]): Promise<void> {
  for (const phone of phones) {
    phone.network.setOffline(false);
    await phone.syncNow();
  }
}
