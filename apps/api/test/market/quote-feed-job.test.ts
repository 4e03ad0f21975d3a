import { gzipSync } from 'node:zlib';
import { Logger } from '@nestjs/common';
import { describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '../../src/common/durations.js';
import { type Environment, parseEnvironment } from '../../src/config/environment.js';
import { QuoteFeedJob } from '../../src/market/feed/quote-feed.job.js';
import { advanceClock } from '../support/clock.js';
import { startApiForTest } from '../support/fixtures.js';
import { startTestApi } from '../support/test-api.js';
import { TEST_DATABASE_URL } from '../support/test-database.js';
import { createJsonResponder, type Responder, startFeedServer } from './feed-server.js';
import { buildQuote, setUpMarketDatabase } from './market-support.js';

const repository = setUpMarketDatabase();
const listStoredQuotes = () => repository.listQuotes('1900-01');

/** Starts a feed and an API, and waits for the poll that the API makes at start. */
async function runFirstPoll(responder: Responder, environment: Partial<Environment> = {}) {
  const feed = await startFeedServer(responder);
  const api = await startApiForTest({ environment: { MARKET_FEED_URL: feed.url, ...environment } });
  await api.app.get(QuoteFeedJob).pollFeed();
  return { feed, api };
}

describe('a valid response', () => {
  it('is served by GET /market/quotes', async () => {
    const { api } = await runFirstPoll(
      createJsonResponder([buildQuote({ sourceTimestamp: '2026-11-02T11:42:00+02:00' })]),
    );
    const user = await api.signUp();

    const { body } = await user.http.get('/market/quotes');

    expect(body).toEqual([buildQuote({ sourceTimestamp: '2026-11-02T09:42:00.000Z' })]);
  });

  it.for([
    ['WMAZ', 'maize-white'],
    ['YMAZ', 'maize-yellow'],
    ['WEAT', 'wheat'],
    ['SUNS', 'sunflower'],
    ['SOYA', 'soybeans'],
    ['SOYB', 'soybeans'],
  ])('may use the JSE code %s for %s', async ([code, commodity]) => {
    await runFirstPoll(createJsonResponder([{ ...buildQuote(), commodity: code }]));

    expect(await listStoredQuotes()).toMatchObject([{ commodity }]);
  });
});

describe('a failed poll', () => {
  const oversizedBody = JSON.stringify([buildQuote({ price: 9999 })]).padEnd(1024 * 1024 + 1);

  it.for<[string, Responder, string]>([
    ['status 503', (response) => response.writeHead(503).end('[]'), 'status 503'],
    ['status 204', (response) => response.writeHead(204).end(), 'status 204'],
    ['a closed connection', (response) => response.destroy(), 'fetch failed'],
    ['no response', () => {}, 'MARKET_FEED_TIMEOUT_MS (2000)'],
    ['a stalled body', (response) => response.write('['), 'MARKET_FEED_TIMEOUT_MS (2000)'],
    ['an empty body', (response) => response.end(), 'JSON'],
    ['HTML', (response) => response.end('<html>'), 'JSON'],
    ['a JSON object', createJsonResponder({ error: 'quota' }), 'JSON array'],
    ['a body above 1 MB', (response) => response.write(oversizedBody), 'limit of 1 MB'],
    [
      'a body that decompresses above 1 MB',
      (response) => response.setHeader('Content-Encoding', 'gzip').end(gzipSync(oversizedBody)),
      'limit of 1 MB',
    ],
  ])('keeps the stored quotes and logs the cause after %s', async ([, responder, expectedMessage]) => {
    const logError = vi.spyOn(Logger.prototype, 'error');
    await repository.upsertQuotes([buildQuote()]);

    await runFirstPoll(responder, { MARKET_FEED_TIMEOUT_MS: 2000 });

    expect(await listStoredQuotes()).toEqual([buildQuote()]);
    expect(logError.mock.calls[0][0].err.message).toContain(expectedMessage);
  });

  it('keeps the stored quotes after an empty array', async () => {
    await repository.upsertQuotes([buildQuote()]);

    await runFirstPoll(createJsonResponder([]));

    expect(await listStoredQuotes()).toEqual([buildQuote()]);
  });
});

it.for([
  ['price', 0],
  ['price', -4150],
  ['price', 415_000],
  ['price', null],
  ['commodity', 'CORN'],
  ['contractMonth', '2027-13'],
  ['contractMonth', '2207-07'],
  ['sourceTimestamp', 'yesterday'],
  ['sourceTimestamp', '2026-11-02T09:50:00'],
  ['sourceTimestamp', '2026-11-02T10:05:01Z'],
] as const)('skips and logs a row whose %s is %s, and stores the other rows', async ([field, value]) => {
  const logWarning = vi.spyOn(Logger.prototype, 'warn');
  const wheatQuote = buildQuote({ commodity: 'wheat' });
  await repository.upsertQuotes([buildQuote()]);

  await runFirstPoll(createJsonResponder([{ ...buildQuote(), [field]: value }, wheatQuote]));

  expect(await listStoredQuotes()).toEqual([buildQuote(), wheatQuote]);
  expect(logWarning.mock.lastCall?.[0]).toMatchObject({ invalidRows: [{ rowIndex: 0, errors: [{ field }] }] });
});

describe('scheduling', () => {
  it('polls again in the interval after a failure', async () => {
    const { feed } = await runFirstPoll((response) => response.destroy(), { MARKET_FEED_INTERVAL_MS: 100 });

    feed.responder = createJsonResponder([buildQuote()]);
    advanceClock(100);

    await expect.poll(listStoredQuotes, { timeout: 20_000 }).toEqual([buildQuote()]);
  });

  it('makes one request an interval for two API instances', async () => {
    const { feed } = await runFirstPoll(createJsonResponder([buildQuote()]));
    const secondApi = await startApiForTest({ environment: { MARKET_FEED_URL: feed.url } });

    await secondApi.app.get(QuoteFeedJob).pollFeed();

    expect(feed.requestHeaders).toHaveLength(1);
  });

  it('delays neither start nor shutdown for a stalled feed', async () => {
    const feed = await startFeedServer(() => {});
    const api = await startTestApi({ environment: { MARKET_FEED_URL: feed.url, MARKET_FEED_TIMEOUT_MS: HOUR_MS } });
    await expect.poll(() => feed.requestHeaders, { timeout: 20_000 }).toHaveLength(1);

    await expect(api.close()).resolves.toBeUndefined();
  });
});

describe('settings', () => {
  it.for([
    ['feed-token', 'Bearer feed-token'],
    [undefined, undefined],
  ])('with MARKET_FEED_TOKEN %s, sends Authorization %s', async ([token, expectedHeader]) => {
    const { feed } = await runFirstPoll(createJsonResponder([]), { MARKET_FEED_TOKEN: token });

    expect(feed.requestHeaders[0].authorization).toBe(expectedHeader);
  });

  it.for([
    ['MARKET_FEED_URL', 'feed.example.com'],
    ['MARKET_FEED_URL', 'https://user:secret@feed.example.com'],
    ['MARKET_FEED_TOKEN', 'Bearer feed-token'],
    ['MARKET_FEED_INTERVAL_MS', '60'],
  ])('rejects %s=%s', ([name, value]) => {
    expect(() => parseEnvironment({ DATABASE_URL: TEST_DATABASE_URL, [name]: value })).toThrow(name);
  });
});
