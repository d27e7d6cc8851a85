import maxBy from 'lodash/maxBy';
import { addDays, type CalendarDate } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { RECENT_DAY_COUNT } from '@/core/plan/runLimits';
import { type RunSummary } from './schema';

export function findLongestRecentRun<Run extends Pick<RunSummary, 'start' | 'distanceM'>>(
  runs: Run[],
  today: CalendarDate,
): Run | undefined {
  const firstDate = addDays(today, -RECENT_DAY_COUNT);
  const recentRuns = runs.filter((run) => getLocalDate(run.start) >= firstDate);
  return maxBy(recentRuns, (run) => run.distanceM);
}
