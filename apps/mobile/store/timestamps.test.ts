import { FARM_ID } from '@/test/factories';
import type { OutboxEntry } from './data-state';
import { calculateClockOffset, calculateRestampedTime } from './timestamps';

describe('calculateClockOffset', () => {
  const sample = { serverTime: '1970-01-01T00:01:00.000Z', sentAtDeviceTimeMs: 10_000, receivedAtDeviceTimeMs: 14_000 };

  it('keeps an offset that the round trip can explain', () => {
    expect(calculateClockOffset(47_000, sample)).toBe(47_000);
  });

  it('replaces any other offset with that of the middle of the round trip', () => {
    expect(calculateClockOffset(0, sample)).toBe(48_000);
  });
});

describe('calculateRestampedTime', () => {
  const YEAR_MS = 365 * 86_400_000;
  const serverTime = '2027-01-08T12:00:00.000Z';

  function buildEntry(supersededTimes: string[] = []): OutboxEntry {
    const editedAtDeviceTimeMs = Date.parse('2028-01-04T08:00:00.000Z');
    return {
      recordType: 'farm',
      id: FARM_ID,
      editedAtDeviceTimeMs,
      supersededTimesMs: supersededTimes.map(Date.parse),
    };
  }

  it('returns the corrected time of the edit, not the time of the push', () => {
    expect(calculateRestampedTime(buildEntry(), -YEAR_MS, serverTime)).toBe('2027-01-04T08:00:00.000Z');
  });

  it('returns the server time when the device clock was set right after the edit', () => {
    expect(calculateRestampedTime(buildEntry(), 0, serverTime)).toBe('2027-01-08T12:00:00.000Z');
  });

  it('stays later than each superseded version that the server could hold', () => {
    const entry = buildEntry(['2027-01-08T12:04:00.000Z', '2028-01-04T07:00:00.000Z']);

    expect(calculateRestampedTime(entry, -YEAR_MS, serverTime)).toBe('2027-01-08T12:04:00.001Z');
  });
});
