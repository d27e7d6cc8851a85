import { getPaceRange } from '@/core/pace/paceZones';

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
