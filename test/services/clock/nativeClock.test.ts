import { nativeClock } from '@/services/clock/nativeClock';

it.each([
  ['standard', '2027-03-14T06:59:00Z', '2027-03-14T01:59:00.000-05:00'],
  ['daylight saving', '2027-03-14T07:00:00Z', '2027-03-14T03:00:00.000-04:00'],
])('reports %s time with its UTC offset', (_name, now, expected) => {
  jest.setSystemTime(Date.parse(now));
  expect(nativeClock.getNow()).toBe(expected);
});

it('ticks exactly at the start of each minute', () => {
  jest.setSystemTime(Date.parse('2027-01-11T23:59:40-05:00'));
  const tickTimes = [];
  nativeClock.subscribeToMinutes(() => tickTimes.push(nativeClock.getNow()));
  jest.advanceTimersByTime(90_000);
  expect(tickTimes).toEqual(['2027-01-12T00:00:00.000-05:00', '2027-01-12T00:01:00.000-05:00']);
});
