import maxBy from 'lodash/maxBy';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { getRecentStartDate } from '@/core/plan/recentTraining';
import { type RunSummary } from './schema';

export function findLongestRecentRun<Run extends Pick<RunSummary, 'start' | 'distanceM'>>(
  runs: Run[],
  today: CalendarDate,
): Run | undefined {
  const recentStartDate = getRecentStartDate(today);
  const recentRuns = runs.filter((run) => getLocalDate(run.start) >= recentStartDate);
  return maxBy(recentRuns, (run) => run.distanceM);
}
