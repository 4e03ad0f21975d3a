import { runEntryPoint } from '../src/common/run-entry-point.js';
import { MemoryPersistenceModule } from './memory/memory-persistence.module.js';
import { parseDevEnvironment, startDevServer } from './start-dev-server.js';

await runEntryPoint(async () => {
  await startDevServer({ environment: parseDevEnvironment(), persistenceModule: MemoryPersistenceModule });
});
