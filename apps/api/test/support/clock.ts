import { onTestFinished, vi } from 'vitest';

/** Freezes `Date` for the test and the in-process API, until the test ends. Timers stay real. */
export function setClock(time: number | string): void {
  vi.setSystemTime(time);
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceClock(durationMs: number): void {
  setClock(Date.now() + durationMs);
}
