import { parseFiveKTime } from '@/core/pace/parseFiveKTime';

describe('parseFiveKTime', () => {
  it.each([
    '25:00',
    '25.00',
    '25,00',
    '25 00',
    '2500',
    '25',
    '0:25:00',
    '00:25:00',
    ' 25 : 00 ',
    '２５：００',
  ])('reads "%s" as 25 minutes', (text) => {
    expect(parseFiveKTime(text)).toEqual({ success: true, fiveKSeconds: 1500 });
  });

  it.each(['15:00', '60:00', '1:00:00'])('accepts the limit "%s"', (text) => {
    expect(parseFiveKTime(text).success).toBe(true);
  });

  it.each(['14:59', '60:01', '1:05:00', '5'])('reports "%s" as out of range', (text) => {
    expect(parseFiveKTime(text)).toEqual({ success: false, error: 'range' });
  });

  it.each(['', 'fast', '25:60', '25.5', '-25:00'])('reports "%s" as malformed', (text) => {
    expect(parseFiveKTime(text)).toEqual({ success: false, error: 'format' });
  });
});
