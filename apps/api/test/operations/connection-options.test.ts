import { describe, expect, it } from 'vitest';
import { getConnectionOptions } from '../../src/database/knex.js';

describe('getConnectionOptions', () => {
  it.each([
    ['127.0.0.1', true],
    ['localhost', true],
    ['database.example', false],
  ])('sets allowPublicKeyRetrieval for the host %s to %s', (hostname, expected) => {
    const options = getConnectionOptions(`mysql://siloplan:password@${hostname}:3306/siloplan`);

    expect(options.allowPublicKeyRetrieval).toBe(expected);
  });
});
