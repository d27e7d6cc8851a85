import range from 'lodash/range';
import { addDays } from '@/core/calendar/calendarDate';
import { createTestServices } from './createTestServices';
import { launchStore, seedDatabase } from './launchStore';
import { createRun } from './runs';

/** Returns a warm-up and a completed 5 km trial step of `durationS`. */
export function createTrialRun(durationS: number, options = {}) {
  const segments = [
    { distanceM: 1000, paceSecondsPerKm: 400, step: { type: 'warmup' as const } },
    { distanceM: 5000, durationS, step: {} },
  ];
  return createRun({ kind: 'trial', segments, ...options });
}

/** Returns a run at 07:00 in New York on `date`. */
export function createRunOn(date: string, distanceM = 1000, options = {}) {
  return createRun({ start: `${date}T07:00:00.000-05:00`, segments: [{ distanceM }], ...options });
}

/** Returns one 1 km run for each of `runCount` days up to January 10, 2027, newest first. */
export function createDailyRuns(runCount: number) {
  return range(runCount).map((index) => createRunOn(addDays('2027-01-10', -index)));
}

export async function launchSeededStore(data = {}, services = createTestServices()) {
  await seedDatabase(services, data);
  return launchStore(services);
}

export function executeSql({ database }, sql: string) {
  return database.runTransaction((transaction) => transaction.executeScript(sql));
}
