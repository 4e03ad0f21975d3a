import { describe, expect, it } from 'vitest';
import { parseEnvironment } from '../../src/config/environment.js';

const DATABASE_URL = 'mysql://root@127.0.0.1:3306/siloplan';

describe('parseEnvironment', () => {
  it('needs only DATABASE_URL', () => {
    expect(parseEnvironment({ DATABASE_URL })).toMatchObject({
      HOST: '0.0.0.0',
      PORT: 3000,
      LOG_LEVEL: 'info',
      AUTH_REQUESTS_PER_MINUTE: 60,
    });
  });

  it('treats an empty variable as unset', () => {
    expect(parseEnvironment({ DATABASE_URL, PORT: '' }).PORT).toBe(3000);
  });

  it('splits TRUSTED_PROXIES at commas', () => {
    const { TRUSTED_PROXIES } = parseEnvironment({ DATABASE_URL, TRUSTED_PROXIES: '::1, 10.0.0.0/8' });

    expect(TRUSTED_PROXIES).toEqual(['::1', '10.0.0.0/8']);
  });

  it.each([
    ['DATABASE_URL', 'postgres://127.0.0.1/siloplan'],
    ['DATABASE_URL', 'mysql://127.0.0.1'],
    ['DATABASE_URL', 'siloplan'],
    ['PORT', '70000'],
    ['TRUSTED_PROXIES', 'true'],
    ['TRUSTED_PROXIES', '1'],
    ['AUTH_REQUESTS_PER_MINUTE', '0'],
    ['OIDC_ISSUER', 'http://id.example'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseEnvironment({ DATABASE_URL, [name]: value })).toThrow(`at ${name}`);
  });

  it('refuses an issuer without a client id', () => {
    expect(() => parseEnvironment({ DATABASE_URL, OIDC_ISSUER: 'https://id.example' })).toThrow('Expected all or none');
  });
});
