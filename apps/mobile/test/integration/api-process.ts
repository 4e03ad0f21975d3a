import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { API_DIRECTORY, createDatabase } from './test-database';

export interface ApiProcess {
  apiBaseUrl: string;
  processId: number | undefined;
  stopApi(): Promise<void>;
}

const PINO_ERROR_LEVEL = 50;

function buildProcessOptions(databaseUrl: string) {
  // Every simulated phone signs in from one address.
  const settings = { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', AUTH_REQUESTS_PER_MINUTE: '100000' };
  return { cwd: API_DIRECTORY, env: { ...process.env, ...settings, TZ: 'UTC' } };
}

export async function runOperatorCommand(databaseUrl: string, command: string): Promise<void> {
  await promisify(execFile)(process.execPath, ['dist/cli.js', command], buildProcessOptions(databaseUrl));
}

/** Starts the built production server on a free port. */
export async function startApi(databaseUrl: string): Promise<ApiProcess> {
  await createDatabase(databaseUrl);
  await runOperatorCommand(databaseUrl, 'migrate');

  const child = spawn(process.execPath, ['dist/main.js'], {
    ...buildProcessOptions(databaseUrl),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const apiBaseUrl = await new Promise<string>((resolve, reject) => {
    void exited.then(([exitCode]) => reject(new Error(`The API exited with code ${exitCode} before listening`)));
    createInterface(child.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as { level: number; url?: string };
      if (entry.url) resolve(entry.url);
      if (entry.level >= PINO_ERROR_LEVEL) process.stderr.write(`${line}\n`);
    });
  });

  return {
    apiBaseUrl,
    processId: child.pid,
    async stopApi() {
      child.kill();
      await exited;
    },
  };
}
