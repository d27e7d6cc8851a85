import { addDays, type CalendarDate } from '@/core/calendar/calendarDate';
import { type HealthRun } from '@/services/healthStore/HealthStore';
import { createLocalTimestamp } from './createLocalTimestamp';

const START_MINUTE = 9 * 60;

const OTHER_APP_RUNS = [
  { ageDays: 4, distanceM: 6480, durationS: 2512 },
  { ageDays: 9, distanceM: 5020, durationS: 1547 },
  { ageDays: 15, distanceM: 8110, durationS: 3198 },
  { ageDays: 23, distanceM: 5140, durationS: 1655 },
  { ageDays: 51, distanceM: 4960, durationS: 1631 },
];

/** Returns the runs that other apps saved to Health before Pacenote was installed. */
export function createOtherAppRuns(installDate: CalendarDate): HealthRun[] {
  return OTHER_APP_RUNS.map(({ ageDays, ...totals }) => ({
    ...totals,
    healthId: `other-app-${ageDays}`,
    start: createLocalTimestamp(addDays(installDate, -ageDays), START_MINUTE),
  }));
}
