import { type CalendarDate } from '@/core/calendar/calendarDate';
import { completeSession, restoreSession, skipSession } from '@/core/plan/editSession';
import { moveSession } from '@/core/plan/moveSession';
import { type AppThunk } from '@/store/createStore';
import { createSessionEdit, type SessionEditor } from './createSessionEdit';
import { commitTrainingEdit } from './trainingStorage';

function commitSessionEdit(editSession: SessionEditor): AppThunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(commitTrainingEdit(createSessionEdit(getState, editSession)));
}

export function markSessionSkipped(sessionId: string): AppThunk<Promise<boolean>> {
  return commitSessionEdit(({ plan }) => skipSession(plan, sessionId));
}

export function undoSessionSkip(sessionId: string): AppThunk<Promise<boolean>> {
  return commitSessionEdit(({ plan }) => restoreSession(plan, sessionId));
}

/** `runId` is null for a run that Pacenote did not record. */
export function markSessionDone(
  sessionId: string,
  runId: string | null,
): AppThunk<Promise<boolean>> {
  return commitSessionEdit(({ plan }) => completeSession(plan, sessionId, runId));
}

export function rescheduleSession(
  sessionId: string,
  date: CalendarDate,
): AppThunk<Promise<boolean>> {
  return commitSessionEdit((program, today) => moveSession(program, sessionId, date, today));
}
