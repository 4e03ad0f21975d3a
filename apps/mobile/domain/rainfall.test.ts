import { calculateMonthlyRainfall, calculateSeasonRainfall, findDatesOverLimit, sumRainfallByDate } from './rainfall';

const SEASON = { startDate: '2025-10-01', endDate: '2026-09-30' };
const OBSERVATIONS = [
  { date: '2025-09-30', mm: 5 },
  { date: '2025-10-01', mm: 10 },
  { date: '2026-09-30', mm: 7 },
];

it('includes both bounds of a season', () => {
  expect(calculateSeasonRainfall(OBSERVATIONS, SEASON)).toBe(17);
});

it('totals every month of the season by year and month', () => {
  const months = calculateMonthlyRainfall(OBSERVATIONS, SEASON);

  expect(months.map(({ mm }) => mm)).toEqual([10, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 7]);
  expect(months.at(-1)?.month).toBe('2026-09');
});

it('adds the observations of one day exactly', () => {
  const observations = [0.1, 0.2].map((mm) => ({ date: '2026-01-05', mm }));

  expect(sumRainfallByDate(observations).get('2026-01-05')).toBe(0.3);
});

it('flags only days above 500 mm', () => {
  const dates = findDatesOverLimit([
    { date: '2026-01-05', mm: 500 },
    { date: '2026-01-06', mm: 300 },
    { date: '2026-01-06', mm: 200.1 },
  ]);

  expect([...dates]).toEqual(['2026-01-06']);
});
