import {
  formatDuration,
  formatEstimatedDuration,
  getDurationQuantity,
} from '@/core/format/duration';

describe('durations', () => {
  it('carries a rounded second into the hour', () => {
    expect(formatDuration(3599.6)).toBe('1:00:00');
  });

  it.each([
    [2520, '42 min'],
    [3600, '1 h'],
    [3790, '1 h 3 min'],
  ])('formats an estimate of %d s as %s', (durationS, expected) => {
    expect(formatEstimatedDuration(durationS)).toBe(expected);
  });
});

describe('getDurationQuantity', () => {
  it.each([
    [99, { value: '99', unit: 'min' }],
    [247, { value: '4:07', unit: 'h' }],
  ])('gives %d minutes as %j', (minuteCount, expected) => {
    expect(getDurationQuantity(minuteCount * 60)).toEqual(expected);
  });
});
