import { spawnSync } from 'node:child_process';
import { describe, expect } from 'vitest';
import type { Change } from '../../src/sync/sync.schemas.js';
import { startApiProcess } from '../support/api-process.js';
import { DatabaseProxy } from '../support/database-proxy.js';
import { it } from '../support/fixtures.js';
import { buildChange, buildChanges } from '../support/record-factory.js';
import { getSortedIds, pullChanges, pullPage, pushChanges } from '../support/sync-requests.js';
import { PASSWORD, type TestUser } from '../support/test-api.js';

/** Pulls continuously, as a phone that never rereads a cursor, until `completion` settles. */
async function pullUntil(caller: Pick<TestUser, 'http'>, completion: Promise<unknown>): Promise<Change[]> {
  let isComplete = false;
  void Promise.allSettled([completion]).then(() => (isComplete = true));
  const changes: Change[] = [];
  let cursor: string | undefined;
  while (!isComplete) {
    const page = await pullPage(caller, cursor);
    changes.push(...page.changes);
    cursor = page.nextCursor;
  }
  return [...changes, ...(await pullChanges(caller, cursor))];
}

describe('the production build', () => {
  it('refuses to start without DATABASE_URL', () => {
    const { status, stderr } = spawnSync(process.execPath, ['dist/main.js'], { env: {}, encoding: 'utf8' });

    expect(status).toBe(1);
    expect(stderr).toContain('DATABASE_URL');
  });

  it('delivers each of 400 concurrently pushed records once, through two processes', async ({ user }) => {
    const apiProcesses = await Promise.all([startApiProcess(), startApiProcess({ TZ: 'Africa/Johannesburg' })]);
    const callers = apiProcesses.map((apiProcess) => ({ http: apiProcess.createAgent(user.accessToken) }));
    const changes = buildChanges(user, 400);
    const queue = [...changes];

    const completion = Promise.all(
      [...callers, ...callers].map(async (caller) => {
        while (queue.length > 0) await pushChanges(caller, queue.splice(0, 10));
      }),
    );
    const pulledChanges = await Promise.all(callers.map((caller) => pullUntil(caller, completion)));
    await completion;

    expect(pulledChanges.map(getSortedIds)).toEqual([getSortedIds(changes), getSortedIds(changes)]);
  });

  it('keeps exactly the acknowledged records when it is killed during a push', async ({ user }) => {
    const proxy = await DatabaseProxy.start();
    const apiProcess = await startApiProcess({ DATABASE_URL: proxy.databaseUrl });
    const caller = { http: apiProcess.createAgent(user.accessToken) };
    const [acknowledgedChanges, interruptedChanges] = [buildChanges(user), buildChanges(user)];
    await pushChanges(caller, acknowledgedChanges);

    const [pushOutcome] = await Promise.allSettled([
      pushChanges(caller, interruptedChanges),
      proxy.holdStatement('insert into `rainfall_records`').then(async (releaseStatement) => {
        await apiProcess.stopProcess('SIGKILL');
        releaseStatement();
      }),
    ]);

    expect(pushOutcome.status).toBe('rejected');
    expect(await pullChanges(user)).toEqual(acknowledgedChanges);
    const retryResults = await pushChanges(user, interruptedChanges);
    expect(retryResults.filter(({ status }) => status !== 'applied')).toEqual([]);
  });

  it('completes an in-flight push on SIGTERM and then exits with status 0', async ({ user }) => {
    const proxy = await DatabaseProxy.start();
    const apiProcess = await startApiProcess({ DATABASE_URL: proxy.databaseUrl });
    const pendingResults = pushChanges({ http: apiProcess.createAgent(user.accessToken) }, [buildChange(user, 'farm')]);
    const releaseStatement = await proxy.holdStatement('from `access_tokens`');

    const pendingExitCode = apiProcess.stopProcess('SIGTERM');
    await expect.poll(() => apiProcess.http.get('/health').catch(String), { timeout: 10_000 }).toMatch('ECONNREFUSED');
    releaseStatement();

    expect(await pendingResults).toMatchObject([{ status: 'applied' }]);
    expect(await pendingExitCode).toBe(0);
  });

  it('logs JSON lines without an email, password, token or record value', async () => {
    const proxy = await DatabaseProxy.start();
    const apiProcess = await startApiProcess({ DATABASE_URL: proxy.databaseUrl });
    const user = await apiProcess.signUp();
    const changes = [buildChange(user, 'contract', { reference: 'PRIVATE-REFERENCE', lockedPrice: 4321.09 })];
    await Promise.all([
      user.http.post('/sync/push').send({ changes }).expect(503),
      proxy.holdStatement('PRIVATE-REFERENCE').then(() => proxy.goOffline()),
    ]);

    await apiProcess.stopProcess('SIGTERM');

    const privateValues = [user.email, PASSWORD, user.accessToken, user.refreshToken, 'PRIVATE-REFERENCE', '4321.09'];
    expect(privateValues.filter((value) => apiProcess.logLines.join().includes(value))).toEqual([]);
    expect(apiProcess.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ req: { id: 'req-2', method: 'POST', path: '/sync/push' }, res: { statusCode: 503 } }),
    );
  });
});
