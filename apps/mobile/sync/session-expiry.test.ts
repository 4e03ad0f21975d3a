import { selectIsSignInRequired, selectSyncIndicator } from '@/store/sync-selectors';
import { buildFarm, buildId } from '@/test/factories';
import { createFakeApi, type FakeApi } from '@/test/fakes/fake-api';
import { buildErrorReply } from '@/test/fakes/fake-http';
import { createFakePhone, disposePhones, type FakePhone } from '@/test/fakes/fake-phone';

let api: FakeApi;
let phone: FakePhone;

beforeEach(async () => {
  api = createFakeApi();
  phone = createFakePhone(api);
  await phone.signInAndSync();
});
afterEach(disposePhones);

it('answers three concurrent 401s with one refresh and three retries', async () => {
  const fetchQuotes = () => phone.getSession().api.fetchMarketResource('quotes', null);
  api.expireAccessTokens();

  await Promise.all([fetchQuotes(), fetchQuotes(), fetchQuotes()]);

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(api.getRequests('GET /market/quotes')).toHaveLength(6);
});

it('does not refresh again for a 401 that arrives after the refresh', async () => {
  api.expireAccessTokens();
  const stall = api.stallResponse('GET /account');
  const slowRequest = phone.getSession().api.fetchAccount();
  await stall.requestHandled;

  await phone.syncNow();
  stall.releaseResponse();
  await slowRequest;

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['times out', 'timeout' as const],
  ['returns 503', buildErrorReply(503, 'service_unavailable')],
])('stays signed in when the refresh %s', async (_description, fault) => {
  api.expireAccessTokens();
  api.setFault('POST /auth/refresh', fault);

  await phone.saveAndSync({ farm: [buildFarm()] });

  expect(selectIsSignInRequired(phone.getState())).toBe(false);
  expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'offline', unsyncedCount: 1 });
});

it('ignores the refusal of an old refresh token after a new sign-in', async () => {
  api.revokeSessions();
  const stall = api.stallResponse('POST /auth/refresh');
  const accountRefresh = phone.getSession().refreshAccount();
  await stall.requestHandled;

  await phone.signInAndSync();
  stall.releaseResponse();
  await accountRefresh;

  expect(selectIsSignInRequired(phone.getState())).toBe(false);
});

describe('when the refresh returns 401', () => {
  beforeEach(async () => {
    api.revokeSessions();
    await phone.saveAndSync({ farm: [buildFarm({ name: 'Rietfontein' })] });
  });

  it('prompts to sign in and keeps the outbox', () => {
    expect(selectIsSignInRequired(phone.getState())).toBe(true);
    expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'needsAttention', unsyncedCount: 1 });
  });

  it('still prompts, and still saves, after a restart', async () => {
    await phone.restartApp();

    await phone.saveAndSync({ farm: [buildFarm({ id: buildId(2) })] });

    expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'needsAttention', unsyncedCount: 2 });
  });

  it('keeps the session and pushes its outbox when the same user signs in', async () => {
    const expiredSession = phone.getSession();

    await phone.signInAndSync();

    expect(phone.getSession()).toBe(expiredSession);
    expect(selectSyncIndicator(phone.getState())).toEqual({ status: 'synced', unsyncedCount: 0 });
    expect(api.getRecords('farm')).toMatchObject([{ name: 'Rietfontein' }]);
  });

  describe('and another user signs in', () => {
    const otherCredentials = { email: 'neighbour@example.com', password: 'battery-staple' };

    beforeEach(() => void api.addUser(otherCredentials));

    it("shows and pushes none of the first user's records", async () => {
      const previousPushCount = api.getRequests('POST /sync/push').length;

      await phone.signInAndSync(otherCredentials);

      expect(phone.getRecords('farm')).toEqual([]);
      expect(api.getRequests('POST /sync/push')).toHaveLength(previousPushCount);
    });

    it('pushes the outbox when the first user returns', async () => {
      await phone.signInAndSync(otherCredentials);
      await phone.getManager().signOut();

      await phone.signInAndSync();

      expect(api.getRecords('farm')).toMatchObject([{ name: 'Rietfontein' }]);
    });
  });
});
