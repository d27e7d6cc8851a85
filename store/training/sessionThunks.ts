import { type CalendarDate } from '@/core/calendar/calendarDate';
import { completeSession, restoreSession, skipSession } from '@/core/plan/editSession';
import { moveSession } from '@/core/plan/moveSession';
import { type HapticType } from '@/services/haptics/Haptics';
import { type AppThunk } from '@/store/createStore';
import { createSessionEdit, type SessionEditor } from './createSessionEdit';
import { commitTrainingEdit } from './trainingStorage';

function commitSessionEdit(
  haptic: HapticType,
  editSession: SessionEditor,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { haptics }) => {
    const isSaved = await dispatch(commitTrainingEdit(createSessionEdit(getState, editSession)));
    if (isSaved) haptics.playHaptic(haptic);
    return isSaved;
  };
}

export function markSessionSkipped(sessionId: string): AppThunk<Promise<boolean>> {
  return commitSessionEdit('selection', ({ plan }) => skipSession(plan, sessionId));
}

export function undoSessionSkip(sessionId: string): AppThunk<Promise<boolean>> {
  return commitSessionEdit('selection', ({ plan }) => restoreSession(plan, sessionId));
}

/** `runId` is null for a run that Pacenote did not record. */
export function markSessionDone(
  sessionId: string,
  runId: string | null,
): AppThunk<Promise<boolean>> {
  return commitSessionEdit('success', ({ plan }) => completeSession(plan, sessionId, runId));
}

export function rescheduleSession(
  sessionId: string,
  date: CalendarDate,
): AppThunk<Promise<boolean>> {
  return commitSessionEdit('selection', (program, today) =>
    moveSession(program, sessionId, date, today),
  );
}
