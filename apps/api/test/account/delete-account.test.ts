import type { Knex } from 'knex';
import { describe, expect } from 'vitest';
import { getError, it } from '../support/fixtures.js';
import { buildChanges } from '../support/record-factory.js';
import { pullChanges, pushChanges } from '../support/sync-requests.js';

/** Every other table must have an `owner_id`, so a new table fails these tests until it is classified. */
const UNOWNED_TABLE_NAMES = [
  'knex_migrations',
  'knex_migrations_lock',
  'sync_epoch',
  'used_nonces',
  'quotes',
  'silos',
  'silo_basis',
  'market_state',
];

async function countOwnedRows(knex: Knex, userId: string): Promise<{ tableName: string; rowCount: number }[]> {
  const tableNames: string[] = await knex('information_schema.TABLES')
    .where('TABLE_SCHEMA', knex.raw('database()'))
    .whereNotIn('TABLE_NAME', UNOWNED_TABLE_NAMES)
    .pluck('TABLE_NAME');
  return Promise.all(
    tableNames.map(async (tableName) => {
      const rows = await knex(tableName).where(tableName === 'users' ? 'id' : 'owner_id', userId);
      return { tableName, rowCount: rows.length };
    }),
  );
}

describe('DELETE /account', () => {
  it("removes the owner's rows from every table in the schema", async ({ api, user }) => {
    await pushChanges(user, buildChanges(user));
    const countsBefore = await countOwnedRows(api.knex, user.userId);

    await user.http.delete('/account').expect(204);

    const countsAfter = await countOwnedRows(api.knex, user.userId);
    expect(countsBefore).toContainEqual({ tableName: 'users', rowCount: 1 });
    expect(countsBefore.filter(({ rowCount }) => rowCount === 0)).toEqual([]);
    expect(countsAfter.filter(({ rowCount }) => rowCount > 0)).toEqual([]);
  });

  it("keeps another account's rows", async ({ api, user }) => {
    const otherUser = await api.signUp();
    const otherChanges = buildChanges(otherUser);
    await pushChanges(otherUser, otherChanges);

    await user.http.delete('/account').expect(204);

    expect(await pullChanges(otherUser)).toEqual(otherChanges);
  });

  it('revokes both tokens', async ({ api, user }) => {
    await user.http.delete('/account').expect(204);

    expect(await getError(user.http.get('/sync/pull'))).toBe('401 unauthorized');
    expect(await getError(api.postRefresh(user.refreshToken))).toBe('401 session_expired');
  });

  it('frees the email for a new, empty account', async ({ api, user }) => {
    await pushChanges(user, buildChanges(user));
    await user.http.delete('/account').expect(204);

    const newUser = await api.signUp(user.email);

    expect(await pullChanges(newUser)).toEqual([]);
  });
});
