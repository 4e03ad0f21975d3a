import { gzipSync } from 'node:zlib';
import { describe, expect } from 'vitest';
import openApiDocument from '../openapi.json' with { type: 'json' };
import { getError, it } from './support/fixtures.js';
import { buildChange, buildChanges } from './support/record-factory.js';
import { pullChanges, pushChanges } from './support/sync-requests.js';

// Read from the OpenAPI document, so that a new endpoint is covered without being listed here.
const endpoints = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => ({ path, method: method as 'get' | 'post' | 'delete' })),
);
const protectedEndpoints = endpoints.filter(({ path }) => !path.startsWith('/auth/') && path !== '/health');
const postPaths = endpoints.filter(({ method }) => method === 'post').map(({ path }) => path);

const OVERSIZED_JSON = JSON.stringify({ padding: 'a'.repeat(2 * 1024 * 1024) });

describe.for(protectedEndpoints)('$method $path', ({ method, path }) => {
  it('refuses a request without a token', async ({ api }) => {
    expect(await getError(api.http[method](path))).toBe('401 unauthorized');
  });

  it('refuses an unknown token', async ({ api }) => {
    expect(await getError(api.createAgent('unknown')[method](path))).toBe('401 unauthorized');
  });
});

describe('every POST endpoint', () => {
  it.for([
    ['an empty body', '', '400 validation_failed'],
    ['truncated JSON', '{"email":', '400 validation_failed'],
    ['null', 'null', '400 validation_failed'],
    ['an array', '[]', '400 validation_failed'],
    ['fields of the wrong type', '{"email":{},"password":[],"refreshToken":1,"changes":"a"}', '400 validation_failed'],
    ['a __proto__ key', '{"__proto__":{"changes":[]}}', '400 validation_failed'],
    ['50 000 nested arrays', `{"changes":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, '400 validation_failed'],
    ['a body over 2 MB', OVERSIZED_JSON, '413 payload_too_large'],
  ])('refuses %s', async ([, body, expectedError], { user }) => {
    for (const path of postPaths) {
      expect(await getError(user.http.post(path).type('json').send(body)), path).toBe(expectedError);
    }
  });
});

describe('malformed requests', () => {
  it.for(['text/plain', 'application/x-www-form-urlencoded'])(
    'refuses a JSON body with the Content-Type %s',
    async (contentType, { user }) => {
      const request = user.http.post('/sync/push').type(contentType).send('{"changes":[]}');

      expect(await getError(request)).toBe('400 validation_failed');
    },
  );

  it('refuses a compressed body', async ({ api, user }) => {
    const headers = {
      Authorization: `Bearer ${user.accessToken}`,
      'Content-Type': 'application/json',
      'Content-Encoding': 'gzip',
    };
    const body = gzipSync('{"changes":[]}');

    const response = await fetch(`${api.url}/sync/push`, { method: 'POST', headers, body });

    expect(await response.json()).toMatchObject({ code: 'validation_failed' });
  });

  it.for(['"__proto__":{}', '"constructor":{"prototype":{}}'])(
    'refuses a record that contains %s',
    async (member, { user }) => {
      const body = `{"changes":[{"recordType":"farm","record":{${member}}}]}`;

      expect(await getError(user.http.post('/sync/push').type('json').send(body))).toBe('400 validation_failed');
    },
  );

  it('refuses a path with an invalid percent-encoding', async ({ api }) => {
    expect(await getError(api.http.get('/%FF'))).toBe('400 validation_failed');
  });

  it.for(['since=yesterday', 'since=', 'since=2025-02-30T00:00:00Z', 'since=a&since=b', 'since=%FF'])(
    'refuses a pull with %s',
    async (query, { user }) => {
      expect(await getError(user.http.get(`/sync/pull?${query}`))).toBe('400 validation_failed');
    },
  );

  it('answers an unknown path with not_found', async ({ api }) => {
    expect(await getError(api.http.get('/unknown'))).toBe('404 not_found');
  });
});

describe('push limits', () => {
  it('accepts 500 changes of 1 MB in total', async ({ user }) => {
    const changes = Array.from({ length: 500 }, () => buildChange(user, 'farm', { notes: 'a'.repeat(2000) }));

    const results = await pushChanges(user, changes);

    expect(results.filter(({ status }) => status === 'applied')).toHaveLength(500);
  });

  it('stores nothing from a push of 501 changes', async ({ user }) => {
    const { body } = await user.http
      .post('/sync/push')
      .send({ changes: buildChanges(user, 501) })
      .expect(400);

    expect(body.errors).toMatchObject([{ field: 'changes', code: 'too_big' }]);
    expect(await pullChanges(user)).toEqual([]);
  });
});
