import { selectIsSignInRequired, selectSyncIndicator } from '@/store/sync-selectors';
import { buildBaseCase, buildContract, buildCropPlan, buildRainfall } from '@/test/factories';
import { disposePhones } from '@/test/fakes/fake-phone';
import { runOperatorCommand, startApi, type ApiProcess } from './api-process';
import { createTestAccount } from './test-account';
import { backUpDatabase, getTestDatabaseUrl, restoreDatabase } from './test-database';

// A restore affects every account, so this file has its own database and server.
const databaseUrl = getTestDatabaseUrl('_restore');

let api: ApiProcess;

beforeAll(async () => {
  api = await startApi(databaseUrl);
});
afterAll(async () => {
  await disposePhones();
  await api.stopApi();
});

it("regains today's records from the phones after a restore of yesterday's backup", async () => {
  const account = await createTestAccount(api.apiBaseUrl);
  const phoneA = await account.addPhone();
  const phoneB = await account.addPhone();
  await phoneA.saveAndSync(buildBaseCase({ contract: [buildContract()] }));
  const backup = await backUpDatabase(databaseUrl);
  await phoneA.saveAndSync({ rainfall: [buildRainfall({ mm: 12 })], contract: [buildContract({ deleted: true })] });
  await phoneB.saveAndSync({ cropPlan: [buildCropPlan({ hectares: 120 })] });

  await restoreDatabase(databaseUrl, backup);
  await runOperatorCommand(databaseUrl, 'after-restore');
  const newPhone = await account.addPhone();
  await phoneA.syncNow();
  expect(newPhone.getRecords('rainfall')).toEqual([]);
  expect(selectIsSignInRequired(phoneA.getState())).toBe(true);

  await phoneB.signInAndSync(account.credentials);
  await phoneA.signInAndSync(account.credentials);
  await newPhone.syncNow();

  for (const phone of [phoneA, phoneB, newPhone]) {
    expect(phone.getRecords('rainfall')).toMatchObject([{ mm: 12 }]);
    expect(phone.getRecords('cropPlan')).toMatchObject([{ hectares: 120 }]);
    expect(phone.getRecords('contract')).toMatchObject([{ deleted: true }]);
    expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'synced', unsyncedCount: 0 });
  }
});
