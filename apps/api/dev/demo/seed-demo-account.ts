import type { INestApplicationContext } from '@nestjs/common';
import { AuthRepository } from '../../src/auth/auth.repository.js';
import { hashPassword } from '../../src/auth/secrets.js';
import { buildUser } from '../../src/auth/user.js';
import { SyncService } from '../../src/sync/sync.service.js';
import { buildDemoChanges, DEMO_USER_ID } from './build-demo-changes.js';

export const DEMO_EMAIL = 'demo@example.com';
export const DEMO_PASSWORD = 'siloplan-demo';

/** Creates the demo account and its records, unless an account with its email exists. */
export async function seedDemoAccount(context: INestApplicationContext): Promise<void> {
  const user = buildUser({ id: DEMO_USER_ID, email: DEMO_EMAIL, passwordHash: await hashPassword(DEMO_PASSWORD) });
  if (!(await context.get(AuthRepository).insertUser(user))) return;

  const today = new Date().toISOString().slice(0, 10);
  await context.get(SyncService).pushChanges(DEMO_USER_ID, buildDemoChanges(today));
}
