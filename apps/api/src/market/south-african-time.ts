import { HOUR_MS } from '../common/durations.js';

// South Africa has no daylight saving time, so its offset is constant.
export const SAST_OFFSET = '+02:00';
const SAST_OFFSET_MS = 2 * HOUR_MS;

/** Returns the `YYYY-MM-DD` in South Africa at `epochMs`. */
export function toSouthAfricanDate(epochMs: number): string {
  return new Date(epochMs + SAST_OFFSET_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function toSouthAfricanMonth(epochMs: number): string {
  return toSouthAfricanDate(epochMs).slice(0, 'YYYY-MM'.length);
}
