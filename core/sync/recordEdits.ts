import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { type Timestamp } from '@/core/calendar/timestamp';
import { type Program, type Session } from '@/core/plan/schema';
import { type TrainingData } from './trainingData';

// New paces are not an edit: they would override a move or a skip made on another device.
function isSessionEdited(previous: Session | undefined, next: Session): boolean {
  return (
    previous !== undefined &&
    (previous.date !== next.date ||
      previous.status !== next.status ||
      previous.runId !== next.runId)
  );
}

function getSessionEditTimes(
  previous: TrainingData,
  next: TrainingData,
  now: Timestamp,
): Record<string, Timestamp> {
  const previousSessions = keyBy(previous.program?.plan.sessions, (session) => session.id);
  const editTimes: Record<string, Timestamp> = {};
  for (const session of next.program?.plan.sessions ?? []) {
    const isEdited = isSessionEdited(previousSessions[session.id], session);
    const editTime = isEdited ? now : previous.editTimes.sessions[session.id];
    if (editTime) editTimes[session.id] = editTime;
  }
  return editTimes;
}

function updatePlanVersion(previous: Program | null, next: Program | null): Program | null {
  const isEdited = previous && next && previous.plan.id === next.plan.id && previous !== next;
  return isEdited ? { ...next, plan: { ...next.plan, version: previous.plan.version + 1 } } : next;
}

/** Returns `next` with the edit times and plan version that its differences from `previous` need. */
export function recordEdits(
  previous: TrainingData,
  next: TrainingData,
  now: Timestamp,
): TrainingData {
  const isSamePlan = previous.program?.plan.id === next.program?.plan.id;
  return {
    ...next,
    program: updatePlanVersion(previous.program, next.program),
    editTimes: {
      program: isSamePlan ? previous.editTimes.program : now,
      settings: isEqual(previous.settings, next.settings) ? previous.editTimes.settings : now,
      sessions: getSessionEditTimes(previous, next, now),
    },
  };
}
