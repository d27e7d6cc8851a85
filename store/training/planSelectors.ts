import { createSelector } from '@reduxjs/toolkit';
import { getLocalDate } from '@/core/calendar/timestamp';
import { listPlanWeeks } from '@/core/plan/planWeeks';
import { type Session } from '@/core/plan/schema';
import { shouldOfferRebuild } from '@/core/plan/shouldOfferRebuild';
import { findLongestRecentRun } from '@/core/runs/findLongestRecentRun';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type RootState } from '@/store/createStore';
import { selectLoadedRuns } from '@/store/runs/runsSlice';
import { selectFiveKSeconds, selectProgram } from './trainingSlice';

export function selectSessionById(state: RootState, sessionId: string | null): Session | undefined {
  return selectProgram(state)?.plan.sessions.find((session) => session.id === sessionId);
}

/** The id of today's session, or else of the next one. */
export function selectUpcomingSessionId(state: RootState): string | null {
  const today = selectToday(state);
  const sessions = selectProgram(state)?.plan.sessions;
  return sessions?.find(({ date, status }) => date >= today && status !== 'skipped')?.id ?? null;
}

export const selectPlanWeeks = createSelector(
  [selectProgram, selectFiveKSeconds],
  (program, fiveKSeconds) => (program ? listPlanWeeks(program, fiveKSeconds) : []),
);

/** The longest run of the last 30 days, or null without one. A time trial does not count. */
export const selectLongestRecentRunM = createSelector(
  [selectLoadedRuns, selectToday],
  (runs, today) => {
    const trainingRuns = runs.filter((run) => run.kind !== 'trial');
    return findLongestRecentRun(trainingRuns, today)?.distanceM ?? null;
  },
);

export const selectShouldOfferRebuild = createSelector(
  [selectProgram, selectToday, selectLoadedRuns, (state: RootState) => state.device],
  (program, today, [lastRun], { rebuildAnswerDate }) =>
    program !== null &&
    shouldOfferRebuild({
      plan: program.plan,
      today,
      lastRunDate: lastRun ? getLocalDate(lastRun.start) : null,
      lastAnswerDate: rebuildAnswerDate,
    }),
);

/** The runs since the plan began that complete no session, newest first. */
export const selectUnlinkedRuns = createSelector(
  [selectLoadedRuns, selectProgram],
  (runs, program) =>
    runs.filter(
      (run) =>
        program !== null &&
        run.sessionId === null &&
        getLocalDate(run.start) >= program.plan.startDate,
    ),
);
