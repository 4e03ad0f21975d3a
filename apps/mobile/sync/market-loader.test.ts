import type { Quote } from '@/api/records';
import { createFakeApi, type FakeApi } from '@/test/fakes/fake-api';
import { createFakePhone, disposePhones, type FakePhone } from '@/test/fakes/fake-phone';

const quote: Quote = {
  commodity: 'maize-white',
  contractMonth: '2027-07',
  price: 4150,
  sourceTimestamp: '2027-01-09T07:55:00.000Z',
};

let api: FakeApi;
let phone: FakePhone;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T08:00:00.000Z') });
  api = createFakeApi();
  api.market.quotes = [quote];
  phone = createFakePhone(api);
});
afterEach(disposePhones);

it('loads silos and basis once after sign-in', async () => {
  await phone.signInAndSync();
  await phone.syncNow();

  expect(phone.getState().market.silos.items).toHaveLength(3);
  expect(phone.getState().market.basis.items).toHaveLength(3);
  expect(api.getRequests('GET /silos')).toHaveLength(1);
});

it('loads silos with the next sync after a failure', async () => {
  api.market.failure = 503;
  await phone.signInAndSync();
  api.market.failure = null;

  await phone.syncNow();
  await jest.advanceTimersByTimeAsync(100);

  expect(phone.getState().market.silos.items).toHaveLength(3);
});

describe('with cached quotes', () => {
  beforeEach(async () => {
    await phone.signInAndSync();
    await phone.getSession().refreshMarket();
    jest.setSystemTime(new Date('2027-01-09T08:10:00.000Z'));
  });

  it('replaces them when the price has changed', async () => {
    api.market.quotes = [{ ...quote, price: 4200 }];

    await phone.getSession().refreshMarket();

    expect(phone.getState().market.quotes.items).toMatchObject([{ price: 4200 }]);
  });

  it('only advances fetchedAt when the ETag still matches', async () => {
    const cachedItems = phone.getState().market.quotes.items;

    await phone.getSession().refreshMarket();

    expect(phone.getState().market.quotes.items).toBe(cachedItems);
    expect(phone.getState().market.quotes.fetchedAt).toBe('2027-01-09T08:10:00.000Z');
  });

  it.each([
    ['timeout', 'timeout'],
    [503, 'service_unavailable'],
  ] as const)('keeps them after a %s', async (failure, errorCode) => {
    api.market.failure = failure;

    await phone.getSession().refreshMarket();

    expect(phone.getState().market).toMatchObject({
      quotes: { items: [{ price: 4150 }], fetchedAt: '2027-01-09T08:00:00.000Z' },
      requests: { quotes: { status: 'failed', errorCode } },
    });
  });

  it('restores them, but not the request status, after an offline restart', async () => {
    api.setOffline(true);

    await phone.restartApp();

    expect(phone.getState().market).toMatchObject({
      quotes: { items: [{ price: 4150 }] },
      requests: { quotes: { status: 'idle' } },
    });
  });
});
