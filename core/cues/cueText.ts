import compact from 'lodash/compact';
import { getSecondsPerUnit } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { type PaceRange } from '@/core/pace/paceZones';
import { getStepName } from '@/core/workout/describeStep';
import { type Workout } from '@/core/workout/schema';
import { getRepeat, getStepTitle } from '@/core/workout/stepTitle';
import { getStepTarget } from '@/core/workout/targets';
import { isComfortableTrial } from '@/core/workout/timeTrial';
import { getText } from '@/i18n';
import { type Cue, STEP_WARNING_AMOUNTS } from './cue';
import {
  formatSpokenAmount,
  formatSpokenDuration,
  formatSpokenMeasuredDistance,
  formatSpokenPace,
} from './spokenQuantities';

function joinSentences(...sentences: (string | null)[]): string {
  return compact(sentences).join(' ');
}

function describeHeartRate(bpm: number | null): string | null {
  return bpm === null ? null : getText('cues.heartRate', { bpm });
}

function describeTarget({ paceMin, paceMax }: PaceRange, units: Units): string {
  return getText('cues.target', {
    fastest: formatSpokenDuration(getSecondsPerUnit(paceMin, units)),
    slowest: formatSpokenPace(paceMax, units),
  });
}

function describeStepChange(stepIndex: number, workout: Workout, units: Units): string {
  const step = workout.steps[stepIndex];
  const name = getStepName(step, workout.kind);
  const repeat = getRepeat(workout, stepIndex);
  const target = getStepTarget(step);
  return joinSentences(
    repeat && getText('cues.repeat', repeat),
    getText('cues.stepChange', { name, amount: formatSpokenAmount(step, units) }),
    target && describeTarget(target, units),
    isComfortableTrial(workout) ? getText('cues.comfortableTrial') : null,
  );
}

function describeStepWarning(endingStepIndex: number, workout: Workout, units: Units): string {
  const { measure } = workout.steps[endingStepIndex];
  const amount = formatSpokenAmount({ measure, amount: STEP_WARNING_AMOUNTS[measure] }, units);
  const nextStep = workout.steps.at(endingStepIndex + 1);
  return nextStep
    ? getText('cues.stepWarning', { name: getStepName(nextStep, workout.kind), amount })
    : getText('cues.lastStepWarning', { amount });
}

/** GPS usually measures a race as complete before its finish line. */
function describeFinish({ kind, steps }: Workout): string {
  const isRaceEnd = kind === 'race' && steps.at(-1)?.type === 'run';
  return getText(isRaceEnd ? 'cues.raceFinish' : 'cues.finish');
}

function describeSplit(cue: Extract<Cue, { type: 'split' }>, units: Units): string {
  return joinSentences(
    getText('cues.split', {
      distance: getText(`cues.unit.${units}`, { count: cue.splitNumber }),
      pace: getText(`cues.pace.${units}`, { duration: formatSpokenDuration(cue.durationS) }),
    }),
    describeHeartRate(cue.heartRateBpm),
  );
}

function describeStats(
  { stepIndex, paceSecondsPerKm, distanceM, heartRateBpm }: Extract<Cue, { type: 'stats' }>,
  workout: Workout,
  units: Units,
): string {
  return joinSentences(
    stepIndex < workout.steps.length
      ? getText('cues.stats.step', { title: getStepTitle(workout, stepIndex) })
      : getText('cues.stats.stepsComplete'),
    paceSecondsPerKm === null
      ? null
      : getText('cues.stats.pace', { pace: formatSpokenPace(paceSecondsPerKm, units) }),
    getText('cues.stats.distance', { distance: formatSpokenMeasuredDistance(distanceM, units) }),
    describeHeartRate(heartRateBpm),
  );
}

/** Returns the spoken text of `cue`. */
export function getCueText(cue: Cue, workout: Workout, units: Units): string {
  switch (cue.type) {
    case 'stepChange':
      return describeStepChange(cue.stepIndex, workout, units);
    case 'stepWarning':
      return describeStepWarning(cue.endingStepIndex, workout, units);
    case 'split':
      return describeSplit(cue, units);
    case 'stats':
      return describeStats(cue, workout, units);
    case 'speedUp':
    case 'easeOff':
      return getText(`cues.${cue.type}`, { pace: formatSpokenPace(cue.paceSecondsPerKm, units) });
    case 'finish':
      return describeFinish(workout);
    default:
      return getText(`cues.${cue.type}`);
  }
}
