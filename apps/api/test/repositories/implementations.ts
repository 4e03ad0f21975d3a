import { afterAll } from 'vitest';
import { MemoryAuthRepository } from '../../dev/memory/memory-auth.repository.js';
import { MemoryDatabase } from '../../dev/memory/memory-database.js';
import { MemorySyncRepository } from '../../dev/memory/memory-sync.repository.js';
import type { AuthRepository, User } from '../../src/auth/auth.repository.js';
import { MysqlAuthRepository } from '../../src/auth/mysql-auth.repository.js';
import { buildUser } from '../../src/auth/user.js';
import { createKnex } from '../../src/database/knex.js';
import { MysqlSyncRepository } from '../../src/sync/mysql-sync.repository.js';
import type { SyncRepository } from '../../src/sync/sync.repository.js';
import { TEST_DATABASE_URL } from '../support/test-database.js';

interface Implementation {
  name: string;
  authRepository: AuthRepository;
  syncRepository: SyncRepository;
}

export function createImplementations(): Implementation[] {
  const knex = createKnex(TEST_DATABASE_URL);
  afterAll(() => knex.destroy());
  const database = new MemoryDatabase();
  return [
    { name: 'MySQL', authRepository: new MysqlAuthRepository(knex), syncRepository: new MysqlSyncRepository(knex) },
    {
      name: 'memory',
      authRepository: new MemoryAuthRepository(database),
      syncRepository: new MemorySyncRepository(database),
    },
  ];
}

export async function createUser(repository: AuthRepository, fields: Partial<User> = {}): Promise<User> {
  const user = buildUser(fields);
  await repository.insertUser(user);
  return user;
}
