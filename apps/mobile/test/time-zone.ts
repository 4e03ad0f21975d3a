import { execFileSync } from 'node:child_process';

/**
 * Evaluates `expression`, with the calendar date functions in scope, in a child process: a Jest test cannot change its
 * own time zone.
 */
export function evaluateInTimeZone(timeZone: string, expression: string): string {
  const script = `const { parseCalendarDate, toCalendarDate } = require('../domain/calendar-date'); ${expression}`;
  const options = { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: 'utf8' } as const;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], options).trim();
}
