import { evaluateInTimeZone } from '@/test/time-zone';
import { getToday } from './calendar-date';

afterEach(() => jest.useRealTimers());

it('dates 00:30 on 1 January in Johannesburg as 1 January', () => {
  const calendarDate = evaluateInTimeZone('Africa/Johannesburg', `toCalendarDate(new Date('2026-12-31T22:30:00Z'))`);

  expect(calendarDate).toBe('2027-01-01');
});

it('keeps the day of a parsed date west of UTC', () => {
  const calendarDate = evaluateInTimeZone('America/Chicago', `toCalendarDate(parseCalendarDate('2027-01-01'))`);

  expect(calendarDate).toBe('2027-01-01');
});

it('takes today from the device clock', () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 1, 0, 30) });

  expect(getToday()).toBe('2027-01-01');
});
