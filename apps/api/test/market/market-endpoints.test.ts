import { describe, expect } from 'vitest';
import { setClock } from '../support/clock.js';
import { getError, it } from '../support/fixtures.js';
import { buildQuote, buildSiloBasis, setUpMarketDatabase } from './market-support.js';

const repository = setUpMarketDatabase();

describe.for(['/market/quotes', '/silos', '/silos/basis'])('GET %s', (path) => {
  it('requires an access token', async ({ api }) => {
    expect(await getError(api.http.get(path))).toBe('401 unauthorized');
  });

  it('answers a matching ETag with 304', async ({ user }) => {
    const { headers } = await user.http.get(path).expect(200);

    const { status } = await user.http.get(path).set('If-None-Match', headers.etag);

    expect(status).toBe(304);
  });
});

describe('quotes', () => {
  it('serves an empty array without a feed or an import', async ({ user }) => {
    expect((await user.http.get('/market/quotes')).body).toEqual([]);
  });

  it('answers an outdated ETag with the new quote', async ({ user }) => {
    await repository.upsertQuotes([buildQuote({ price: 4150.14 })]);
    const { headers } = await user.http.get('/market/quotes');
    await repository.upsertQuotes([buildQuote({ price: 4150.15 })]);

    const { body } = await user.http.get('/market/quotes').set('If-None-Match', headers.etag);

    expect(body).toEqual([
      {
        commodity: 'maize-white',
        contractMonth: '2027-07',
        price: 4150.15,
        sourceTimestamp: '2026-11-02T09:42:00.000Z',
      },
    ]);
  });

  it.for([
    ['2027-07-31T21:59:59Z', 1],
    ['2027-07-31T22:00:00Z', 0],
  ] as const)('expires July at South African midnight: at %s, serves %i', async ([time, expectedCount], { api }) => {
    await repository.upsertQuotes([buildQuote({ contractMonth: '2027-07' })]);
    setClock(time);
    const user = await api.signUp();

    expect((await user.http.get('/market/quotes')).body).toHaveLength(expectedCount);
  });
});

describe('silos', () => {
  it('serves the starter silos with ASCII slugs as ids', async ({ user }) => {
    const { body } = await user.http.get('/silos');

    expect(body).toHaveLength(130);
    expect(body).toContainEqual({ id: 'danielsrus', name: 'Daniëlsrus', region: 'Free State' });
    expect(body).toContainEqual({ id: 'mkhondo-piet-retief', name: 'Mkhondo (Piet Retief)', region: 'Mpumalanga' });
  });

  it('serves the basis in force yesterday and every later row', async ({ user }) => {
    const dates = ['2025-05-01', '2026-05-01', '2026-11-02', '2027-05-01'];
    await repository.upsertSiloBasis(dates.map((effectiveDate) => buildSiloBasis({ basis: 0, effectiveDate })));

    expect((await user.http.get('/silos/basis')).body).toEqual([
      { siloId: 'bothaville', commodity: 'maize-white', basis: 0, effectiveDate: '2026-05-01' },
      { siloId: 'bothaville', commodity: 'maize-white', basis: 0, effectiveDate: '2026-11-02' },
      { siloId: 'bothaville', commodity: 'maize-white', basis: 0, effectiveDate: '2027-05-01' },
    ]);
  });
});
