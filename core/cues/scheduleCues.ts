import { type Workout } from '@/core/workout/schema';
import { type Cue, isCueEnabled } from './cue';
import { type CueContext, getMeasurementAgeS } from './cueContext';
import {
  type DriftState,
  findDriftCue,
  getCorrectionTimeS,
  getPaceReading,
  INITIAL_DRIFT_STATE,
  recordDriftCue,
  trackDrift,
} from './drift';
import { findHalfwayPoint, hasReachedPoint, type WorkoutPoint } from './halfway';
import { findStepCue, getMinTimeToStepCueS, type StepCueState } from './stepCues';

const CUE_SPACING_S = 10;
const MAX_PACE_AGE_S = 2;

export interface CueSchedule extends StepCueState {
  lastUtteranceS: number;
  /** Null once the runner has passed it. */
  halfwayPoint: WorkoutPoint | null;
  /** Split and halfway cues that are due and not announced yet. */
  queuedCues: Cue[];
  drift: DriftState;
}

export interface CueUpdate {
  schedule: CueSchedule;
  /** The cues of one utterance. Disabled step and drift cues are included for their haptics. */
  cues: Cue[];
}

export function createCueSchedule(workout: Workout, fiveKSeconds: number | null): CueSchedule {
  return {
    announcedStepIndex: -1,
    warnedStepIndex: -1,
    lastUtteranceS: -CUE_SPACING_S,
    halfwayPoint: findHalfwayPoint(workout, fiveKSeconds),
    queuedCues: [],
    drift: INITIAL_DRIFT_STATE,
  };
}

export function queueCue(schedule: CueSchedule, cue: Cue): CueSchedule {
  return { ...schedule, queuedCues: [...schedule.queuedCues, cue] };
}

/** Announces `leadingCues` now. The queued cues join them, so that none is ever dropped. */
function announceCues(schedule: CueSchedule, context: CueContext, leadingCues: Cue[]): CueUpdate {
  const cues = [...leadingCues, ...schedule.queuedCues];
  const isSpoken = cues.some((cue) => isCueEnabled(cue.type, context.settings));
  const lastUtteranceS = isSpoken ? context.elapsedS : schedule.lastUtteranceS;
  return { schedule: { ...schedule, queuedCues: [], lastUtteranceS }, cues };
}

function announceStepCue(schedule: CueSchedule, context: CueContext, cue: Cue): CueUpdate {
  if (cue.type === 'stepWarning') {
    return announceCues({ ...schedule, warnedStepIndex: context.stepIndex }, context, [cue]);
  }
  const drift = { ...schedule.drift, excursion: null, isCorrecting: false };
  const announcedStepIndex = context.stepIndex;
  // After a GPS gap a step can be announced so late that its warning would follow at once.
  const isLate = getMinTimeToStepCueS(schedule, context) < CUE_SPACING_S;
  const warnedStepIndex = isLate ? announcedStepIndex : schedule.warnedStepIndex;
  return announceCues({ ...schedule, announcedStepIndex, warnedStepIndex, drift }, context, [cue]);
}

function isHalfwayDue({ halfwayPoint }: CueSchedule, context: CueContext): boolean {
  return halfwayPoint !== null && hasReachedPoint(context, halfwayPoint);
}

/** True when an utterance that starts now keeps its spacing from the last and the next one. */
function canSpeak(schedule: CueSchedule, context: CueContext): boolean {
  return (
    context.elapsedS - schedule.lastUtteranceS >= CUE_SPACING_S &&
    getMinTimeToStepCueS(schedule, context) >= CUE_SPACING_S
  );
}

/** Queued cues wait to join a drift cue that they would otherwise delay. */
function isCorrectionImminent({ drift }: CueSchedule, { elapsedS }: CueContext): boolean {
  const remainingS = getCorrectionTimeS(drift) - elapsedS;
  return remainingS > 0 && remainingS < CUE_SPACING_S;
}

/** Decides what to announce now: step cues first, then drift, then queued cues. */
export function scheduleCues(previous: CueSchedule, context: CueContext): CueUpdate {
  const reading = getPaceReading(context);
  let schedule = { ...previous, drift: trackDrift(previous.drift, reading) };
  if (isHalfwayDue(schedule, context)) {
    schedule = queueCue({ ...schedule, halfwayPoint: null }, { type: 'halfway' });
  }

  const stepCue = findStepCue(schedule, context);
  if (stepCue) return announceStepCue(schedule, context, stepCue);
  if (!canSpeak(schedule, context)) return { schedule, cues: [] };

  const isPaceFresh = reading !== null && getMeasurementAgeS(context) <= MAX_PACE_AGE_S;
  const driftCue = isPaceFresh ? findDriftCue(schedule.drift, reading) : null;
  if (driftCue) {
    const drift = recordDriftCue(schedule.drift, driftCue, context);
    return announceCues({ ...schedule, drift }, context, [driftCue]);
  }
  return schedule.queuedCues.length === 0 || isCorrectionImminent(schedule, context)
    ? { schedule, cues: [] }
    : announceCues(schedule, context, []);
}

/** Announces the reply to a tap at once. A pause restarts the drift timer. */
export function scheduleReply(schedule: CueSchedule, context: CueContext, reply: Cue): CueUpdate {
  const drift = reply.type === 'resume' ? trackDrift(schedule.drift, null) : schedule.drift;
  return announceCues({ ...schedule, drift }, context, [reply]);
}

/** Announces the step that the runner skipped to. A skipped halfway point is not announced. */
export function scheduleSkippedStep(schedule: CueSchedule, context: CueContext): CueUpdate {
  const halfwayPoint = isHalfwayDue(schedule, context) ? null : schedule.halfwayPoint;
  return scheduleCues({ ...schedule, halfwayPoint }, context);
}
