import { selectAccount } from '@/store/account-slice';
import { recordTypes } from '@/store/data-state';
import { selectIsSignInRequired, selectSyncIndicator } from '@/store/sync-selectors';
import * as factories from '@/test/factories';
import { disposePhones, type FakePhone } from '@/test/fakes/fake-phone';
import { createTestAccount, type TestAccount } from './test-account';

let account: TestAccount;
let phone: FakePhone;

beforeEach(async () => {
  account = await createTestAccount();
  phone = await account.addPhone();
});
afterEach(disposePhones);

it('returns every record type with the content that was pushed', async () => {
  const recordLists = factories.buildBaseCase({
    settings: [factories.buildSettings({ ownerId: phone.getSession().userId })],
    farm: [factories.buildFarm({ name: " Môreson 🌽 'n plaas ", notes: 'Line 1\nLine 2' })],
    cropPlan: [factories.buildCropPlan({ hectares: 12.3456, planPriceSetAt: '2026-10-01T08:00:00.123Z' })],
    costLine: [factories.buildCostLine()],
    contract: [factories.buildContract({ appliesToCrop: false })],
    rainfall: [factories.buildRainfall()],
    customSiloBasis: [factories.buildCustomSiloBasis({ basis: -12.5 })],
    farmInputPrice: [factories.buildFarmInputPrice()],
    overheadCost: [factories.buildOverheadCost()],
  });

  await phone.saveAndSync(recordLists);
  const secondPhone = await account.addPhone();

  const stamps = { ownerId: phone.getSession().userId, createdAt: expect.any(String), updatedAt: expect.any(String) };
  for (const recordType of recordTypes) {
    expect(secondPhone.getRecords(recordType)).toMatchObject([{ ...recordLists[recordType]?.[0], ...stamps }]);
  }
});

it('answers 304 for silos whose ETag is cached', async () => {
  const { api } = phone.getSession();
  const firstResponse = await api.fetchMarketResource('silos', null);

  expect(firstResponse?.etag).toEqual(expect.any(String));
  expect(await api.fetchMarketResource('silos', firstResponse?.etag ?? null)).toBeNull();
});

it('refreshes an access token that the server no longer accepts', async () => {
  const tokens = await phone.tokenStorage.readTokens();
  if (!tokens) throw new Error('Expected stored tokens');
  await phone.tokenStorage.writeTokens({ ...tokens, accessToken: 'expired' });

  await phone.restartApp();
  await phone.syncNow();

  expect(phone.network.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(selectSyncIndicator(phone.getState()).status).toBe('synced');
});

it('reports refused credentials', async () => {
  const signIn = phone.getManager().signIn({ ...account.credentials, password: 'incorrect' });

  await expect(signIn).rejects.toMatchObject({ code: 'invalid_credentials' });
});

it('signs out only the other phones when the password changes', async () => {
  const secondPhone = await account.addPhone();

  await phone.getSession().api.changePassword({ currentPassword: 'correct-horse', newPassword: 'battery-staple' });
  await Promise.all([phone.syncNow(), secondPhone.syncNow()]);

  expect(selectIsSignInRequired(phone.getState())).toBe(false);
  expect(selectIsSignInRequired(secondPhone.getState())).toBe(true);
});

it('signs in with a recovery code, which is then spent', async () => {
  const { email } = account.credentials;
  const { recoveryCode } = await phone.getSession().api.createRecoveryCode({ currentPassword: 'correct-horse' });
  await phone.getManager().signOut();

  await phone.getManager().recoverAccount({ email, recoveryCode, newPassword: 'battery-staple' });
  await phone.getSession().refreshAccount();

  expect(selectAccount(phone.getState())).toEqual({ email, hasPassword: true, hasRecoveryCode: false });
});

it('deletes the account on the server and on the phone', async () => {
  await phone.saveAndSync(factories.buildBaseCase());

  await phone.getManager().deleteAccount();

  expect(phone.keyValueStorage.getEntries()).toEqual({});
  await expect(account.addPhone()).rejects.toMatchObject({ code: 'invalid_credentials' });
});
