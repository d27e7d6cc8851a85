import fc from 'fast-check';
import { projectRoute } from '@/core/runs/analysis/routeGeometry';
import { createRun } from '@/test/support/runs';
import { MAP_SIZE, projectRun } from './routes';

describe('projectRoute', () => {
  it('gives a loop the same scale, within 1%, anywhere on Earth', () => {
    const expectedScale = projectRoute(createRun().route, MAP_SIZE).unitsPerM;
    const originArbitrary = fc.record({
      lat: fc.integer({ min: -85, max: 85 }),
      lon: fc.oneof(fc.constant(180), fc.integer({ min: -180, max: 180 })),
    });

    fc.assert(
      fc.property(originArbitrary, (origin) => {
        const { unitsPerM } = projectRoute(createRun({ origin }).route, MAP_SIZE);
        expect(Math.abs(unitsPerM / expectedScale - 1)).toBeLessThan(0.01);
      }),
      { numRuns: 25 },
    );
  });

  it('centers a route that never moves', () => {
    const run = createRun({ segments: [{ distanceM: 0, durationS: 20 }] });

    expect(projectRun(run).at(-1)).toMatchObject({ x: 150, y: 100 });
  });
});
