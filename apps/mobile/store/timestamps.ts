import type { ClockSample } from './data-actions';
import type { OutboxEntry } from './data-state';

/** The server rejects an `updatedAt` that is further ahead of its clock. */
const MAX_CLOCK_LEAD_MS = 5 * 60_000;

/** Keeps `currentOffsetMs` while it agrees with `sample`, so network jitter alone never changes stored state. */
export function calculateClockOffset(currentOffsetMs: number, sample: ClockSample): number {
  const serverTimeMs = Date.parse(sample.serverTime);
  const minOffsetMs = serverTimeMs - sample.receivedAtDeviceTimeMs;
  const maxOffsetMs = serverTimeMs - sample.sentAtDeviceTimeMs;
  const isConsistent = minOffsetMs <= currentOffsetMs && currentOffsetMs <= maxOffsetMs;
  return isConsistent ? currentOffsetMs : Math.round((minOffsetMs + maxOffsetMs) / 2);
}

/** An edit is always later than the version that it replaces, whatever the clock reads. */
export function calculateUpdatedAt(correctedTimeMs: number, previousUpdatedAt: string): string {
  return new Date(Math.max(correctedTimeMs, Date.parse(previousUpdatedAt) + 1)).toISOString();
}

/**
 * Returns the new `updatedAt` of an edit rejected as `clock_ahead`. It is the corrected time of the edit, not of the
 * push: otherwise Monday's edit, pushed on Friday, would overwrite another phone's edit from Tuesday.
 */
export function calculateRestampedTime(entry: OutboxEntry, clockOffsetMs: number, serverTime: string): string {
  const serverTimeMs = Date.parse(serverTime);
  const editTimeMs = Math.min(serverTimeMs, (entry.editedAtDeviceTimeMs ?? Infinity) + clockOffsetMs);
  const acceptableTimesMs = entry.supersededTimesMs.filter((timeMs) => timeMs < serverTimeMs + MAX_CLOCK_LEAD_MS);
  return new Date(Math.max(editTimeMs, ...acceptableTimesMs.map((timeMs) => timeMs + 1))).toISOString();
}
