import { formatDistance, formatMeasuredDistance } from '@/core/format/distance';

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
