import { deviation, min, pairs, sum } from 'd3-array';
import { getDistanceM } from '@/core/tracking/geodesy';
import {
  createSimulatedRunner,
  type SimulatedRunnerOptions,
} from '@/dev/simulation/simulatedRunner';
import { repeatSpeed, simulateSamples, START_POSITION } from '@/test/support/locationSamples';

const ONE_HOUR_SPEEDS_MPS = repeatSpeed(3, 3600);

function simulateHour(options: SimulatedRunnerOptions) {
  const runner = createSimulatedRunner(options);
  return ONE_HOUR_SPEEDS_MPS.map((speedMps) => runner.advanceSecond(speedMps));
}

describe('the simulated route', () => {
  const simulateRoute = (seed) =>
    simulateSamples([0, ...ONE_HOUR_SPEEDS_MPS], {
      seed,
      noiseProfile: 'none',
      start: START_POSITION,
    });
  const route = simulateRoute(1);

  it('starts at the given position', () => {
    expect(route[0]).toMatchObject(START_POSITION);
  });

  it('is as long as the true distance', () => {
    expect(sum(pairs(route, getDistanceM)) / 10_800).toBeCloseTo(1, 2);
  });

  it('returns to its start', () => {
    expect(min(route.slice(100), (sample) => getDistanceM(START_POSITION, sample))).toBeLessThan(3);
  });

  it('varies with the seed', () => {
    expect(getDistanceM(route[400], simulateRoute(2)[400])).toBeGreaterThan(50);
  });
});

describe('the simulated sensors', () => {
  const seconds = simulateHour({ seed: 1 });

  it('repeat for the same seed', () => {
    expect(simulateHour({ seed: 1 })).toEqual(seconds);
  });

  it('report no speed without a speed channel', () => {
    expect(simulateSamples([3], { seed: 1, hasSpeedChannel: false })[0].speedMps).toBeNull();
  });

  it('report the speed with an error of about 0.11 m/s under an open sky', () => {
    expect(deviation(seconds, ({ location }) => location?.speedMps)).toBeCloseTo(0.11, 2);
  });

  it('lose the position at times in a city', () => {
    expect(
      simulateHour({ seed: 1, noiseProfile: 'city' }).map(({ location }) => location),
    ).toContain(null);
  });

  it('raise the heart rate gradually to a running level', () => {
    expect(seconds[4].heartRateBpm).toBeLessThan(100);
    expect(seconds[180].heartRateBpm).toBe(159);
  });

  it('accumulate a pedometer distance that is 2% short', () => {
    expect(seconds[999]).toMatchObject({ trueDistanceM: 3000, pedometerDistanceM: 2940 });
  });
});
