import {
  addDays,
  countDaysBetween,
  getCalendarWeekStart,
  getWeekday,
} from '@/core/calendar/calendarDate';

describe('calendar dates', () => {
  it('adds days across a leap day', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts whole days across the start of daylight saving time', () => {
    expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
  });

  it('numbers Sunday as weekday 0', () => {
    expect(getWeekday('2027-03-21')).toBe(0);
  });

  it('starts the calendar week of a Sunday on the preceding Monday', () => {
    expect(getCalendarWeekStart('2027-03-21')).toBe('2027-03-15');
  });
});
