import { getRacePaceRange, predictRaceDurationS } from '@/core/pace/racePace';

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
