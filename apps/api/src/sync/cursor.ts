import { z } from 'zod';

// A cursor is a `synced_at` (Unix time in microseconds) as an ISO 8601 instant. `Date` holds only milliseconds,
// so the fraction is converted separately.

const SECONDS_PREFIX_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

export function formatCursor(syncedAt: number): string {
  const microseconds = syncedAt % 1_000_000;
  const secondsPrefix = new Date((syncedAt - microseconds) / 1000).toISOString().slice(0, SECONDS_PREFIX_LENGTH);
  return `${secondsPrefix}.${String(microseconds).padStart(6, '0')}Z`;
}

export function parseCursor(cursor: string): number {
  const [secondsPrefix, fraction = ''] = cursor.slice(0, -1).split('.');
  return Date.parse(`${secondsPrefix}Z`) * 1000 + Number(fraction.padEnd(6, '0').slice(0, 6));
}

export const cursorSchema = z.iso.datetime().max(40);
