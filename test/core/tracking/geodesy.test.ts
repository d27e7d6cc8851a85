import { getDistanceM, getOffset } from '@/core/tracking/geodesy';

describe('getDistanceM', () => {
  it.each([
    ['latitude at the equator', { lat: 0, lon: 0 }, { lat: 0.01, lon: 0 }, 1105.74],
    ['longitude at the equator', { lat: 0, lon: 0 }, { lat: 0, lon: 0.01 }, 1113.19],
    ['longitude at latitude 60', { lat: 60, lon: 0 }, { lat: 60, lon: 0.01 }, 558.0],
  ])('matches the WGS 84 length of 0.01 degrees of %s', (_name, from, to, expectedM) => {
    expect(getDistanceM(from, to)).toBeCloseTo(expectedM, 1);
  });

  it('wraps around at longitude 180', () => {
    expect(getDistanceM({ lat: 0, lon: 179.995 }, { lat: 0, lon: -179.995 })).toBeCloseTo(
      1113.19,
      1,
    );
  });
});

describe('getOffset', () => {
  it('is negative to the west and to the south', () => {
    expect(getOffset({ lat: 0, lon: 0 }, { lat: -0.01, lon: -0.01 })).toEqual({
      eastM: expect.closeTo(-1113.19, 1),
      northM: expect.closeTo(-1105.74, 1),
    });
  });
});
