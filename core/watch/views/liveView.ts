import clamp from 'lodash/clamp';
import memoize from 'lodash/memoize';
import { getDriftDirection, getDriftTarget } from '@/core/cues/drift';
import { getPaceRangeQuantity } from '@/core/format/pace';
import { type PaceRange } from '@/core/pace/paceZones';
import { type LiveView, type Notice } from '@/core/watch/protocol/views';
import {
  type ActiveRun,
  getCurrentPace,
  getElapsedS,
  getHeartRateBpm,
  getRunTotals,
  type RunSetup,
} from '@/core/watch/run/activeRun';
import { hasGps } from '@/core/workout/odometer';
import { getRemainingAmount } from '@/core/workout/stepProgress';
import { getStepTitle } from '@/core/workout/stepTitle';
import { getStepTarget } from '@/core/workout/targets';
import { getText } from '@/i18n';
import { createButton } from './buttons';
import {
  createDistanceMetric,
  createElapsedMetric,
  createExtraTimeMetric,
  createHeartRateMetric,
  createPaceMetric,
  createRemainingMetric,
} from './metrics';

type LiveState = LiveView['state'];

const GAUGE_RANGE_START = 0.32;
const GAUGE_RANGE_END = 0.68;

const STATUSES: Record<LiveState, Notice> = {
  onPace: { icon: null, tint: 'accent', text: getText('watch.live.onPace') },
  slow: { icon: 'up', tint: 'warning', text: getText('watch.live.slow') },
  fast: { icon: 'down', tint: 'warning', text: getText('watch.live.fast') },
  noTarget: { icon: null, tint: 'text', text: getText('watch.live.noTarget') },
  noPace: { icon: null, tint: 'muted', text: getText('watch.live.noPace') },
  gpsLost: { icon: 'warning', tint: 'muted', text: getText('watch.live.gpsLost') },
  paused: { icon: 'pause', tint: 'yellow', text: getText('watch.live.paused') },
  stepsComplete: { icon: 'done', tint: 'text', text: getText('watch.live.stepsComplete') },
};

const STEPS_COMPLETE_TITLE = getText('watch.live.freeRun');

const BUTTONS = {
  end: createButton('end', 'watch.live.end', { icon: 'close', tint: 'danger' }),
  pause: createButton('pause', 'watch.live.pause', { icon: 'pause', tint: 'yellow' }),
  resume: createButton('resume', 'watch.live.resume', { icon: 'play', tint: 'yellow' }),
  speakStats: createButton('speakStats', 'watch.live.speakStats', {
    icon: 'speaker',
    tint: 'blue',
  }),
  nextStep: createButton('nextStep', 'watch.live.nextStep', { icon: 'next', tint: 'accent' }),
};

/** The view is rebuilt for every sensor event, so each step's text is translated once per run. */
const listStepLabels = memoize(({ workout, settings }: RunSetup) =>
  workout.steps.map((step, stepIndex) => {
    const target = getStepTarget(step);
    const range = target ? getPaceRangeQuantity(target, settings.units).value : '';
    return {
      title: getStepTitle(workout, stepIndex),
      rangeText: range,
      rangeLabel: getText('watch.live.target', { range }),
    };
  }),
);

// The default cache would retain the setup of every run until the app is terminated.
listStepLabels.cache = new WeakMap();

function getLiveState(run: ActiveRun, paceSecondsPerKm: number | null): LiveState {
  const { workout, isIndoor, fiveKSeconds } = run.setup;
  const step = workout.steps.at(run.progress.stepIndex);
  if (!step) return 'stepsComplete';
  if (!isIndoor && !hasGps(run.odometer, getElapsedS(run))) return 'gpsLost';
  if (paceSecondsPerKm === null) return 'noPace';
  const target = getDriftTarget(workout, step, fiveKSeconds);
  return target ? (getDriftDirection(paceSecondsPerKm, target) ?? 'onPace') : 'noTarget';
}

function getGaugePosition(paceSecondsPerKm: number, { paceMin, paceMax }: PaceRange): number {
  const rangeFraction = (paceMax - paceSecondsPerKm) / Math.max(1, paceMax - paceMin);
  return clamp(GAUGE_RANGE_START + rangeFraction * (GAUGE_RANGE_END - GAUGE_RANGE_START), 0, 1);
}

function describeStep(
  run: ActiveRun,
  paceSecondsPerKm: number | null,
): Pick<LiveView, 'title' | 'tint' | 'remaining' | 'stepFraction' | 'gauge'> {
  const { setup, progress } = run;
  const step = setup.workout.steps.at(progress.stepIndex);
  if (!step) {
    const remaining = createExtraTimeMetric(getElapsedS(run) - progress.stepStart.elapsedS);
    return { title: STEPS_COMPLETE_TITLE, tint: 'accent', remaining, stepFraction: 1, gauge: null };
  }
  const labels = listStepLabels(setup)[progress.stepIndex];
  const remainingAmount = getRemainingAmount(step, progress, getRunTotals(run));
  const target = getStepTarget(step);
  return {
    title: labels.title,
    tint: step.type === 'run' ? setup.workout.kind : 'text',
    remaining: createRemainingMetric(step, remainingAmount, setup.settings.units),
    stepFraction: 1 - remainingAmount / step.amount,
    gauge: target && {
      rangeStart: GAUGE_RANGE_START,
      rangeEnd: GAUGE_RANGE_END,
      position: paceSecondsPerKm === null ? null : getGaugePosition(paceSecondsPerKm, target),
      rangeText: labels.rangeText,
      accessibilityLabel: labels.rangeLabel,
    },
  };
}

export function createLiveView(run: ActiveRun, isPaused: boolean): LiveView {
  const { workout, settings } = run.setup;
  const { elapsedS, distanceM } = getRunTotals(run);
  const paceSecondsPerKm = isPaused ? null : getCurrentPace(run);
  const state = isPaused ? 'paused' : getLiveState(run, paceSecondsPerKm);
  const controls = [BUTTONS.end, isPaused ? BUTTONS.resume : BUTTONS.pause, BUTTONS.speakStats];
  if (run.progress.stepIndex < workout.steps.length) controls.push(BUTTONS.nextStep);
  return {
    type: 'live',
    state,
    ...describeStep(run, paceSecondsPerKm),
    pace: createPaceMetric(paceSecondsPerKm, settings.units),
    status: STATUSES[state],
    distance: createDistanceMetric(distanceM, settings.units),
    heartRate: createHeartRateMetric(getHeartRateBpm(run)),
    elapsed: createElapsedMetric(elapsedS),
    controls,
  };
}
