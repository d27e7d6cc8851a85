import { createRouteThumbnail } from '@/core/runs/analysis/routeThumbnail';
import { translatePosition } from '@/dev/simulation/offset';
import { createRun } from '@/test/support/runs';

describe('createRouteThumbnail', () => {
  it.each([
    ['at the equator', { lat: 0, lon: 0 }],
    ['at latitude 70', { lat: 70, lon: 19 }],
    ['across longitude 180', { lat: -16.8, lon: 179.995 }],
  ])('draws 1,000 m east and 500 m north in true proportions %s', (_name, origin) => {
    const route = [
      { eastM: 0, northM: 0 },
      { eastM: 1000, northM: 0 },
      { eastM: 1000, northM: 500 },
    ].map((offset, t) => ({ ...translatePosition(origin, offset), t }));

    expect(createRouteThumbnail({ route })).toEqual([
      [0, 0.75],
      [1, 0.75],
      [1, 0.25],
    ]);
  });

  it('keeps at most 64 points of a marathon', () => {
    const thumbnail = createRouteThumbnail(createRun({ segments: [{ distanceM: 42_195 }] }));

    expect(thumbnail?.length).toBeLessThanOrEqual(64);
  });

  it('returns null for a run without a route', () => {
    expect(createRouteThumbnail(createRun({ hasRoute: false }))).toBeNull();
  });
});
