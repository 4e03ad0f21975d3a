import { describe, expect } from 'vitest';
import { getError, it } from '../support/fixtures.js';
import { buildChanges } from '../support/record-factory.js';
import { pullPage, pushChanges } from '../support/sync-requests.js';
import { runCommand } from '../support/test-api.js';

describe('after-restore command', () => {
  it('revokes every session', async ({ api, user }) => {
    await runCommand('after-restore');

    expect(await getError(user.http.get('/sync/pull'))).toBe('401 unauthorized');
    expect(await getError(api.postRefresh(user.refreshToken))).toBe('401 session_expired');
  });

  it('serves the same records under a new epoch', async ({ api, user }) => {
    await pushChanges(user, buildChanges(user));
    const pageBefore = await pullPage(user);

    const output = await runCommand('after-restore');

    const pageAfter = await pullPage(await api.signIn(user.email));
    expect(output).toBe(`Revoked all sessions. The new epoch is ${pageAfter.epoch}`);
    expect(pageAfter.epoch).not.toBe(pageBefore.epoch);
    expect(pageAfter.changes).toEqual(pageBefore.changes);
  });
});

describe('migrate command', () => {
  it('changes nothing in a migrated database', async () => {
    expect(await runCommand('migrate')).toBe('No pending migrations');
  });
});

describe('an unknown command', () => {
  it('fails with the usage', async () => {
    await expect(runCommand('unknown')).rejects.toThrow('Usage: node dist/cli.js <command>');
  });
});
