import { SessionService } from '../auth/session.service.js';
import type { OperatorCommand } from '../operator/operator-command.js';
import { SyncService } from '../sync/sync.service.js';
import { KNEX } from './knex.js';
import { migrateDatabase } from './migration-source.js';

export const databaseCommands: OperatorCommand[] = [
  {
    name: 'migrate',
    argumentNames: [],
    description: 'Apply the pending migrations',
    async run(context) {
      const appliedNames = await migrateDatabase(context.get(KNEX));
      return appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}` : 'No pending migrations';
    },
  },
  {
    name: 'after-restore',
    argumentNames: [],
    description: 'Revoke all sessions and renew the epoch, so that phones upload what the backup lacks',
    async run(context) {
      // The backup may hold sessions that were revoked after it was taken.
      await context.get(SessionService).revokeAllSessions();
      const epoch = await context.get(SyncService).renewEpoch();
      return `Revoked all sessions. The new epoch is ${epoch}`;
    },
  },
];
