import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildUser } from '../../src/auth/user.js';
import { createUniqueEmail } from '../support/test-api.js';
import { createImplementations, createUser } from './implementations.js';

const PAST = new Date('2020-01-01T00:00:00.123Z');
const FUTURE = new Date('2100-01-01T00:00:00.456Z');

describe.for(createImplementations())('AuthRepository in $name', ({ authRepository: repository }) => {
  /** Inserts a session and an access token, and returns the value used as the id and the hash of both. */
  async function createSession(ownerId: string, expiresAt = FUTURE, tokenExpiresAt = FUTURE): Promise<string> {
    const key = randomUUID();
    await repository.insertSession({ id: key, ownerId, refreshTokenHash: key, expiresAt });
    await repository.insertAccessToken({ tokenHash: key, ownerId, sessionId: key, expiresAt: tokenExpiresAt });
    return key;
  }

  async function listStoredRows(key: string): Promise<string[]> {
    const rows = { session: await repository.findSession(key), accessToken: await repository.findAccessToken(key) };
    return Object.entries(rows).flatMap(([name, row]) => (row ? name : []));
  }

  it('finds a user by id, email or provider identity', async () => {
    const email = createUniqueEmail();
    const identity = { providerIssuer: 'https://id.example', providerSubject: randomUUID() };
    const user = await createUser(repository, { email, ...identity, failedAttemptsExpireAt: FUTURE });

    const users = await Promise.all([{ id: user.id }, { email }, identity].map((key) => repository.findUser(key)));

    expect(users).toEqual([user, user, user]);
  });

  it.each([
    ['id', { id: randomUUID() }],
    ['email', { email: createUniqueEmail() }],
    ['provider identity', { providerIssuer: 'https://id.example', providerSubject: randomUUID() }],
  ])('refuses a second user with the same %s', async (_keyName, key) => {
    await createUser(repository, key);

    expect(await repository.insertUser(buildUser(key))).toBe(false);
  });

  it('accepts two users whose email and provider identity are null', async () => {
    await createUser(repository);

    expect(await repository.insertUser(buildUser({}))).toBe(true);
  });

  it('serializes transactions on one user', async () => {
    const { id } = await createUser(repository);
    const incrementCount = () =>
      repository.runInUserTransaction({ id }, (transaction, user) =>
        transaction.updateUser(id, { failedAttemptCount: (user?.failedAttemptCount ?? 0) + 1 }),
      );

    await Promise.all(Array.from({ length: 5 }, incrementCount));

    expect(await repository.findUser({ id })).toMatchObject({ failedAttemptCount: 5 });
  });

  it('rolls back a transaction that throws', async () => {
    const user = await createUser(repository);
    const key = await createSession(user.id);

    const result = repository.runInUserTransaction({ id: user.id }, async (transaction) => {
      await transaction.updateUser(user.id, { passwordHash: 'changed' });
      await transaction.deleteUserSessions(user.id);
      throw new Error('Abort');
    });

    await expect(result).rejects.toThrow('Abort');
    expect(await repository.findUser({ id: user.id })).toEqual(user);
    expect(await listStoredRows(key)).toEqual(['session', 'accessToken']);
  });

  it('updates the expiry of a session', async () => {
    const { id: ownerId } = await createUser(repository);
    const key = await createSession(ownerId, PAST);

    await repository.updateSessionExpiry(key, FUTURE);

    expect(await repository.findSession(key)).toEqual({ id: key, ownerId, refreshTokenHash: key, expiresAt: FUTURE });
  });

  it('reports whether a session exists, even when its expiry is unchanged', async () => {
    const key = await createSession((await createUser(repository)).id, FUTURE);

    expect(await repository.updateSessionExpiry(key, FUTURE)).toBe(true);
    expect(await repository.updateSessionExpiry(randomUUID(), FUTURE)).toBe(false);
  });

  it.each<[string, (userId: string, key: string) => Promise<void>]>([
    ['deleteSession', (_userId, key) => repository.deleteSession(key)],
    ['deleteUserSessions', (userId) => repository.deleteUserSessions(userId)],
    ['deleteAllSessions', () => repository.deleteAllSessions()],
    ['deleteUser', (userId) => repository.deleteUser(userId)],
  ])('deletes a session and its access token through %s', async (_methodName, deleteRows) => {
    const user = await createUser(repository);
    const key = await createSession(user.id);

    await deleteRows(user.id, key);

    expect(await listStoredRows(key)).toEqual([]);
  });

  it("keeps exceptSessionId and another user's session in deleteUserSessions", async () => {
    const user = await createUser(repository);
    const exceptKey = await createSession(user.id);
    const otherUserKey = await createSession((await createUser(repository)).id);

    await repository.deleteUserSessions(user.id, exceptKey);

    expect(await listStoredRows(exceptKey)).toEqual(['session', 'accessToken']);
    expect(await listStoredRows(otherUserKey)).toEqual(['session', 'accessToken']);
  });

  it('deletes only the expired sessions and access tokens', async () => {
    const user = await createUser(repository);
    const expiredSessionKey = await createSession(user.id, PAST);
    const expiredTokenKey = await createSession(user.id, FUTURE, PAST);
    const validKey = await createSession(user.id);

    await repository.deleteExpiredRows(PAST);

    expect(await listStoredRows(expiredSessionKey)).toEqual([]);
    expect(await listStoredRows(expiredTokenKey)).toEqual(['session']);
    expect(await listStoredRows(validKey)).toEqual(['session', 'accessToken']);
  });

  it('refuses a used nonce until it expires and is deleted', async () => {
    const nonceHash = randomUUID();
    await repository.insertUsedNonce(nonceHash, PAST);
    expect(await repository.insertUsedNonce(nonceHash, PAST)).toBe(false);

    await repository.deleteExpiredRows(PAST);

    expect(await repository.insertUsedNonce(nonceHash, PAST)).toBe(true);
  });
});
