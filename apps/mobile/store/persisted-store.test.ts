import { buildId, buildRainfall, PLAN_ID } from '@/test/factories';
import { createFakeApi } from '@/test/fakes/fake-api';
import { createFakeKeyValueStorage } from '@/test/fakes/fake-key-value-storage';
import { createFakePhone, disposePhones, type FakePhone } from '@/test/fakes/fake-phone';
import storedStateV1 from '@/test/fixtures/stored-state-v1.json';
import { selectAccountEmail } from './account-slice';
import { recordTypes } from './data-state';
import { dataMigrations } from './migrations';
import { selectRejectedEdits, selectReplacedEdits, selectUnsyncedCount } from './sync-selectors';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T08:00:00.000Z') }));
afterEach(disposePhones);

function createPhone(entries: Record<string, string>, api = createFakeApi()): FakePhone {
  return createFakePhone(api, { keyValueStorage: createFakeKeyValueStorage(entries) });
}

/** Returns the fixture with `value` under each key that contains `keyPart`. */
function replaceEntry(keyPart: string, value: string): Record<string, string> {
  const keys = Object.keys(storedStateV1).filter((key) => key.includes(keyPart));
  return { ...storedStateV1, ...Object.fromEntries(keys.map((key) => [key, value])) };
}

async function expectUntouchedStorageError(phone: FakePhone): Promise<void> {
  const originalEntries = phone.keyValueStorage.getEntries();

  await phone.restartApp();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(phone.getManager().getState()).toEqual({ status: 'storageError' });
  expect(phone.keyValueStorage.getEntries()).toEqual(originalEntries);
}

// Installed apps hold this format. Never edit the fixture: a new format needs a migration and a fixture of its own.
describe('the stored state of version 1', () => {
  it('loads its records, unresolved edits and caches', async () => {
    const phone = createPhone(storedStateV1);

    await phone.restartApp();

    const state = phone.getState();
    expect(Object.keys(state.data.records).sort()).toEqual([...recordTypes].sort());
    expect(state.data.records.cropPlan[PLAN_ID]).toMatchObject({ hectares: 120, planPrice: 4150.15 });
    expect(selectUnsyncedCount(state)).toBe(2);
    expect(selectRejectedEdits(state)).toMatchObject([{ record: { mm: 501 }, errors: [{ code: 'too_big' }] }]);
    expect(selectReplacedEdits(state)).toMatchObject([{ record: { name: 'Welgelegen' } }]);
    expect(selectAccountEmail(state)).toBe('farmer@example.com');
  });

  it('pushes its pending edit', async () => {
    const api = createFakeApi();
    const phone = createPhone(storedStateV1, api);

    await phone.signInAndSync();

    expect(api.getRecords('cropPlan')).toMatchObject([{ hectares: 120, planPrice: 4150.15 }]);
  });

  it('is not serialised again at start', async () => {
    const phone = createPhone(storedStateV1);
    const setItem = jest.spyOn(phone.keyValueStorage, 'setItem');

    await phone.restartApp();
    await phone.syncNow();

    expect(setItem).not.toHaveBeenCalledWith(expect.stringContaining(':records:'), expect.anything());
  });
});

it('loads 12 000 records after a restart with a 2 MB limit per value', async () => {
  const phone = createPhone({});
  await phone.signInAndSync();
  phone.network.setOffline(true);
  const rainfall = Array.from({ length: 12_000 }, (_, index) => buildRainfall({ id: buildId(index) }));
  await phone.saveAndSync({ rainfall });

  await phone.restartApp();

  expect(phone.getRecords('rainfall')).toHaveLength(12_000);
  expect(selectUnsyncedCount(phone.getState())).toBe(12_000);
});

describe('storage is untouched', () => {
  afterEach(() => void delete dataMigrations[1]);

  it.each([0, 1, 4])('when reads fail after %i have succeeded', async (successCount) => {
    const phone = createPhone(storedStateV1);
    phone.keyValueStorage.failOperation('read', successCount);

    await expectUntouchedStorageError(phone);
  });

  it('when the records are corrupt JSON', async () => {
    await expectUntouchedStorageError(createPhone(replaceEntry(':data:chunk:records:', '{"farm":')));
  });

  it('when a migration throws', async () => {
    dataMigrations[1] = () => {
      throw new Error('Migration failed');
    };

    await expectUntouchedStorageError(createPhone(replaceEntry(':data:chunk:_persist:', '{"version":0}')));
  });

  it('when a newer version of the app wrote the state', async () => {
    await expectUntouchedStorageError(createPhone(replaceEntry(':data:chunk:_persist:', '{"version":999}')));
  });

  it('while a read takes 6 seconds, after which the state loads', async () => {
    const phone = createPhone(storedStateV1);
    const { getItem } = phone.keyValueStorage;
    jest.spyOn(phone.keyValueStorage, 'getItem').mockImplementation(async (key) => {
      if (key.includes(':records:')) await new Promise((resolve) => setTimeout(resolve, 6000));
      return getItem(key);
    });

    void phone.restartApp();
    await jest.advanceTimersByTimeAsync(5999);
    expect(phone.getManager().getState()).toEqual({ status: 'loading' });
    expect(phone.keyValueStorage.getEntries()).toEqual(storedStateV1);

    await jest.advanceTimersByTimeAsync(100);
    expect(selectUnsyncedCount(phone.getState())).toBe(2);
  });
});

it('loads the state when a failed read is retried', async () => {
  const phone = createPhone(storedStateV1);
  phone.keyValueStorage.failOperation('read', 1);
  await phone.restartApp();
  phone.keyValueStorage.clearFaults();

  await phone.getManager().restoreSession();

  expect(selectUnsyncedCount(phone.getState())).toBe(2);
});

it('loads the records when only the market cache is corrupt', async () => {
  const phone = createPhone(replaceEntry(':market:chunk:quotes:', '{'));

  await phone.restartApp();

  expect(phone.getState().market.quotes.items).toEqual([]);
  expect(phone.getRecords('cropPlan')).toHaveLength(1);
});
