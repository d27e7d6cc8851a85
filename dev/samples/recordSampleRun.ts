import { randomInt, randomLcg, randomUniform } from 'd3-random';
import sumBy from 'lodash/sumBy';
import { v4 as createUuid } from 'uuid';
import { type Session } from '@/core/plan/schema';
import { type RunRecord } from '@/core/runs/schema';
import { type TrainingData } from '@/core/sync/trainingData';
import { estimateWorkout } from '@/core/workout/estimates';
import { createSimulatedRunner } from '@/dev/simulation/simulatedRunner';
import { createHeadlessWatch } from '@/dev/watch/host/createHeadlessWatch';
import { createWatchDriver } from '@/dev/watch/host/createWatchDriver';
import { readTargetPace } from '@/dev/watch/simulator/inspectRun';
import { createLocalTimestamp } from './createLocalTimestamp';

/** A linear congruential generator gives similar first outputs for consecutive seeds. */
const SEED_MULTIPLIER = 104_729;
const START_MINUTE_RANGE = [6 * 60, 8 * 60] as const;
const DAILY_PACE_FACTOR_RANGE = [0.975, 1.025] as const;
const HEART_RATE_OFFSET_RANGE_BPM = [-9, 2] as const;
const HEART_RATE_DRIFT_BPM_PER_S = 8 / 3600;
/** The watch stores a sample this often, so more readings would only take longer. */
const READING_INTERVAL_S = 3;

/** Slow changes of pace, as on rolling terrain. */
const PACE_WAVES = [
  { periodS: 1130, amplitude: 0.018 },
  { periodS: 410, amplitude: 0.014 },
  { periodS: 170, amplitude: 0.01 },
];

/** Returns a function that gives the ratio of the runner's pace to the target pace. */
function createPaceVariation(random: () => number): (elapsedS: number) => number {
  const dailyFactor = randomUniform.source(random)(...DAILY_PACE_FACTOR_RANGE)();
  const waves = PACE_WAVES.map((wave) => ({ ...wave, phase: random() }));
  return (elapsedS) =>
    dailyFactor +
    sumBy(
      waves,
      (wave) => wave.amplitude * Math.sin(2 * Math.PI * (elapsedS / wave.periodS + wave.phase)),
    );
}

/** Runs `session` on the real watch engine, so the run has real step results and cues. */
export function recordSampleRun(session: Session, training: TrainingData, seed: number): RunRecord {
  const random = randomLcg(seed * SEED_MULTIPLIER);
  const getPaceFactor = createPaceVariation(random);
  const heartRateOffsetBpm = randomInt.source(random)(...HEART_RATE_OFFSET_RANGE_BPM)();
  const startMinute = randomInt.source(random)(...START_MINUTE_RANGE)();
  const now = createLocalTimestamp(session.date, startMinute);
  const watch = createHeadlessWatch({ now, createId: createUuid });
  const loopLengthM = estimateWorkout(
    session,
    training.paceProfile?.fiveKSeconds ?? null,
  ).distanceM;
  const runner = createSimulatedRunner({ seed, loopLengthM });
  const driver = createWatchDriver(watch, runner);

  watch.receiveTrainingData({ ...training, program: null });
  driver.startWorkout(session, session.id);
  let targetPace = readTargetPace(watch.files);
  for (let elapsedS = 1; targetPace !== null; elapsedS += 1) {
    const second = runner.advanceSecond(1000 / (targetPace * getPaceFactor(elapsedS)));
    watch.advanceClock(1);
    if (elapsedS % READING_INTERVAL_S !== 0) continue;
    const heartRateBpm =
      second.heartRateBpm + heartRateOffsetBpm + elapsedS * HEART_RATE_DRIFT_BPM_PER_S;
    watch.feedSensors({ location: second.location, heartRateBpm });
    targetPace = readTargetPace(watch.files);
  }
  return driver.finishRun();
}
