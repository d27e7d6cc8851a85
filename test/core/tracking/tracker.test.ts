import { pairs } from 'd3-array';
import fc from 'fast-check';
import { updateTracker } from '@/core/tracking/tracker';
import { translatePosition } from '@/dev/simulation/offset';
import {
  createStraightSamples,
  listTrackerStates,
  repeatSpeed,
  simulateSamples,
  START_POSITION,
  trackSamples,
} from '@/test/support/locationSamples';

const MAX_STATE_LENGTH = 5000;

const coordinateArbitrary = fc.integer({ min: -8, max: 8 });

/** Samples with erratic positions and speeds, and with times that can repeat, reverse or skip. */
const erraticSamplesArbitrary = fc
  .array(
    fc.record({
      delayS: fc.constantFrom(0, 0, 0, 0, 0.3, -1, -5, 12),
      offset: fc.record({ eastM: coordinateArbitrary, northM: coordinateArbitrary }),
      horizontalAccuracyM: fc.option(fc.integer({ min: -1, max: 100 })),
      speedMps: fc.option(fc.integer({ min: -1, max: 12 }), { freq: 2 }),
    }),
    { minLength: 20, maxLength: 60 },
  )
  .map((readings) =>
    readings.map(({ delayS, offset, ...reading }, index) => ({
      elapsedS: index + delayS,
      ...translatePosition(START_POSITION, offset),
      ...reading,
    })),
  );

function listLeafValues(value): unknown[] {
  return typeof value === 'object' && value !== null
    ? Object.values(value).flatMap(listLeafValues)
    : [value];
}

describe('the tracker state', () => {
  const samples = createStraightSamples(repeatSpeed(3, 21));
  const state = trackSamples(samples.slice(0, 21));

  it('ignores a sample with a duplicate timestamp', () => {
    expect(updateTracker(state, { ...samples[21], elapsedS: 20 })).toBe(state);
  });

  it('ignores a sample that arrives out of order', () => {
    expect(updateTracker(state, samples[10])).toBe(state);
  });

  it('is not mutated by an update', () => {
    const json = JSON.stringify(state);
    updateTracker(state, samples[21]);
    expect(JSON.stringify(state)).toBe(json);
  });

  it('continues identically from a JSON checkpoint', () => {
    const noisySamples = simulateSamples(repeatSpeed(3, 100), { seed: 1, noiseProfile: 'city' });
    const checkpoint = JSON.parse(JSON.stringify(trackSamples(noisySamples.slice(0, 50))));
    expect(noisySamples.slice(50).reduce(updateTracker, checkpoint)).toEqual(
      trackSamples(noisySamples),
    );
  });

  it('has a bounded size over an hour', () => {
    const finalState = trackSamples(simulateSamples(repeatSpeed(3, 3600), { seed: 1 }));
    expect(JSON.stringify(finalState).length).toBeLessThan(MAX_STATE_LENGTH);
  });

  it('has a bounded size at 10 samples a second', () => {
    const frequentSamples = simulateSamples(repeatSpeed(0.3, 300), { seed: 1 }).map((sample) => ({
      ...sample,
      elapsedS: sample.elapsedS / 10,
    }));
    expect(JSON.stringify(trackSamples(frequentSamples)).length).toBeLessThan(MAX_STATE_LENGTH);
  });

  it('holds only finite numbers and nulls after erratic samples', () => {
    fc.assert(
      fc.property(erraticSamplesArbitrary, (erraticSamples) => {
        const values = listLeafValues(listTrackerStates(erraticSamples));
        expect(values.filter((value) => value !== null && !Number.isFinite(value))).toHaveLength(0);
      }),
    );
  });

  it('never loses distance after erratic samples', () => {
    fc.assert(
      fc.property(erraticSamplesArbitrary, (erraticSamples) => {
        for (const [previous, next] of pairs(listTrackerStates(erraticSamples))) {
          expect(next.distanceM).toBeGreaterThanOrEqual(previous.distanceM);
        }
      }),
    );
  });
});
