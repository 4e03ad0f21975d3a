import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import type { Language } from '@/api/records';
import { NativeDatePicker } from '@/services/date-picker';
import { ServicesContext, type Services } from '@/services/services';
import type { RecordLists } from './factories';
import { createFakeApi, type FakeApi } from './fakes/fake-api';
import { createFakeDocuments } from './fakes/fake-documents';
import { createFakePhone, disposePhones } from './fakes/fake-phone';

interface RenderAppOptions {
  /** The account's records on the server. */
  records?: RecordLists;
  path?: string;
  language?: Language;
  isSignedIn?: boolean;
  api?: FakeApi;
  services?: Partial<Services>;
  now?: Date;
}

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes, store and sync over a fake API and storage, with fake timers. */
export async function renderApp({
  records = {},
  path = '/',
  language = 'en',
  isSignedIn = true,
  api = createFakeApi(),
  services: serviceOverrides,
  now = new Date('2027-01-09T08:45:00Z'),
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now });
  api.seedRecords(records);
  const phone = createFakePhone(api);
  const { tokenStorage, keyValueStorage, syncTriggers } = phone;
  await keyValueStorage.setItem('language', language);
  if (isSignedIn) await Promise.all([phone.signInAndSync(), advanceTime()]);
  await disposePhones();

  const documents = createFakeDocuments();
  const services: Services = {
    apiBaseUrl: api.apiBaseUrl,
    httpAdapter: api.httpAdapter,
    tokenStorage,
    keyValueStorage,
    syncTriggers,
    authorizeWithProvider: async () => null,
    DatePicker: NativeDatePicker,
    documents,
    ...serviceOverrides,
  };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>{children}</ServicesContext>
  );
  const { getPathname } = renderRouter(`${__dirname}/../app`, { initialUrl: path, wrapper });
  // The first pass restores the session; the second runs the effects of the screen that it mounts.
  await advanceTime();
  await advanceTime();

  async function triggerSync(): Promise<void> {
    act(() => syncTriggers.fireTrigger());
    await advanceTime();
  }

  return { api, documents, tokenStorage, keyValueStorage, triggerSync, getPathname };
}
