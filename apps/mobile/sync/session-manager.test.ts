import { selectAccount, selectAccountEmail } from '@/store/account-slice';
import { selectIsSignInRequired, selectSyncIndicator, selectUnsyncedCount } from '@/store/sync-selectors';
import { buildFarm, OWNER_ID } from '@/test/factories';
import { FAKE_RECOVERY_CODE, OWNER_CREDENTIALS } from '@/test/fakes/fake-accounts';
import { createFakeApi, type FakeApi } from '@/test/fakes/fake-api';
import { createFakePhone, disposePhones, type FakePhone } from '@/test/fakes/fake-phone';
import { createFakeTokenStorage } from '@/test/fakes/fake-token-storage';

let api: FakeApi;
let phone: FakePhone;

beforeEach(async () => {
  api = createFakeApi();
  phone = createFakePhone(api);
  await phone.getManager().restoreSession();
});
afterEach(disposePhones);

async function queueOfflineFarm(): Promise<void> {
  await phone.signInAndSync();
  phone.network.setOffline(true);
  await phone.saveAndSync({ farm: [buildFarm({ name: 'Rietfontein' })] });
}

describe('signing in', () => {
  it('starts signed out on a new phone', () => {
    expect(phone.getManager().getState()).toEqual({ status: 'signedOut' });
  });

  it('notifies subscribers after sign-up', async () => {
    const manager = phone.getManager();
    const statuses: string[] = [];
    manager.subscribe(() => statuses.push(manager.getState().status));

    await manager.signUp({ email: 'new@example.com', password: 'correct-horse' });

    expect(statuses).toEqual(['signedIn']);
  });

  it('stays signed out when the credentials are refused', async () => {
    const signIn = phone.getManager().signIn({ ...OWNER_CREDENTIALS, password: 'incorrect' });

    await expect(signIn).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(phone.getManager().getState()).toEqual({ status: 'signedOut' });
  });

  it('stays signed out when the active user cannot be stored', async () => {
    phone.keyValueStorage.failOperation('write');

    await expect(phone.signInAndSync()).rejects.toMatchObject({ name: 'StorageError' });
    expect(phone.getManager().getState()).toEqual({ status: 'signedOut' });
  });

  it('signs in through a listed provider and loads the account', async () => {
    api.setProviders([{ id: 'co-op', name: 'Co-op', issuer: 'https://id.invalid', clientId: 'siloplan' }]);
    api.addUser({ id: OWNER_ID, email: 'member@example.com' });

    await phone.getManager().signInWithProvider({ providerId: 'co-op', idToken: 'token', nonce: 'nonce' });
    await phone.getSession().refreshAccount();

    expect(selectAccount(phone.getState())).toEqual({
      email: 'member@example.com',
      hasPassword: false,
      hasRecoveryCode: false,
    });
  });

  it('signs in with a recovery code', async () => {
    api.addUser({ id: OWNER_ID, ...OWNER_CREDENTIALS, recoveryCode: FAKE_RECOVERY_CODE });
    const { email } = OWNER_CREDENTIALS;

    await phone.getManager().recoverAccount({ email, recoveryCode: FAKE_RECOVERY_CODE, newPassword: 'new-password' });

    expect(phone.getSession().userId).toBe(OWNER_ID);
  });
});

describe('restoring a session', () => {
  it('restores the records, the outbox and the email while offline', async () => {
    await queueOfflineFarm();

    await phone.restartApp();
    await phone.syncNow();

    expect(phone.getRecords('farm')).toMatchObject([{ name: 'Rietfontein' }]);
    expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'offline', unsyncedCount: 1 });
    expect(selectAccountEmail(phone.getState())).toBe('farmer@example.com');
  });

  it('opens one session when called twice', async () => {
    await phone.signInAndSync();
    const manager = phone.getManager();
    await manager.dispose();

    await Promise.all([manager.restoreSession(), manager.restoreSession()]);

    expect(phone.syncTriggers.getListenerCount()).toBe(1);
  });

  it('prompts to sign in and keeps the outbox when the secure store throws', async () => {
    await queueOfflineFarm();
    phone.tokenStorage.setFailing(true);

    await phone.restartApp();

    expect(selectIsSignInRequired(phone.getState())).toBe(true);
    expect(selectUnsyncedCount(phone.getState())).toBe(1);
  });

  it('syncs after sign-in even while the secure store throws', async () => {
    phone.tokenStorage.setFailing(true);
    await phone.signInAndSync();

    await phone.saveAndSync({ farm: [buildFarm()] });

    expect(api.getRecords('farm')).toHaveLength(1);
  });

  it('ignores and clears a token that survived a reinstall', async () => {
    const reinstalledPhone = createFakePhone(api, { tokenStorage: createFakeTokenStorage(api.issueTokens()) });

    await reinstalledPhone.getManager().restoreSession();

    expect(reinstalledPhone.getManager().getState()).toEqual({ status: 'signedOut' });
    expect(await reinstalledPhone.tokenStorage.readTokens()).toBeNull();
  });

  it("never syncs the active user's store with another user's tokens", async () => {
    await phone.signInAndSync();
    const otherUserId = api.addUser({});
    api.seedRecords({ farm: [buildFarm({ ownerId: otherUserId })] });
    await phone.tokenStorage.writeTokens(api.issueTokens(otherUserId));

    await phone.restartApp();
    await phone.syncNow();

    expect(selectIsSignInRequired(phone.getState())).toBe(true);
    expect(phone.getRecords('farm')).toEqual([]);
  });
});

describe('signing out', () => {
  it('removes everything from the phone when all changes are synced', async () => {
    await phone.signInAndSync();
    await phone.saveAndSync({ farm: [buildFarm()] });

    await phone.getManager().signOut();

    expect(phone.keyValueStorage.getEntries()).toEqual({});
    expect(await phone.tokenStorage.readTokens()).toBeNull();
    expect(phone.syncTriggers.getListenerCount()).toBe(0);
    expect(api.getRequests('POST /auth/logout')).toHaveLength(1);
  });

  it('keeps synced records after the session expired, since a restored server may lack them', async () => {
    await phone.signInAndSync();
    await phone.saveAndSync({ farm: [buildFarm()] });
    api.revokeSessions();
    await phone.syncNow();

    await phone.getManager().signOut();

    expect(Object.values(phone.keyValueStorage.getEntries()).join()).toContain('Rietfontein');
  });

  it("keeps unsynced changes for the user's next sign-in", async () => {
    await queueOfflineFarm();
    await phone.getManager().signOut();
    await phone.restartApp();
    phone.network.setOffline(false);

    await phone.signInAndSync();

    expect(api.getRecords('farm')).toMatchObject([{ name: 'Rietfontein' }]);
  });

  it('stores nothing from a response that arrives afterwards', async () => {
    api.seedRecords({ farm: [buildFarm()] });
    const stall = phone.network.stallResponse('GET /sync/pull');
    const firstSync = phone.signInAndSync();
    await stall.requestHandled;

    await phone.getManager().signOut();
    stall.releaseResponse();
    await firstSync;

    expect(phone.keyValueStorage.getEntries()).toEqual({});
  });

  it('rejects a save on the closed session', async () => {
    await phone.signInAndSync();
    const session = phone.getSession();
    await phone.getManager().signOut();

    const save = session.saveRecords([{ recordType: 'farm', record: buildFarm() }]);

    await expect(save).rejects.toMatchObject({ name: 'StorageError' });
  });
});

describe('deleting the account', () => {
  it('clears the phone, including unsynced changes', async () => {
    await queueOfflineFarm();
    phone.network.setOffline(false);

    await phone.getManager().deleteAccount();

    expect(api.hasUser(OWNER_ID)).toBe(false);
    expect(phone.getManager().getState()).toEqual({ status: 'signedOut' });
    expect(phone.keyValueStorage.getEntries()).toEqual({});
  });

  it('keeps everything when the server is unreachable', async () => {
    await queueOfflineFarm();

    await expect(phone.getManager().deleteAccount()).rejects.toMatchObject({ code: 'network_error' });
    await phone.restartApp();

    expect(phone.getRecords('farm')).toHaveLength(1);
  });
});
