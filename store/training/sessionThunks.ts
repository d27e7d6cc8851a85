import { type CalendarDate } from '@/core/calendar/calendarDate';
import { completeSession, restoreSession, skipSession } from '@/core/plan/editSession';
import { moveSession } from '@/core/plan/moveSession';
import { type Plan, type Program } from '@/core/plan/schema';
import { updatePlanPaces } from '@/core/plan/updatePaces';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { createPlanEdit } from './createPlanEdit';
import { selectFiveKSeconds } from './trainingSlice';
import { commitTrainingEdit } from './trainingStorage';

/** Also updates the paces, because a session that becomes planned again can have old ones. */
function commitPlanEdit(
  editPlan: (program: Program, today: CalendarDate) => Plan,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const edit = createPlanEdit((program) => {
      const today = selectToday(getState());
      return updatePlanPaces(editPlan(program, today), selectFiveKSeconds(getState()), today);
    });
    return dispatch(commitTrainingEdit(edit));
  };
}

export function markSessionSkipped(sessionId: string): AppThunk<Promise<boolean>> {
  return commitPlanEdit(({ plan }) => skipSession(plan, sessionId));
}

export function undoSessionSkip(sessionId: string): AppThunk<Promise<boolean>> {
  return commitPlanEdit(({ plan }) => restoreSession(plan, sessionId));
}

/** `runId` is null for a run that Pacenote did not record. */
export function markSessionDone(
  sessionId: string,
  runId: string | null,
): AppThunk<Promise<boolean>> {
  return commitPlanEdit(({ plan }) => completeSession(plan, sessionId, runId));
}

export function rescheduleSession(
  sessionId: string,
  date: CalendarDate,
): AppThunk<Promise<boolean>> {
  return commitPlanEdit((program, today) => moveSession(program, sessionId, date, today));
}
