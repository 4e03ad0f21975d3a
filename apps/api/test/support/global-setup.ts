import { execSync } from 'node:child_process';
import { prepareDatabase } from '../../dev/prepare-database.js';
import { TEST_DATABASE_URL } from './test-database.js';

export async function setup(): Promise<void> {
  await prepareDatabase(TEST_DATABASE_URL, 'The tests need MySQL 8.4: start it, or set TEST_DATABASE_URL.');
  // api-process.ts spawns the production build.
  execSync('npm run --silent build', { stdio: 'inherit' });
}
