import { type RunRecord } from '@/core/runs/schema';
import { type Workout } from '@/core/workout/schema';
import { type RecordedRow } from '@/dev/simulation/parseRecordedRun';
import { type SimulatedRunner } from '@/dev/simulation/simulatedRunner';
import { type SensorInput } from './createFakeSensors';
import { type HeadlessWatch } from './createHeadlessWatch';

const NO_INPUT: SensorInput = { location: null, heartRateBpm: null };
const START_TIMEOUT_S = 60;

/** Acts as the runner who wears a headless watch. */
interface WatchDriver {
  /** `overrides` replaces readings: `{ location: null }` is a GPS gap. */
  runFor(durationS: number, paceSecondsPerKm: number, overrides?: Partial<SensorInput>): void;
  standFor(durationS: number, overrides?: Partial<SensorInput>): void;
  /** Stands through the search for GPS and the countdown. */
  waitUntilLive(overrides?: Partial<SensorInput>): void;
  /** Starts `workout` from the phone, and returns at 0:00 of the run. */
  startWorkout(workout: Workout, sessionId?: string | null): void;
  /** Runs `workout` on the readings and pauses of a recording, and leaves the run open. */
  replayRecording(workout: Workout, rows: RecordedRow[]): void;
  /** Ends and saves the run, and returns it as the phone receives it. */
  finishRun(): RunRecord;
}

export function createWatchDriver(watch: HeadlessWatch, runner: SimulatedRunner): WatchDriver {
  const driver: WatchDriver = {
    runFor(durationS, paceSecondsPerKm, overrides) {
      for (let secondIndex = 0; secondIndex < durationS; secondIndex += 1) {
        watch.advanceClock(1);
        watch.feedSensors({ ...runner.advanceSecond(1000 / paceSecondsPerKm), ...overrides });
      }
    },
    standFor: (durationS, overrides) => driver.runFor(durationS, Infinity, overrides),
    waitUntilLive(overrides) {
      for (let waitedS = 0; watch.getView().type !== 'live'; waitedS += 1) {
        if (waitedS === START_TIMEOUT_S) throw new Error(`No run started within ${waitedS} s`);
        driver.standFor(1, overrides);
      }
    },
    startWorkout(workout, sessionId) {
      watch.receiveWorkoutRequest(workout, sessionId);
      driver.waitUntilLive();
    },
    replayRecording(workout, rows) {
      watch.receiveWorkoutRequest(workout);
      watch.sendAction('skip');
      driver.waitUntilLive(NO_INPUT);
      let elapsedS = 0;
      for (const row of rows) {
        for (; elapsedS + 1 < row.elapsedS; elapsedS += 1) {
          watch.advanceClock(1);
          watch.feedSensors(NO_INPUT);
        }
        watch.advanceClock(row.elapsedS - elapsedS);
        elapsedS = row.elapsedS;
        watch.feedSensors(row);
        if (row.event) watch.sendAction(row.event);
      }
    },
    finishRun() {
      watch.sendAction('end');
      watch.sendAction('confirmEnd');
      watch.sendAction('save');
      const run = watch.listSentRuns().at(-1);
      if (!run) throw new Error('The watch sent no valid run after the save action');
      return run;
    },
  };
  return driver;
}
