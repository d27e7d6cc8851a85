import { GPS_GAP_S, type LocationSample } from '@/core/tracking/tracker';
import {
  createStraightSamples,
  displaceSamples,
  repeatSpeed,
  trackSamples,
} from '@/test/support/locationSamples';

/** Removes the samples between 20 s and 250 s. */
function insertGap(samples: LocationSample[]) {
  return samples.filter(({ elapsedS }) => elapsedS <= 20 || elapsedS >= 250);
}

describe('a gap of 230 s', () => {
  it('counts as a straight line', () => {
    const samples = insertGap(createStraightSamples(repeatSpeed(3, 270)));
    expect(trackSamples(samples).distanceM).toBeCloseTo(810);
  });

  it('adds no distance when the position only drifted', () => {
    const samples = insertGap(
      createStraightSamples([
        ...repeatSpeed(3, 20),
        ...repeatSpeed(0.05, 230),
        ...repeatSpeed(3, 20),
      ]),
    );
    expect(trackSamples(samples).distanceM).toBeCloseTo(120);
  });

  it('adds no distance when it is too far to run', () => {
    const samples = insertGap(createStraightSamples(repeatSpeed(3, 270)));
    expect(
      trackSamples(displaceSamples(samples, { eastM: 5000, northM: 0 }, 250)).distanceM,
    ).toBeCloseTo(120);
  });

  it('leaves the pace unknown at its end', () => {
    const samples = insertGap(createStraightSamples(repeatSpeed(3, 250)));
    expect(trackSamples(samples).paceSecondsPerKm).toBeNull();
  });

  it('has no effect on the pace one second later', () => {
    const samples = insertGap(createStraightSamples([...repeatSpeed(3, 250), 4]));
    expect(trackSamples(samples).paceSecondsPerKm).toBeCloseTo(250);
  });
});

it('starts from 0 m when the first position arrives after 1,552 s', () => {
  const samples = createStraightSamples(repeatSpeed(3, 1562)).slice(1552);
  expect(trackSamples(samples).distanceM).toBeCloseTo(30);
});

it('treats a position that freezes while running as a gap', () => {
  const samples = createStraightSamples(repeatSpeed(3, 21 + GPS_GAP_S));
  const frozenSamples = samples.map((sample) =>
    sample.elapsedS > 20 ? { ...sample, lon: samples[20].lon } : sample,
  );
  expect(trackSamples(frozenSamples).paceSecondsPerKm).toBeNull();
});
