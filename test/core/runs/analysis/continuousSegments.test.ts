import { listContinuousSegments } from '@/core/runs/analysis/continuousSegments';
import { createRun } from '@/test/support/runs';

function listDistanceRanges(run) {
  return listContinuousSegments(run).map(({ samples }) => [
    Math.round(samples[0].distanceM),
    Math.round(samples[samples.length - 1].distanceM),
  ]);
}

describe('listContinuousSegments', () => {
  it('returns an uninterrupted run as one segment', () => {
    expect(listDistanceRanges(createRun())).toEqual([[0, 5000]]);
  });

  it('splits at a pause without losing distance', () => {
    const run = createRun({
      segments: [{ distanceM: 1000 }, { distanceM: 200, isPaused: true }, { distanceM: 1000 }],
    });

    expect(listDistanceRanges(run)).toEqual([
      [0, 1000],
      [1000, 2000],
    ]);
  });

  it('excludes the distance of a GPS gap', () => {
    const run = createRun({
      segments: [{ distanceM: 1000 }, { distanceM: 200, hasGps: false }, { distanceM: 1000 }],
    });

    expect(listDistanceRanges(run)).toEqual([
      [0, 1000],
      [1210, 2200],
    ]);
  });

  it('includes the seconds before the first route point and after the last', () => {
    const run = createRun();

    expect(listDistanceRanges({ ...run, route: run.route.slice(2, -2) })).toEqual([[0, 5000]]);
  });

  it('excludes a long wait for the first fix', () => {
    const run = createRun({ segments: [{ distanceM: 2000 }] });
    const route = run.route.filter((point) => point.t >= 300);

    expect(listDistanceRanges({ ...run, route })).toEqual([[1000, 2000]]);
  });

  it('adds no segment for a last pause without a resume', () => {
    const run = createRun({ segments: [{ distanceM: 1000 }, { distanceM: 50, isPaused: true }] });

    expect(listDistanceRanges(run)).toEqual([[0, 1000]]);
  });

  it('returns no segments for a run without a route', () => {
    expect(listContinuousSegments(createRun({ hasRoute: false }))).toEqual([]);
  });
});
