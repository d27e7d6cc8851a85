import { type Cue, isCueEnabled } from '@/core/cues/cue';
import { type CueContext } from '@/core/cues/cueContext';
import { getCueText } from '@/core/cues/cueText';
import {
  type CueUpdate,
  scheduleCues,
  scheduleReply,
  scheduleSkippedStep,
} from '@/core/cues/scheduleCues';
import { TYPICAL_ACCURACY_M } from '@/core/tracking/tracker';
import { type Haptic } from '@/core/watch/protocol/effects';
import { type Announcement } from '@/core/watch/speech';
import { getGpsPace } from '@/core/workout/odometer';
import { getRemainingAmount } from '@/core/workout/stepProgress';
import { type ActiveRun, getElapsedS, getRunTotals } from './activeRun';
import { recordItems } from './recording';

const CUE_HAPTICS: Partial<Record<Cue['type'], Haptic>> = {
  stepChange: 'notification',
  finish: 'success',
  speedUp: 'directionUp',
  easeOff: 'directionDown',
  backOnPace: 'click',
  pause: 'stop',
  resume: 'start',
};

export interface CoachedRun {
  run: ActiveRun;
  announcement: Announcement | null;
}

function getCueContext(run: ActiveRun): CueContext {
  const { setup, progress, odometer } = run;
  const totals = getRunTotals(run);
  const step = setup.workout.steps.at(progress.stepIndex);
  return {
    workout: setup.workout,
    settings: setup.settings.cues,
    fiveKSeconds: setup.fiveKSeconds,
    stepIndex: progress.stepIndex,
    remainingAmount: step ? getRemainingAmount(step, progress, totals) : 0,
    elapsedS: totals.elapsedS,
    measurement: odometer.measurement,
    paceSecondsPerKm: getGpsPace(odometer, totals.elapsedS),
    accuracyM: odometer.lastFix?.horizontalAccuracyM ?? TYPICAL_ACCURACY_M,
  };
}

function applyCueUpdate(previous: ActiveRun, { schedule, cues }: CueUpdate): CoachedRun {
  const run = { ...previous, cueSchedule: schedule };
  if (cues.length === 0) return { run, announcement: null };
  const { workout, settings } = run.setup;
  const text = cues
    .filter((cue) => isCueEnabled(cue.type, settings.cues))
    .map((cue) => getCueText(cue, workout, settings.units))
    .join(' ');
  return {
    run: text === '' ? run : recordItems(run, 'cues', [{ elapsedS: getElapsedS(run), text }]),
    announcement: { text, haptic: CUE_HAPTICS[cues[0].type] ?? null },
  };
}

export function announceDueCues(run: ActiveRun): CoachedRun {
  return applyCueUpdate(run, scheduleCues(run.cueSchedule, getCueContext(run)));
}

export function announceReply(run: ActiveRun, reply: Cue): CoachedRun {
  return applyCueUpdate(run, scheduleReply(run.cueSchedule, getCueContext(run), reply));
}

export function announceSkippedStep(run: ActiveRun): CoachedRun {
  return applyCueUpdate(run, scheduleSkippedStep(run.cueSchedule, getCueContext(run)));
}
