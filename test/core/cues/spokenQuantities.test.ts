import {
  formatSpokenDistance,
  formatSpokenDuration,
  formatSpokenMeasuredDistance,
  formatSpokenPace,
} from '@/core/cues/spokenQuantities';

describe('spoken quantities', () => {
  it.each([
    [0, '0 seconds'],
    [61, '1 minute 1 second'],
    [300, '5 minutes'],
    [359.5, '6 minutes'],
    [4200, '1 hour 10 minutes'],
  ])('formats %d s as "%s"', (durationS, expected) => {
    expect(formatSpokenDuration(durationS)).toBe(expected);
  });

  it.each([
    [800, 'km', '800 meters'],
    [800, 'mi', '800 meters'],
    [1000, 'km', '1 kilometer'],
    [1609, 'mi', '1 mile'],
    [6500, 'km', '6.5 kilometers'],
    [5000, 'mi', '3.1 miles'],
  ] as const)('formats %d m in %s as "%s"', (distanceM, units, expected) => {
    expect(formatSpokenDistance(distanceM, units)).toBe(expected);
  });

  it('formats a measured distance under a kilometer in meters', () => {
    expect(formatSpokenMeasuredDistance(800.4, 'km')).toBe('800 meters');
  });

  it('converts 5:30 /km to 8:51 /mi', () => {
    expect(formatSpokenPace(330, 'mi')).toBe('8 minutes 51 seconds per mile');
  });
});
