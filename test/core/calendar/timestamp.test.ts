import { createTimestamp, getLocalDate, getLocalTime } from '@/core/calendar/timestamp';

describe('timestamps', () => {
  const epochMs = Date.parse('2027-02-25T01:00:00Z');

  it('keeps 20:00 in New York on the local day', () => {
    expect(getLocalDate(createTimestamp(epochMs, -300))).toBe('2027-02-24');
  });

  it('reads the local time from the offset, not from the zone of the process', () => {
    expect(getLocalTime(createTimestamp(epochMs, 330))).toBe('06:30');
  });
});
