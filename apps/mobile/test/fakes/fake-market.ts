import { createHash } from 'node:crypto';
import type { Quote, Silo, SiloBasis } from '@/api/records';
import { buildErrorReply, createTimeoutError, type FakeReply, type FakeRequest, type UserRoutes } from './fake-http';

const sourceTimestamp = '2027-01-08T09:42:00.000Z';

export const FAKE_QUOTES: Quote[] = [
  { commodity: 'maize-white', contractMonth: '2027-07', price: 4150, sourceTimestamp },
  { commodity: 'maize-yellow', contractMonth: '2027-07', price: 3900, sourceTimestamp },
  { commodity: 'soybeans', contractMonth: '2027-05', price: 7600, sourceTimestamp },
  { commodity: 'sunflower', contractMonth: '2027-05', price: 9200, sourceTimestamp },
  { commodity: 'wheat', contractMonth: '2027-12', price: 6100, sourceTimestamp },
];

/** Reitz has no basis. */
const FAKE_SILOS: Silo[] = [
  { id: 'bothaville', name: 'Bothaville', region: 'Free State' },
  { id: 'lichtenburg', name: 'Lichtenburg', region: 'North West' },
  { id: 'reitz', name: 'Reitz', region: 'Free State' },
];

const FAKE_BASIS: SiloBasis[] = [
  { siloId: 'bothaville', commodity: 'maize-white', basis: 300, effectiveDate: '2025-05-01' },
  { siloId: 'bothaville', commodity: 'maize-yellow', basis: 300, effectiveDate: '2025-05-01' },
  { siloId: 'lichtenburg', commodity: 'maize-white', basis: 280, effectiveDate: '2025-05-01' },
];

/** A test changes the market by assigning to these fields. */
export interface FakeMarket {
  quotes: Quote[];
  silos: Silo[];
  basis: SiloBasis[];
  failure: 'timeout' | 503 | null;
}

export function createFakeMarket(): { market: FakeMarket; routes: UserRoutes } {
  const market: FakeMarket = { quotes: FAKE_QUOTES, silos: FAKE_SILOS, basis: FAKE_BASIS, failure: null };

  function buildReply(request: FakeRequest, items: unknown[]): FakeReply {
    if (market.failure === 'timeout') throw createTimeoutError(request);
    if (market.failure === 503) return buildErrorReply(503, 'service_unavailable');

    const etag = `W/"${createHash('sha1').update(JSON.stringify(items)).digest('hex')}"`;
    return request.headers.get('If-None-Match') === etag
      ? { status: 304 }
      : { status: 200, body: items, headers: { etag } };
  }

  return {
    market,
    routes: {
      'GET /market/quotes': (request) => buildReply(request, market.quotes),
      'GET /silos': (request) => buildReply(request, market.silos),
      'GET /silos/basis': (request) => buildReply(request, market.basis),
    },
  };
}
