import { formatPace } from '@/core/format/pace';

describe('formatPace', () => {
  it('converts 5:30 /km to 8:51 /mi', () => {
    expect(formatPace(330, 'mi')).toBe('8:51 /mi');
  });

  it('rounds 359.5 s/km to 6:00', () => {
    expect(formatPace(359.5, 'km')).toBe('6:00 /km');
  });
});
