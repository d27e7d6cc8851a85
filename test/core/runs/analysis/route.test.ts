import fc from 'fast-check';
import times from 'lodash/times';
import { getScaleBar, listSplitMarkers } from '@/core/runs/analysis/routeAnnotations';
import { projectRoute } from '@/core/runs/analysis/routeGeometry';
import { listRouteEdges, listRouteLines } from '@/core/runs/analysis/routeLines';
import { createSeries } from '@/core/runs/analysis/series';
import { getDistanceAtTimeM } from '@/core/runs/analysis/timeline';
import { translatePosition } from '@/dev/simulation/offset';
import { createRun } from '@/test/support/runs';

const MAP_SIZE = { width: 300, height: 200 };

function projectRun(run) {
  return projectRoute(run.route, MAP_SIZE).points;
}

function listLines(run) {
  return listRouteLines(run, projectRun(run));
}

function createEastwardRun(segments) {
  const run = createRun({ segments });
  const route = run.route.map(({ t }) => ({
    ...translatePosition(run.route[0], { eastM: getDistanceAtTimeM(run.samples, t), northM: 0 }),
    t,
  }));
  return { ...run, route };
}

describe('projectRoute', () => {
  it('gives a loop the same scale, within 1%, anywhere on Earth', () => {
    const expectedScale = projectRoute(createRun().route, MAP_SIZE).unitsPerM;
    const origins = fc.record({
      lat: fc.integer({ min: -85, max: 85 }),
      lon: fc.oneof(fc.constant(180), fc.integer({ min: -180, max: 180 })),
    });

    fc.assert(
      fc.property(origins, (origin) => {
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

describe('listRouteLines', () => {
  it('draws two route segments around a pause', () => {
    const run = createRun({
      segments: [{ distanceM: 1000 }, { distanceM: 200, isPaused: true }, { distanceM: 1000 }],
    });

    expect(listLines(run).map((line) => [line[0].elapsedS, line.at(-1)?.elapsedS])).toEqual([
      [0, 300],
      [303, 600],
    ]);
  });

  it.each([
    ['a six-hour run', [{ distanceM: 60_000, durationS: 6 * 3600 }]],
    ['300 pauses', times(300, () => [{ distanceM: 50 }, { distanceM: 9, isPaused: true }]).flat()],
  ])('draws at most 400 points for %s', (_, segments) => {
    expect(listLines(createRun({ segments })).flat().length).toBeLessThanOrEqual(400);
  });
});

describe('listRouteEdges', () => {
  function listRelativeSpeeds(segments) {
    const run = createEastwardRun(segments);
    return listRouteEdges(listLines(run), createSeries(run)).map((edge) => edge.relativeSpeed);
  }

  it('shows a change of pace along a straight road', () => {
    const speeds = listRelativeSpeeds([
      { distanceM: 2000, paceSecondsPerKm: 400 },
      { distanceM: 2000, paceSecondsPerKm: 300 },
    ]);

    expect([speeds.at(0), speeds.at(-1)]).toEqual([expect.closeTo(0), expect.closeTo(1)]);
  });

  it('keeps a steady run close to one color', () => {
    const speeds = listRelativeSpeeds([
      { distanceM: 2000, paceSecondsPerKm: 303 },
      { distanceM: 2000, paceSecondsPerKm: 300 },
    ]);

    expect(Math.max(...speeds) - Math.min(...speeds)).toBeLessThan(0.1);
  });
});

describe('listSplitMarkers', () => {
  function listMarkers(segments, units: 'km' | 'mi' = 'km') {
    const run = createEastwardRun(segments);
    return listSplitMarkers(run.samples, projectRun(run), units);
  }

  function listMarkerNumbers(segments) {
    return listMarkers(segments).map((marker) => marker.splitNumber);
  }

  it.each([
    ['km', [120, 240]],
    ['mi', [193]],
  ] as const)('marks where each %s ended', (units, expectedXs) => {
    const markers = listMarkers([{ distanceM: 2500 }], units);

    expect(markers.map(({ x }) => Math.round(x))).toEqual(expectedXs);
  });

  it('marks every fifth kilometer of a long run', () => {
    expect(listMarkerNumbers([{ distanceM: 28_000 }])).toEqual([5, 10, 15, 20, 25]);
  });

  it('omits a marker that would cover the finish', () => {
    expect(listMarkerNumbers([{ distanceM: 3020 }])).toEqual([1, 2]);
  });

  it('omits a marker inside a GPS gap', () => {
    const segments = [{ distanceM: 800 }, { distanceM: 400, hasGps: false }, { distanceM: 1300 }];

    expect(listMarkerNumbers(segments)).toEqual([2]);
  });
});

describe('getScaleBar', () => {
  it.each([
    [0.1, 'km', '500 m', 50],
    [0.01, 'km', '5 km', 50],
    [1, 'mi', '200 ft', 60.96],
    [0.1, 'mi', '0.5 mi', 80.47],
  ] as const)('at %d pt/m in %s is %s', (unitsPerM, units, label, width) => {
    expect(getScaleBar(unitsPerM, units)).toEqual({ label, width: expect.closeTo(width) });
  });
});
