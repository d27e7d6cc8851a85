import times from 'lodash/times';
import { listRouteEdges, listRouteLines } from '@/core/runs/analysis/routeLines';
import { createSeries } from '@/core/runs/analysis/series';
import { createRun } from '@/test/support/runs';
import { createEastwardRun, projectRun } from './routes';

function listLines(run) {
  return listRouteLines(run, projectRun(run));
}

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
  ])('draws at most 400 points for %s', (_name, segments) => {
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
