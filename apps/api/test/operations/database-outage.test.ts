import { describe, expect, it } from 'vitest';
import { DatabaseProxy } from '../support/database-proxy.js';
import { getError, startApiForTest } from '../support/fixtures.js';
import { buildChange, buildChanges, editChange, LATER } from '../support/record-factory.js';
import { pullChanges, pullPage, pushChanges } from '../support/sync-requests.js';

async function startProxiedApi() {
  const proxy = await DatabaseProxy.start();
  const api = await startApiForTest({ environment: { DATABASE_URL: proxy.databaseUrl } });
  return { proxy, api, user: await api.signUp() };
}

describe('a database outage', () => {
  it('fails /health until the database returns', async () => {
    const { proxy, api } = await startProxiedApi();

    proxy.goOffline();
    expect(await getError(api.http.get('/health'))).toBe('503 service_unavailable');

    await proxy.goOnline();
    await api.http.get('/health').expect(200, { status: 'ok' });
  });

  it('answers 503 instead of a 401 that would sign the phone out', async () => {
    const { proxy, api, user } = await startProxiedApi();

    proxy.goOffline();

    expect(await getError(user.http.get('/sync/pull'))).toBe('503 service_unavailable');
    expect(await getError(api.postRefresh(user.refreshToken))).toBe('503 service_unavailable');
    expect(await getError(api.postLogin(user.email))).toBe('503 service_unavailable');
  });

  it.each(['BEGIN', 'insert into `rainfall_records`', 'COMMIT'])(
    'keeps exactly the acknowledged records when it interrupts a push at %s',
    async (sqlFragment) => {
      const { proxy, user } = await startProxiedApi();
      const acknowledgedChanges = buildChanges(user);
      await pushChanges(user, acknowledgedChanges);

      const pendingError = getError(user.http.post('/sync/push').send({ changes: buildChanges(user) }));
      await proxy.holdStatement(sqlFragment);
      proxy.goOffline();

      expect(await pendingError).toBe('503 service_unavailable');
      await proxy.goOnline();
      expect(await pullChanges(user)).toEqual(acknowledgedChanges);
    },
  );
});

describe('a slow database connection', () => {
  it('gives a pull one snapshot when a push commits between two of its queries', async () => {
    const { proxy, user } = await startProxiedApi();
    const originals = [buildChange(user, 'farm'), buildChange(user, 'rainfall')];
    const edits = originals.map((change) => editChange(change, { deleted: true, updatedAt: LATER }));
    await pushChanges(user, originals);

    const pendingPage = pullPage(user);
    const releaseStatement = await proxy.holdStatement('from `rainfall_records`');
    await pushChanges(user, edits);
    releaseStatement();

    const { changes, nextCursor } = await pendingPage;
    expect(changes).toEqual(originals);
    expect(await pullChanges(user, nextCursor)).toEqual(edits);
  });

  it("does not let one account's open push block another account", async () => {
    const { proxy, api, user } = await startProxiedApi();
    const otherUser = await api.signUp();
    const pendingPush = pushChanges(user, [buildChange(user, 'farm')]);
    const releaseStatement = await proxy.holdStatement('COMMIT');

    const results = await pushChanges(otherUser, [buildChange(otherUser, 'farm')]);
    releaseStatement();
    await pendingPush;

    expect(results).toMatchObject([{ status: 'applied' }]);
  });
});
