import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { expect, onTestFinished } from 'vitest';
import { findFreePort } from './listen.js';
import { ApiClient } from './test-api.js';
import { TEST_DATABASE_URL } from './test-database.js';

export class ApiProcess extends ApiClient {
  constructor(
    url: string,
    private readonly child: ChildProcess,
    readonly logLines: string[],
  ) {
    super(url);
  }

  /** Sends `signal`, and resolves to the exit code once the process's output is complete. */
  async stopProcess(signal: NodeJS.Signals): Promise<number | null> {
    this.child.kill(signal);
    const [exitCode] = await once(this.child, 'close');
    return exitCode;
  }
}

/** Spawns the production build on the test database, and kills it when the current test ends. */
export async function startApiProcess(variables: NodeJS.ProcessEnv = {}): Promise<ApiProcess> {
  const port = await findFreePort();
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: { DATABASE_URL: TEST_DATABASE_URL, HOST: '127.0.0.1', PORT: String(port), ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));

  const logLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));
  await expect.poll(() => logLines.join('\n'), { timeout: 45_000 }).toContain('API listening');
  return new ApiProcess(`http://127.0.0.1:${port}`, child, logLines);
}
