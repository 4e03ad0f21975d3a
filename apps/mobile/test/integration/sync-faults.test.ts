import type { PushRequest } from '@/api/types';
import { findDuplicateReferenceIds } from '@/domain/contract';
import { selectContractsBySeason } from '@/store/selectors/contracts';
import { selectPlanById } from '@/store/selectors/plans';
import { selectPortfolioBySeason } from '@/store/selectors/portfolio';
import { selectRejectedEdits, selectReplacedEdits, selectSyncIndicator } from '@/store/sync-selectors';
import {
  buildBaseCase,
  buildBudget,
  buildContract,
  buildCropPlan,
  buildId,
  buildRainfall,
  CONTRACT_ID,
  FARM_ID,
  PLAN_ID,
  SEASON_ID,
} from '@/test/factories';
import { parseBody } from '@/test/fakes/fake-http';
import { disposePhones, type FakePhone } from '@/test/fakes/fake-phone';
import { createTestAccount, syncInOrder } from './test-account';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

let phoneA: FakePhone;
let phoneB: FakePhone;

beforeEach(async () => {
  const account = await createTestAccount();
  phoneA = await account.addPhone();
  await phoneA.saveAndSync(buildBaseCase());
  phoneB = await account.addPhone();
});
afterEach(disposePhones);

/** Makes `edit` offline, stamped `ageMs` ago. The phone stays offline. */
async function editInPast(phone: FakePhone, ageMs: number, edit: () => Promise<void>): Promise<void> {
  phone.network.setOffline(true);
  phone.setClockSkew(-ageMs);
  await edit();
  await phone.syncNow();
  phone.setClockSkew(0);
}

it('delivers an offline edit that is older than the last pull of the other phone', async () => {
  await editInPast(phoneA, 2 * HOUR_MS, () => phoneA.saveAndSync({ rainfall: [buildRainfall({ mm: 12 })] }));

  await syncInOrder(phoneB, phoneA, phoneB);

  expect(phoneB.getRecords('rainfall')).toMatchObject([{ mm: 12 }]);
});

it("pulls a record that another phone pushed just before this phone's push", async () => {
  await phoneB.saveAndSync({ contract: [buildContract({ reference: 'K1' })] });

  await phoneA.saveAndSync({ rainfall: [buildRainfall()] });

  expect(phoneA.getRecords('contract')).toMatchObject([{ reference: 'K1' }]);
});

it('lets a later edit win against a phone whose clock is a year ahead', async () => {
  phoneA.setClockSkew(365 * DAY_MS);
  await phoneA.saveAndSync({ contract: [buildContract({ lockedPrice: 4000 })] });
  await phoneB.syncNow();
  expect(phoneB.getRecords('contract')).toMatchObject([{ lockedPrice: 4000 }]);

  await phoneB.saveAndSync({ contract: [buildContract({ lockedPrice: 4200 })] });
  await phoneA.syncNow();

  expect(phoneA.getRecords('contract')).toMatchObject([{ lockedPrice: 4200 }]);
  expect(phoneB.getRecords('contract')).toMatchObject([{ lockedPrice: 4200 }]);
});

it('keeps and syncs 120 ha that is saved while 100 ha is being pushed', async () => {
  const stall = phoneA.network.stallResponse('POST /sync/push');
  const firstSync = phoneA.saveAndSync({ cropPlan: [buildCropPlan({ hectares: 100 })] });
  await stall.requestHandled;

  await phoneA.getSession().saveRecords([{ recordType: 'cropPlan', record: buildCropPlan({ hectares: 120 }) }]);
  stall.releaseResponse();
  await firstSync;
  await phoneB.syncNow();

  expect(phoneA.getRecords('cropPlan')).toMatchObject([{ hectares: 120 }]);
  expect(phoneB.getRecords('cropPlan')).toMatchObject([{ hectares: 120 }]);
});

it('keeps a contract deleted on day 2 when an edit from day 1 arrives on day 200', async () => {
  await editInPast(phoneA, 200 * DAY_MS, () => phoneA.saveAndSync({ contract: [buildContract({ tonnes: 200 })] }));
  await syncInOrder(phoneA, phoneB);
  await editInPast(phoneB, 199 * DAY_MS, () => phoneB.saveAndSync({ contract: [buildContract({ tonnes: 250 })] }));
  await editInPast(phoneA, 198 * DAY_MS, () => phoneA.getSession().deleteRecord('contract', CONTRACT_ID));

  await syncInOrder(phoneA, phoneB, phoneA);

  expect(phoneA.getRecords('contract')).toMatchObject([{ deleted: true }]);
  expect(phoneB.getRecords('contract')).toMatchObject([{ deleted: true }]);
  expect(selectReplacedEdits(phoneB.getState())).toMatchObject([{ record: { tonnes: 250 } }]);
});

it('drops a plan added offline to a deleted farm, and unlinks its contract', async () => {
  const cropPlanId = buildId(1);
  phoneB.network.setOffline(true);
  await phoneA.getSession().deleteRecord('farm', FARM_ID);
  await phoneB.saveAndSync({
    cropPlan: [buildCropPlan({ id: cropPlanId })],
    budget: [buildBudget({ cropPlanId })],
    contract: [buildContract({ reference: 'K1', cropPlanId })],
  });

  await syncInOrder(phoneA, phoneB, phoneA);

  for (const state of [phoneA.getState(), phoneB.getState()]) {
    expect(selectPortfolioBySeason(state, SEASON_ID).totalCost.toFixed(2)).toBe('0.00');
    expect(selectContractsBySeason(state, SEASON_ID)).toMatchObject([{ reference: 'K1', cropPlanId: null }]);
  }
});

it("keeps another phone's 120 ha when a farm is deleted and the delete is undone", async () => {
  phoneA.network.setOffline(true);
  await phoneB.saveAndSync({ cropPlan: [buildCropPlan({ hectares: 120 })] });
  await phoneA.getSession().deleteRecord('farm', FARM_ID);
  await phoneA.getSession().restoreRecord('farm', FARM_ID);

  await syncInOrder(phoneA, phoneB);

  expect(selectPlanById(phoneA.getState(), PLAN_ID)?.hectares).toBe(120);
  expect(selectPlanById(phoneB.getState(), PLAN_ID)?.hectares).toBe(120);
});

it('syncs 12 and 8 mm, and keeps 501 mm with its reason', async () => {
  await phoneA.saveAndSync({ rainfall: [12, 501, 8].map((mm, index) => buildRainfall({ id: buildId(index), mm })) });
  await phoneB.syncNow();

  expect(phoneB.getRecords('rainfall')).toMatchObject([{ mm: 12 }, { mm: 8 }]);
  expect(selectSyncIndicator(phoneA.getState())).toEqual({ status: 'needsAttention', unsyncedCount: 1 });
  expect(selectRejectedEdits(phoneA.getState())).toMatchObject([
    { record: { mm: 501 }, errors: [{ field: 'mm', code: 'too_big' }] },
  ]);
});

it('has one record and no conflict after retrying a push whose response was lost', async () => {
  phoneA.network.setFault('POST /sync/push', 'lostResponse');
  await phoneA.saveAndSync({ rainfall: [buildRainfall({ mm: 12 })] });
  expect(selectSyncIndicator(phoneA.getState())).toEqual({ status: 'offline', unsyncedCount: 1 });
  phoneA.network.setFault('POST /sync/push', null);

  await syncInOrder(phoneA, phoneB);

  expect(phoneB.getRecords('rainfall')).toMatchObject([{ mm: 12 }]);
  expect(selectSyncIndicator(phoneA.getState())).toEqual({ status: 'synced', unsyncedCount: 0 });
});

it.each([
  [2000, [500, 500, 500, 500]],
  [2600, [500, 500, 500, 500, 500, 100]],
])('pushes %i records in bounded batches, and the second phone gets all', async (recordCount, expectedBatchSizes) => {
  const rainfall = Array.from({ length: recordCount }, (_, index) => buildRainfall({ id: buildId(index) }));

  await phoneB.saveAndSync({ rainfall });
  await phoneA.syncNow();

  const pushes = phoneB.network.getRequests('POST /sync/push');
  expect(pushes.map((request) => parseBody<PushRequest>(request).changes.length)).toEqual(expectedBatchSizes);
  expect(phoneA.getRecords('rainfall')).toHaveLength(recordCount);
});

it('accepts the reference of a deleted contract again', async () => {
  await phoneA.saveAndSync({ contract: [buildContract({ id: buildId(1), reference: 'K1' })] });
  await phoneA.getSession().deleteRecord('contract', buildId(1));

  await phoneA.saveAndSync({ contract: [buildContract({ id: buildId(2), reference: 'K1' })] });
  await phoneB.syncNow();

  expect(selectContractsBySeason(phoneB.getState(), SEASON_ID)).toMatchObject([{ id: buildId(2), reference: 'K1' }]);
});

it('keeps and flags a reference that two offline phones both created', async () => {
  phoneA.network.setOffline(true);
  phoneB.network.setOffline(true);
  await phoneA.saveAndSync({ contract: [buildContract({ id: buildId(1), reference: 'K2' })] });
  await phoneB.saveAndSync({ contract: [buildContract({ id: buildId(2), reference: 'K2' })] });

  await syncInOrder(phoneA, phoneB, phoneA);

  for (const state of [phoneA.getState(), phoneB.getState()]) {
    const duplicateIds = findDuplicateReferenceIds(selectContractsBySeason(state, SEASON_ID));
    expect([...duplicateIds].sort()).toEqual([buildId(1), buildId(2)]);
  }
});
