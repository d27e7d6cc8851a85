import { type CalendarDate } from '@/core/calendar/calendarDate';
import { completeSession, restoreSession, skipSession } from '@/core/plan/editSession';
import { moveSession } from '@/core/plan/moveSession';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { createPlanEdit } from './createPlanEdit';
import { commitTrainingEdit } from './trainingStorage';

export function markSessionSkipped(sessionId: string): AppThunk<Promise<boolean>> {
  return commitTrainingEdit(createPlanEdit(({ plan }) => skipSession(plan, sessionId)));
}

export function undoSessionSkip(sessionId: string): AppThunk<Promise<boolean>> {
  return commitTrainingEdit(createPlanEdit(({ plan }) => restoreSession(plan, sessionId)));
}

/** `runId` is null for a run that Pacenote did not record. */
export function markSessionDone(
  sessionId: string,
  runId: string | null,
): AppThunk<Promise<boolean>> {
  return commitTrainingEdit(createPlanEdit(({ plan }) => completeSession(plan, sessionId, runId)));
}

export function rescheduleSession(
  sessionId: string,
  date: CalendarDate,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const today = selectToday(getState());
    const edit = createPlanEdit((program) => moveSession(program, sessionId, date, today));
    return dispatch(commitTrainingEdit(edit));
  };
}
