import { getPaceRange } from '@/core/pace/paceZones';
import { getRacePaceRange, predictRaceDurationS } from '@/core/pace/racePace';

describe('getPaceRange', () => {
  it.each([
    ['easy', 375, 405],
    ['long', 360, 390],
    ['tempo', 318, 330],
    ['intervals', 291, 306],
  ] as const)('derives a %s range of %d-%d s/km from a 25:00 5K', (zone, paceMin, paceMax) => {
    expect(getPaceRange(zone, 1500)).toEqual({ paceMin, paceMax });
  });

  it('uses 35:00 when the 5K time is unknown', () => {
    expect(getPaceRange('easy', null)).toEqual({ paceMin: 525, paceMax: 567 });
  });
});

describe('race pace', () => {
  it('predicts a 52:07 10K from a 25:00 5K', () => {
    expect(Math.round(predictRaceDurationS(10_000, 1500))).toBe(3127);
  });

  it('spans 3% for a 10K', () => {
    expect(getRacePaceRange(10_000, 1500)).toEqual({ paceMin: 313, paceMax: 322 });
  });

  it('spans 6% for a marathon', () => {
    expect(getRacePaceRange(42_195, 1500)).toEqual({ paceMin: 341, paceMax: 361 });
  });
});
