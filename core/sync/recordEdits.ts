import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import { getEpochMs, type Timestamp } from '@/core/calendar/timestamp';
import { type PaceProfile } from '@/core/pace/schema';
import { type Program, type Session } from '@/core/plan/schema';
import { advanceTimestamp, getLastEditEpochMs } from './editTimes';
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

function advanceProfileTime(
  previous: PaceProfile | null,
  next: PaceProfile | null,
): PaceProfile | null {
  if (previous === null || next === null || isEqual(previous, next)) return next;
  return { ...next, updatedAt: advanceTimestamp(next.updatedAt, getEpochMs(previous.updatedAt)) };
}

/**
 * Returns `next` with the edit times and plan version that its differences from `previous` need.
 * An edit is timed after those in `previous`, so that it wins even when `now` is behind.
 */
export function recordEdits(
  previous: TrainingData,
  next: TrainingData,
  now: Timestamp,
): TrainingData {
  const editTime = advanceTimestamp(now, getLastEditEpochMs(previous));
  const isSamePlan = previous.program?.plan.id === next.program?.plan.id;
  return {
    ...next,
    program: updatePlanVersion(previous.program, next.program),
    paceProfile: advanceProfileTime(previous.paceProfile, next.paceProfile),
    editTimes: {
      program: isSamePlan ? previous.editTimes.program : editTime,
      settings: isEqual(previous.settings, next.settings) ? previous.editTimes.settings : editTime,
      sessions: getSessionEditTimes(previous, next, editTime),
    },
  };
}
