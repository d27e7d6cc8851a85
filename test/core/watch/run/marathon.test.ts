import { max, pairs, sum } from 'd3-array';
import { formatSpokenDuration } from '@/core/cues/spokenQuantities';
import { METERS_PER_UNIT } from '@/core/format/units';
import { listContinuousSegments } from '@/core/runs/analysis/continuousSegments';
import { computeSplits } from '@/core/runs/computeSplits';
import { launchWorkout } from '@/test/support/launchWatch';
import { createStep } from '@/test/support/workouts';

const PACE_SECONDS_PER_KM = 180;
const GPS_ONLY = { heartRateBpm: null, pedometerDistanceM: null };
const NO_SENSORS = { ...GPS_ONLY, location: null };

/** After the second hour come short dropouts at varying offsets, a pause and a GPS gap. */
function runMarathon() {
  const watch = launchWorkout(
    { kind: 'race', steps: [createStep('distance', 42_195)] },
    { training: { settings: { units: 'mi' } } },
  );
  watch.runFor(7200, PACE_SECONDS_PER_KM, GPS_ONLY);
  for (const durationS of [20, 21, 22, 23, 24, 25]) {
    watch.runFor(9, PACE_SECONDS_PER_KM, NO_SENSORS);
    watch.runFor(durationS, PACE_SECONDS_PER_KM, GPS_ONLY);
  }
  watch.pressButton('Pause');
  watch.standFor(30);
  watch.pressButton('Resume');
  watch.runFor(60, PACE_SECONDS_PER_KM, GPS_ONLY);
  watch.runFor(30, PACE_SECONDS_PER_KM, NO_SENSORS);
  watch.runFor(150, PACE_SECONDS_PER_KM, GPS_ONLY);
  const run = watch.finishRun();
  return { run, workout: watch.listEffects('saveHealthWorkout')[0].workout };
}

describe('a marathon in miles', () => {
  const { run, workout } = runMarathon();

  it('speaks the 26 splits that it stores', () => {
    const spokenPaces = run.cues.flatMap(
      ({ text }) => text.match(/Split pace (.+?) per mile/)?.[1] ?? [],
    );
    const storedSplits = computeSplits(run.samples, METERS_PER_UNIT.mi).slice(0, 26);
    expect(spokenPaces).toHaveLength(26);
    expect(spokenPaces).toEqual(
      storedSplits.map(({ durationS }) => formatSpokenDuration(durationS)),
    );
  });

  it('stores its 42 kilometer splits too', () => {
    expect(run.splits.map(({ seconds }) => seconds)).toEqual(Array(42).fill(PACE_SECONDS_PER_KM));
  });

  it('stores a position every 3 s in the first two hours', () => {
    const route = run.route.filter(({ t }) => t < 7200);
    expect(max(pairs(route, (before, after) => after.t - before.t))).toBe(3);
  });

  it('stores a position every 6 s after that', () => {
    const lastMinute = run.route.filter(({ t }) => t >= run.durationS - 60 && t < run.durationS);
    expect(lastMinute).toHaveLength(10);
  });

  it('has a route that breaks only at the pause and the GPS gap', () => {
    expect(listContinuousSegments(run)).toHaveLength(3);
  });

  it('gives Health its whole distance in fewer samples', () => {
    const { distanceSamples } = workout;
    expect(distanceSamples.length).toBeLessThan(0.6 * run.samples.length);
    expect(sum(distanceSamples, ({ distanceM }) => distanceM)).toBeCloseTo(run.distanceM);
  });

  it('gives Health no distance during the pause', () => {
    const [pause] = workout.pauses;
    const overlappingSamples = workout.distanceSamples.filter(
      (sample) => sample.endEpochMs > pause.startEpochMs && sample.startEpochMs < pause.endEpochMs,
    );
    expect(overlappingSamples).toEqual([]);
  });
});
