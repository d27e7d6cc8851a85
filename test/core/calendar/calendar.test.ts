import {
  addDays,
  countDaysBetween,
  getCalendarWeekStart,
  getWeekday,
} from '@/core/calendar/calendarDate';
import { createTimestamp, getLocalDate, getLocalTime } from '@/core/calendar/timestamp';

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

describe('timestamps', () => {
  const epochMs = Date.parse('2027-02-25T01:00:00Z');

  it('keeps 20:00 in New York on the local day', () => {
    expect(getLocalDate(createTimestamp(epochMs, -300))).toBe('2027-02-24');
  });

  it('reads the local time from the offset, not from the zone of the process', () => {
    expect(getLocalTime(createTimestamp(epochMs, 330))).toBe('06:30');
  });
});
