import { formatDateRange, formatRelativeDate, formatTimeOfDay } from '@/core/format/date';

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
