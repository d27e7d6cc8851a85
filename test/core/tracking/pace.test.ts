import fc from 'fast-check';
import {
  createStraightSamples,
  displaceSamples,
  listTrackerStates,
  repeatSpeed,
  simulateSamples,
  trackSamples,
} from '@/test/support/locationSamples';

describe.each([
  { source: 'the speed channel', hasSpeedChannel: true, reactionS: 1 },
  { source: 'positions', hasSpeedChannel: false, reactionS: 5 },
])('pace from $source', ({ hasSpeedChannel, reactionS }) => {
  const createSamples = (...speedsMps: number[][]) =>
    createStraightSamples(speedsMps.flat(), { hasSpeedChannel });

  it('is unknown after one sample', () => {
    expect(trackSamples(createSamples([])).paceSecondsPerKm).toBeNull();
  });

  it('is 4:10 /km after 3 s at 4 m/s', () => {
    expect(trackSamples(createSamples(repeatSpeed(4, 3))).paceSecondsPerKm).toBeCloseTo(250);
  });

  it(`follows an acceleration within ${reactionS} s`, () => {
    const samples = createSamples(repeatSpeed(2.5, 30), repeatSpeed(4, reactionS));
    expect(trackSamples(samples).paceSecondsPerKm).toBeCloseTo(250);
  });

  it(`follows a deceleration within ${reactionS} s`, () => {
    const samples = createSamples(repeatSpeed(4, 30), repeatSpeed(2.5, reactionS));
    expect(trackSamples(samples).paceSecondsPerKm).toBeCloseTo(400);
  });

  it(`is null within ${reactionS} s of a stop`, () => {
    const samples = createSamples(repeatSpeed(4, 30), repeatSpeed(0, reactionS));
    expect(trackSamples(samples).paceSecondsPerKm).toBeNull();
  });

  it('is known during a slow walk', () => {
    expect(trackSamples(createSamples(repeatSpeed(1, 30))).paceSecondsPerKm).toBeCloseTo(1000);
  });

  it('is unchanged by positions that are 30 m off for 3 s', () => {
    const samples = displaceSamples(
      createSamples(repeatSpeed(4, 45)),
      { eastM: 0, northM: 30 },
      20,
      23,
    );
    for (const state of listTrackerStates(samples).slice(20)) {
      expect(state.paceSecondsPerKm).toBeCloseTo(250, 1);
    }
  });

  it('depends on the last 15 s only', () => {
    const speedsArbitrary = fc.array(fc.integer({ min: 1, max: 6 }), {
      minLength: 40,
      maxLength: 80,
    });
    fc.assert(
      fc.property(fc.nat(), speedsArbitrary, (seed, speedsMps) => {
        const samples = simulateSamples(speedsMps, { seed, noiseProfile: 'city', hasSpeedChannel });
        const endS = samples[samples.length - 1].elapsedS;
        const recentSamples = samples.filter(({ elapsedS }) => elapsedS >= endS - 15);
        expect(trackSamples(recentSamples).paceSecondsPerKm).toBe(
          trackSamples(samples).paceSecondsPerKm,
        );
      }),
    );
  });
});

describe('pace with a faulty speed channel', () => {
  const samples = createStraightSamples(repeatSpeed(4, 30));

  it('averages a speed that alternates by 0.3 m/s', () => {
    const noisySamples = samples.map((sample, index) => ({
      ...sample,
      speedMps: index % 2 === 0 ? 4.3 : 3.7,
    }));
    expect(trackSamples(noisySamples).paceSecondsPerKm).toBeCloseTo(249, 0);
  });

  it.each([0, -1, 40])('comes from positions when the reported speed is %d m/s', (speedMps) => {
    const faultySamples = samples.map((sample) => ({ ...sample, speedMps }));
    expect(trackSamples(faultySamples).paceSecondsPerKm).toBeCloseTo(250);
  });

  it('ignores a single zero speed while moving', () => {
    expect(
      trackSamples(samples.with(30, { ...samples[30], speedMps: 0 })).paceSecondsPerKm,
    ).toBeCloseTo(250);
  });

  it('is null when the receiver reports 0.15 m/s while standing', () => {
    expect(trackSamples(createStraightSamples(repeatSpeed(0.15, 30))).paceSecondsPerKm).toBeNull();
  });
});
