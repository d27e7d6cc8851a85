import {
  createStraightSamples,
  displaceSamples,
  listTrackerStates,
  repeatSpeed,
  simulateSamples,
  trackSamples,
} from '@/test/support/locationSamples';

describe('the trusted position', () => {
  const samples = createStraightSamples(repeatSpeed(3, 30));
  const outlierOffset = { eastM: 0, northM: 20 };

  it('is the newest sample while running', () => {
    const { elapsedS, lat, lon } = samples[30];
    expect(trackSamples(samples).position).toEqual({ elapsedS, lat, lon });
  });

  it('is null until the runner moves', () => {
    expect(trackSamples(createStraightSamples(repeatSpeed(0, 10))).position).toBeNull();
  });

  it('skips every sample of a 4 s outlier', () => {
    const states = listTrackerStates(displaceSamples(samples, outlierOffset, 20, 24));
    expect(states.slice(19, 27).map(({ position }) => position?.elapsedS)).toEqual([
      19, 19, 19, 19, 19, 19, 25, 26,
    ]);
  });

  it('follows a correction that persists', () => {
    expect(trackSamples(displaceSamples(samples, outlierOffset, 20)).position?.elapsedS).toBe(30);
  });

  it('does not follow the noise while standing', () => {
    const noisySamples = simulateSamples([...repeatSpeed(3, 30), ...repeatSpeed(0, 120)], {
      seed: 1,
    });
    expect(trackSamples(noisySamples).position?.elapsedS).toBe(30);
  });
});
