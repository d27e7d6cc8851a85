import { formatDateRange, formatRelativeDate, formatTimeOfDay } from '@/core/format/date';
import { formatDistance, formatMeasuredDistance } from '@/core/format/distance';
import {
  formatDuration,
  formatEstimatedDuration,
  getDurationQuantity,
} from '@/core/format/duration';
import { formatPace } from '@/core/format/pace';

describe('formatPace', () => {
  it('converts 5:30 /km to 8:51 /mi', () => {
    expect(formatPace(330, 'mi')).toBe('8:51 /mi');
  });

  it('rounds 359.5 s/km to 6:00', () => {
    expect(formatPace(359.5, 'km')).toBe('6:00 /km');
  });
});

describe('distances', () => {
  it('omits a zero decimal from a planned distance', () => {
    expect(formatDistance(5000, 'km')).toBe('5 km');
  });

  it('truncates a measured distance', () => {
    expect(formatMeasuredDistance(4996, 'km')).toBe('4.99 km');
  });

  it('shows an exact number of miles without floating-point loss', () => {
    expect(formatMeasuredDistance(3 * 1609.344, 'mi')).toBe('3.00 mi');
  });
});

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

describe('dates', () => {
  it.each([
    ['2027-02-08', '2027-02-14', 'Feb 8–14'],
    ['2027-02-23', '2027-03-01', 'Feb 23–Mar 1'],
  ])('formats %s to %s as %s', (startDate, endDate, expected) => {
    expect(formatDateRange(startDate, endDate)).toBe(expected);
  });

  it.each([
    ['2027-02-11', 'Tomorrow'],
    ['2027-02-14', 'Sun, Feb 14'],
  ])('formats %s relative to February 10 as %s', (date, expected) => {
    expect(formatRelativeDate(date, '2027-02-10')).toBe(expected);
  });

  it('formats a time of day on the 12-hour clock', () => {
    expect(formatTimeOfDay('18:05')).toBe('6:05 PM');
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
