import type { Farm } from '@/api/records';
import { selectRejectedEdits, selectReplacedEdits, selectSyncIndicator } from '@/store/sync-selectors';
import { buildBaseCase, buildFarm, buildId, FARM_ID, OWNER_ID } from '@/test/factories';
import { createFakeApi, type FakeApi } from '@/test/fakes/fake-api';
import { createFakePhone, disposePhones, type FakePhone } from '@/test/fakes/fake-phone';

let api: FakeApi;
let phone: FakePhone;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T08:00:00.000Z') });
  api = createFakeApi();
  api.seedRecords(buildBaseCase());
  phone = createFakePhone(api);
  await phone.signInAndSync();
});
afterEach(disposePhones);

function saveFarms(...overridesList: Partial<Farm>[]): Promise<void> {
  return phone
    .getSession()
    .saveRecords(overridesList.map((overrides) => ({ recordType: 'farm', record: buildFarm(overrides) })));
}

describe('saveRecords', () => {
  it('stamps a new record synchronously', () => {
    void phone.getSession().saveRecords([{ recordType: 'farm', record: { id: buildId(1), name: 'Welgelegen' } }]);

    expect(phone.getState().data.records.farm[buildId(1)]).toEqual({
      id: buildId(1),
      name: 'Welgelegen',
      ownerId: OWNER_ID,
      createdAt: '2027-01-09T08:00:00.000Z',
      updatedAt: '2027-01-09T08:00:00.000Z',
      deleted: false,
    });
  });

  it('gives new records increasing createdAt values within and across calls', async () => {
    await saveFarms({ id: buildId(3) }, { id: buildId(2) });
    await saveFarms({ id: buildId(1) });

    expect(phone.getRecords('farm').slice(1)).toMatchObject([
      { id: buildId(3), createdAt: '2027-01-09T08:00:00.000Z' },
      { id: buildId(2), createdAt: '2027-01-09T08:00:00.001Z' },
      { id: buildId(1), createdAt: '2027-01-09T08:00:00.002Z' },
    ]);
  });

  it('keeps createdAt and advances updatedAt for two edits in one millisecond', async () => {
    await saveFarms({ name: 'First' });
    await saveFarms({ name: 'Second' });

    expect(phone.getRecords('farm')).toMatchObject([
      { createdAt: '2026-09-01T08:00:00.000Z', updatedAt: '2027-01-09T08:00:00.001Z' },
    ]);
  });

  it.each([
    ['keeps a field that a later release added', 'soilType', 'Loam'],
    ['clears a known field that the edit omits', 'notes', undefined],
  ])('%s', async (_description, fieldName, expected) => {
    api.seedRecords({ farm: [buildFarm({ updatedAt: '2027-01-08T08:00:00.000Z', [fieldName]: 'Loam' })] });
    await phone.syncNow();

    await saveFarms({ name: 'Welgelegen' });
    await phone.syncNow();

    const storedFarm: Record<string, unknown> = { ...api.getRecords('farm')[0] };
    expect([storedFarm.name, storedFarm[fieldName]]).toEqual(['Welgelegen', expected]);
  });

  it('corrects a slow device clock by the last server time', async () => {
    phone.setClockSkew(-3_600_000);
    await phone.syncNow();

    await saveFarms({ name: 'Welgelegen' });

    expect(phone.getRecords('farm')).toMatchObject([{ updatedAt: '2027-01-09T08:00:00.000Z' }]);
  });

  it('does not resolve before the write has finished', async () => {
    const handleSaved = jest.fn();
    phone.keyValueStorage.stallOperation('write');

    void saveFarms({ name: 'Welgelegen' }).then(handleSaved);
    await jest.advanceTimersByTimeAsync(10_000);
    phone.keyValueStorage.clearFaults();

    expect(handleSaved).not.toHaveBeenCalled();
  });

  it('rejects when the write fails, and still pushes the edit', async () => {
    phone.keyValueStorage.failOperation('write');

    await expect(saveFarms({ name: 'Welgelegen' })).rejects.toMatchObject({ name: 'StorageError' });
    await jest.advanceTimersByTimeAsync(100);

    expect(selectSyncIndicator(phone.getState()).status).toBe('needsAttention');
    expect(api.getRecords('farm')).toMatchObject([{ name: 'Welgelegen' }]);
  });
});

it('queues only the parent when a farm is deleted', async () => {
  api.setOffline(true);

  await phone.getSession().deleteRecord('farm', FARM_ID);

  expect(phone.getRecords('farm')).toMatchObject([{ name: 'Rietfontein', deleted: true }]);
  expect(Object.keys(phone.getState().data.outbox)).toEqual([`farm:${FARM_ID}`]);
});

describe('a rejected edit', () => {
  beforeEach(async () => {
    api.setValidator(() => [{ field: 'name', code: 'too_big', message: 'Too long' }]);
    await phone.saveAndSync({ farm: [buildFarm({ name: 'Welgelegen' })] });
    api.setValidator(() => []);
  });

  it('keeps its reason across a restart and is not sent again', async () => {
    await phone.restartApp();
    await phone.syncNow();

    expect(selectRejectedEdits(phone.getState())).toMatchObject([
      { recordType: 'farm', record: { name: 'Welgelegen' }, errors: [{ field: 'name', code: 'too_big' }] },
    ]);
    expect(api.getRequests('POST /sync/push')).toHaveLength(1);
  });

  it('syncs once it is edited again', async () => {
    await phone.saveAndSync({ farm: [buildFarm({ name: 'Doornkop' })] });

    expect(api.getRecords('farm')).toMatchObject([{ name: 'Doornkop' }]);
  });

  it('syncs once it is retried', async () => {
    await phone.getSession().retryRejectedEdit('farm', FARM_ID);
    await phone.syncNow();

    expect(api.getRecords('farm')).toMatchObject([{ name: 'Welgelegen' }]);
  });

  it("returns to the server's version when discarded during a pull", async () => {
    const stall = api.stallResponse('GET /sync/pull');
    void phone.syncNow();
    await stall.requestHandled;

    await phone.getSession().discardRejectedEdit('farm', FARM_ID);
    stall.releaseResponse();
    await phone.syncNow();

    expect(phone.getRecords('farm')).toMatchObject([{ name: 'Rietfontein' }]);
    expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'synced', unsyncedCount: 0 });
  });
});

describe('a replaced edit', () => {
  beforeEach(async () => {
    api.seedRecords({ farm: [buildFarm({ name: 'Doornkop', updatedAt: '2027-01-09T08:01:00.000Z' })] });
    await phone.saveAndSync({ farm: [buildFarm({ name: 'Welgelegen' })] });
  });

  it('is listed beside the winning version across a restart', async () => {
    await phone.restartApp();

    expect(selectReplacedEdits(phone.getState())).toMatchObject([
      { recordType: 'farm', record: { name: 'Welgelegen' }, currentRecord: { name: 'Doornkop' } },
    ]);
    expect(selectSyncIndicator(phone.getState()).status).toBe('needsAttention');
  });

  it('wins when it is restored', async () => {
    await phone.getSession().restoreReplacedEdit('farm', FARM_ID);
    await phone.syncNow();

    expect(api.getRecords('farm')).toMatchObject([{ name: 'Welgelegen' }]);
    expect(selectReplacedEdits(phone.getState())).toEqual([]);
  });

  it('leaves the winning version when it is dismissed', async () => {
    await phone.getSession().dismissReplacedEdit('farm', FARM_ID);

    expect(phone.getRecords('farm')).toMatchObject([{ name: 'Doornkop' }]);
    expect(selectReplacedEdits(phone.getState())).toEqual([]);
  });
});
