import type { Page } from '@playwright/test';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import type { Language } from '@/api/records';
import type { SessionTokens } from '@/api/types';
import type { RecordLists } from '@/test/factories';
import { API_URL } from './addresses';

export interface TestAccount {
  email: string;
  password: string;
  tokens: SessionTokens;
}

const PUSH_BATCH_SIZE = 500;

const apiClient = axios.create({ baseURL: API_URL, proxy: false });

/** Stores `recordLists` on the server as the latest edits of another phone. */
export async function pushRecords({ tokens }: TestAccount, recordLists: RecordLists): Promise<void> {
  const stamp = { ownerId: tokens.userId, updatedAt: new Date().toISOString() };
  const changes = Object.entries(recordLists).flatMap(([recordType, records]) =>
    records.map((record) => ({
      recordType,
      record: { ...record, ...stamp, id: recordType === 'settings' ? tokens.userId : record.id },
    })),
  );
  for (let index = 0; index < changes.length; index += PUSH_BATCH_SIZE) {
    const { data } = await apiClient.post<{ results: { status: string }[] }>(
      '/sync/push',
      { changes: changes.slice(index, index + PUSH_BATCH_SIZE) },
      { headers: { Authorization: `Bearer ${tokens.accessToken}` } },
    );
    const failure = data.results.find(({ status }) => status !== 'applied');
    if (failure) throw new Error(`Push did not apply a seed record: ${JSON.stringify(failure)}`);
  }
}

export async function pullRecords(page: Page, { tokens }: TestAccount, recordType: string): Promise<unknown[]> {
  const response = await page.request.get(`${API_URL}/sync/pull`, {
    headers: { Authorization: `Bearer ${tokens.accessToken}` },
  });
  const { changes }: { changes: { recordType: string; record: unknown }[] } = await response.json();
  return changes.filter((change) => change.recordType === recordType).map(({ record }) => record);
}

export async function createAccount(recordLists: RecordLists = {}): Promise<TestAccount> {
  const credentials = { email: `farmer-${randomUUID().slice(0, 8)}@example.com`, password: 'mielies-en-sojabone' };
  const { data: tokens } = await apiClient.post<SessionTokens>('/auth/signup', credentials);
  const account = { ...credentials, tokens };
  await pushRecords(account, recordLists);
  return account;
}

interface OpenAppOptions {
  /** Omit it to open the app signed out. */
  account?: TestAccount;
  path?: string;
  language?: Language;
}

/** Opens the preview with the storage that a phone has after `account` signed in. */
export async function openApp(page: Page, { account, path = '/', language = 'en' }: OpenAppOptions = {}) {
  const session = account && {
    'active-user-id': account.tokens.userId,
    'session-tokens': JSON.stringify(account.tokens),
  };
  await page.addInitScript(
    (entries) => {
      // Runs on every load, and must not undo a sign-out on reload.
      if (localStorage.length === 0) Object.assign(localStorage, entries);
    },
    { language, ...session },
  );
  await page.goto(path);
}

/** Creates an account that holds `recordLists`, and opens the app signed in to it. */
export async function openAppWithRecords(page: Page, recordLists: RecordLists, path = '/'): Promise<TestAccount> {
  const account = await createAccount(recordLists);
  await openApp(page, { account, path });
  return account;
}
