import { execSync } from 'node:child_process';
import { startApi, type ApiProcess } from './api-process';
import { API_DIRECTORY, getTestDatabaseUrl } from './test-database';

declare global {
  var integrationApi: ApiProcess | undefined;
}

export default async function setUpIntegrationTests(): Promise<void> {
  execSync('npm run --silent build', { cwd: API_DIRECTORY, stdio: 'inherit' });
  globalThis.integrationApi = await startApi(getTestDatabaseUrl('_sync'));
  process.env.INTEGRATION_API_URL = globalThis.integrationApi.apiBaseUrl;
}
