import { type WatchView } from '@/core/watch/protocol/views';
import { translatePosition } from '@/dev/simulation/offset';
import {
  createSimulatedRunner,
  type SimulatedRunner,
  type SimulatedRunnerOptions,
} from '@/dev/simulation/simulatedRunner';
import {
  createHeadlessWatch,
  type HeadlessWatchOptions,
} from '@/dev/watch/host/createHeadlessWatch';
import { createWatchDriver } from '@/dev/watch/host/createWatchDriver';
import { createWatchTrainingData, type TrainingOptions } from './createWatchTrainingData';
import { createIdGenerator } from './ids';
import { PLAN_START_DATE } from './plans';
import { createTempoWorkout } from './workouts';

interface WatchOptions extends Partial<HeadlessWatchOptions> {
  /** Null leaves the watch as a fresh install that has received no message from the phone. */
  training?: TrainingOptions | null;
  /** Selects a winding route, and noise if given. */
  runner?: Partial<SimulatedRunnerOptions>;
}

/** On a straight line the measured distance is exact, so tests can expect exact values. */
function createRunner(options?: Partial<SimulatedRunnerOptions>): SimulatedRunner {
  const runner = createSimulatedRunner({ seed: 1, noiseProfile: 'none', ...options });
  if (options) return runner;
  return {
    advanceSecond(speedMps) {
      const second = runner.advanceSecond(speedMps);
      const offset = { eastM: 0.6 * second.trueDistanceM, northM: 0.8 * second.trueDistanceM };
      const position = translatePosition({ lat: 0, lon: 0 }, offset);
      return { ...second, location: second.location && { ...second.location, ...position } };
    },
  };
}

function listButtons(value) {
  if (typeof value !== 'object' || value === null) return [];
  return 'action' in value ? [value] : Object.values(value).flatMap(listButtons);
}

/** Launches a watch at 07:00 on `PLAN_START_DATE`, worn by a 25:00 runner with noiseless sensors. */
export function launchWatch({ training = {}, runner, ...options }: WatchOptions = {}) {
  const watch = createHeadlessWatch({
    now: `${PLAN_START_DATE}T07:00:00.000-05:00`,
    createId: createIdGenerator(7),
    ...options,
  });
  if (training) watch.receiveTrainingData(createWatchTrainingData(training));
  return {
    ...watch,
    ...createWatchDriver(watch, createRunner(runner)),

    /** Returns the current view, and throws unless it has the given type. */
    getViewOfType<Type extends WatchView['type']>(type: Type) {
      const view = watch.getView();
      if (view.type !== type) throw new Error(`Expected a ${type} view, received ${view.type}`);
      return view as Extract<WatchView, { type: Type }>;
    },
    pressButton(title: string) {
      const button = listButtons(watch.getView()).find((candidate) => candidate.title === title);
      if (!button) throw new Error(`The ${watch.getView().type} view has no button "${title}"`);
      watch.sendAction(button.action);
    },
    listSpokenTexts: (pattern = /./) =>
      watch
        .listEffects('speak')
        .map(({ text }) => text)
        .filter((text) => pattern.test(text)),
  };
}

/** Returns a watch at 0:00 of `workout`. */
export function launchWorkout(workout = createTempoWorkout(), options: WatchOptions = {}) {
  const watch = launchWatch(options);
  watch.startWorkout(workout);
  return watch;
}
