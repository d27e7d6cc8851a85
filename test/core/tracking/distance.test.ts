import { pairs, sum } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { getDistanceM } from '@/core/tracking/geodesy';
import { translatePosition } from '@/dev/simulation/offset';
import {
  createStraightSamples,
  displaceSamples,
  listTrackerStates,
  repeatSpeed,
  simulateSamples,
  trackSamples,
} from '@/test/support/locationSamples';

describe.each([
  { source: 'with', hasSpeedChannel: true },
  { source: 'without', hasSpeedChannel: false },
])('distance $source a speed channel', ({ hasSpeedChannel }) => {
  const createSamples = (...speedsMps: number[][]) =>
    createStraightSamples(speedsMps.flat(), { hasSpeedChannel });

  it('includes the first and the last meters', () => {
    expect(trackSamples(createSamples(repeatSpeed(3, 101))).distanceM).toBeCloseTo(303);
  });

  it('advances every second', () => {
    const states = listTrackerStates(createSamples(repeatSpeed(3, 30))).slice(3);
    for (const [previous, next] of pairs(states)) {
      expect(next.distanceM - previous.distanceM).toBeCloseTo(3);
    }
  });

  it('does not grow while the position drifts at 0.15 m/s', () => {
    expect(trackSamples(createSamples(repeatSpeed(0.15, 120))).distanceM).toBe(0);
  });

  it('loses nothing around a stop', () => {
    const samples = createSamples(repeatSpeed(3, 20), repeatSpeed(0, 30), repeatSpeed(3, 20));
    expect(trackSamples(samples).distanceM).toBeCloseTo(120);
  });

  it.each([40, 41, 42, 43])('loses at most 5 m at a turnaround after %d s', (durationS) => {
    const samples = createSamples(repeatSpeed(2.4, durationS), repeatSpeed(-2.4, durationS));
    expect(trackSamples(samples).distanceM).toBeGreaterThan(2 * 2.4 * durationS - 5);
  });

  it.each([
    { eastM: 0, northM: 30 },
    { eastM: 9, northM: 0 },
    { eastM: -9, northM: 0 },
  ])('ignores positions that are off by %j for 4 s', (offset) => {
    const samples = displaceSamples(createSamples(repeatSpeed(3, 40)), offset, 20, 24);
    expect(trackSamples(samples).distanceM).toBeCloseTo(120, 1);
  });

  it('ignores a permanent correction of the position', () => {
    const samples = displaceSamples(
      createSamples(repeatSpeed(3, 40)),
      { eastM: 60, northM: 0 },
      20,
    );
    expect(trackSamples(samples).distanceM).toBeCloseTo(120);
  });

  it('is exact when every fourth position repeats the previous one, 282 times', () => {
    const samples = createSamples(repeatSpeed(5.5, 1128)).map((sample, index, allSamples) =>
      index % 4 === 1 ? { ...sample, lon: allSamples[index - 1].lon } : sample,
    );
    expect(trackSamples(samples).distanceM).toBeCloseTo(6204);
  });

  it('is exact with one sample every 6 s', () => {
    const samples = createSamples(repeatSpeed(3, 120)).filter(({ elapsedS }) => elapsedS % 6 === 0);
    expect(trackSamples(samples).distanceM).toBeCloseTo(360);
  });

  it('is exact across longitude 180', () => {
    const start = { lat: -16.8, lon: 179.999 };
    const samples = createStraightSamples(repeatSpeed(3, 100), { hasSpeedChannel, start });
    expect(samples[100].lon).toBeLessThan(0);
    expect(trackSamples(samples).distanceM).toBeCloseTo(300);
  });

  it.each(['openSky', 'city'] as const)('is within 1.5%% of 3 km in %s noise', (noiseProfile) => {
    const samples = simulateSamples(repeatSpeed(3, 1000), {
      seed: 1,
      noiseProfile,
      hasSpeedChannel,
    });
    expect(Math.abs(trackSamples(samples).distanceM - 3000)).toBeLessThan(45);
  });
});

describe('distance with a faulty receiver', () => {
  it.each([
    { fault: '5% too low', speedMps: 2.85 },
    { fault: 'zero', speedMps: 0 },
  ])('is exact when the reported speed is $fault', ({ speedMps }) => {
    const samples = createStraightSamples(repeatSpeed(3, 100)).map((sample) => ({
      ...sample,
      speedMps,
    }));
    expect(trackSamples(samples).distanceM).toBeCloseTo(300);
  });

  it('counts under 50 m of a cold start that wanders over 950 m in 90 s', () => {
    const getErrorM = randomNormal.source(randomLcg(1))(0, 7);
    const samples = createStraightSamples(repeatSpeed(0, 90), { hasSpeedChannel: false }).map(
      (sample) => ({
        ...sample,
        ...translatePosition(sample, { eastM: getErrorM(), northM: getErrorM() }),
      }),
    );
    expect(sum(pairs(samples, getDistanceM))).toBeGreaterThan(950);
    expect(trackSamples(samples).distanceM).toBeLessThan(50);
  });
});
