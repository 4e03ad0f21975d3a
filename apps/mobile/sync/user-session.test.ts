import {
  selectFirstPullProgress,
  selectIsFirstPullComplete,
  selectLastSyncedAt,
  selectOfflineSyncCount,
  selectSyncErrorCode,
  selectSyncIndicator,
} from '@/store/sync-selectors';
import { buildFarm, buildId, buildRainfall } from '@/test/factories';
import { createFakeApi, type FakeApi } from '@/test/fakes/fake-api';
import { createFakePhone, disposePhones, type FakePhone } from '@/test/fakes/fake-phone';

let api: FakeApi;
let phone: FakePhone;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T08:00:00.000Z') });
  api = createFakeApi();
  phone = createFakePhone(api);
});
afterEach(disposePhones);

describe('a first pull of three pages', () => {
  beforeEach(() => {
    api.seedRecords({ rainfall: Array.from({ length: 6000 }, (_, index) => buildRainfall({ id: buildId(index) })) });
  });

  it('changes the record tables once', async () => {
    phone.network.setFault('GET /sync/pull', 'timeout');
    await phone.signInAndSync();
    const recordCounts = new Set<number>();
    phone.getSession().store.subscribe(() => recordCounts.add(phone.getRecords('rainfall').length));
    phone.network.setFault('GET /sync/pull', null);

    await phone.syncNow();

    expect([...recordCounts]).toEqual([0, 6000]);
  });

  it('is incomplete, with its progress and cause, when the last page times out', async () => {
    phone.network.setFault('GET /sync/pull', 'timeout', 2);

    await phone.signInAndSync();

    expect(selectIsFirstPullComplete(phone.getState())).toBe(false);
    expect(selectFirstPullProgress(phone.getState())).toBe(5000);
    expect(selectSyncErrorCode(phone.getState())).toBe('timeout');
  });

  it('resumes from the last page received after a restart', async () => {
    phone.network.setFault('GET /sync/pull', 'timeout', 2);
    await phone.signInAndSync();
    phone.network.setFault('GET /sync/pull', null);

    await phone.restartApp();
    await phone.syncNow();

    expect(selectIsFirstPullComplete(phone.getState())).toBe(true);
    expect(selectFirstPullProgress(phone.getState())).toBe(1000);
    expect(phone.getRecords('rainfall')).toHaveLength(6000);
  });
});

describe('a synced session', () => {
  beforeEach(() => phone.signInAndSync());

  it('pushes an edit without being asked, and shows syncing meanwhile', async () => {
    const stall = api.stallResponse('POST /sync/push');

    await phone.getSession().saveRecords([{ recordType: 'farm', record: buildFarm() }]);
    await stall.requestHandled;

    expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'syncing', unsyncedCount: 1 });
  });

  it('retries a failed sync by itself', async () => {
    api.setOffline(true);
    await phone.saveAndSync({ farm: [buildFarm()] });
    api.setOffline(false);

    await jest.advanceTimersByTimeAsync(8000);

    expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'synced', unsyncedCount: 0 });
  });

  it('signals once when offline changes have synced', async () => {
    api.setOffline(true);
    await phone.saveAndSync({ farm: [buildFarm()] });
    api.setOffline(false);

    await phone.syncNow();
    await phone.syncNow();

    expect(selectOfflineSyncCount(phone.getState())).toBe(1);
  });

  it('signals when changes from before a restart have synced', async () => {
    api.setOffline(true);
    await phone.saveAndSync({ farm: [buildFarm()] });
    api.setOffline(false);

    await phone.restartApp();
    await phone.syncNow();

    expect(selectOfflineSyncCount(phone.getState())).toBe(1);
  });

  it('does not signal a routine sync', async () => {
    await phone.saveAndSync({ farm: [buildFarm()] });

    expect(selectOfflineSyncCount(phone.getState())).toBe(0);
  });

  it('does not signal when the offline change is rejected', async () => {
    api.setValidator(() => [{ field: 'name', code: 'invalid', message: 'Invalid' }]);
    api.setOffline(true);
    await phone.saveAndSync({ farm: [buildFarm()] });
    api.setOffline(false);

    await phone.syncNow();

    expect(selectOfflineSyncCount(phone.getState())).toBe(0);
  });

  it('remembers the last sync time after an offline restart', async () => {
    api.setOffline(true);
    jest.setSystemTime(new Date('2027-01-10T08:00:00.000Z'));

    await phone.restartApp();

    expect(selectLastSyncedAt(phone.getState())).toBe('2027-01-09T08:00:00.000Z');
  });

  it('stores no record data for a sync with nothing new', async () => {
    const setItem = jest.spyOn(phone.keyValueStorage, 'setItem');

    await phone.syncNow();

    expect(setItem).not.toHaveBeenCalledWith(expect.stringContaining(':data:'), expect.anything());
  });

  it('stores the record tables once for an edit, its push and its echo', async () => {
    const setItem = jest.spyOn(phone.keyValueStorage, 'setItem');

    await phone.saveAndSync({ farm: [buildFarm()] });

    expect(setItem.mock.calls.filter(([key]) => key.includes(':records:'))).toHaveLength(1);
  });
});
