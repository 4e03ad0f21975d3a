import { Logger } from '@nestjs/common';
import { runEntryPoint } from './common/run-entry-point.js';
import { parseEnvironment } from './config/environment.js';
import { createApplication } from './create-application.js';
import { MysqlPersistenceModule } from './database/mysql-persistence.module.js';

await runEntryPoint(async () => {
  const environment = parseEnvironment(process.env);
  const app = await createApplication({ environment, persistenceModule: MysqlPersistenceModule });
  // Exiting through process.exit lets pino flush its buffer.
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(environment.PORT, environment.HOST);
  new Logger('Main').log({ url: await app.getUrl() }, 'API listening');
});
