import { runEntryPoint } from '../src/common/run-entry-point.js';
import { MysqlPersistenceModule } from '../src/database/mysql-persistence.module.js';
import { prepareDatabase } from './prepare-database.js';
import { parseDevEnvironment, startDevServer } from './start-dev-server.js';

await runEntryPoint(async () => {
  const environment = parseDevEnvironment();
  await prepareDatabase(environment.DATABASE_URL, 'Start MySQL, set DATABASE_URL, or run `npm run dev:memory`.');
  await startDevServer({ environment, persistenceModule: MysqlPersistenceModule });
});
