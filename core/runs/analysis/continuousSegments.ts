import { groups, pairs, range, sum } from 'd3-array';
import {
  type DistanceSample,
  type RoutePoint,
  RUN_START,
  type RunDetails,
  type RunRecord,
} from '@/core/runs/schema';
import { MAX_SAMPLE_INTERVAL_S, sliceByTime, timeBisector, type TimeRange } from './timeline';

/** A part of a run with no pause and no GPS gap in it. */
interface ContinuousSegment extends TimeRange {
  route: RoutePoint[];
  /** Cumulative from the start of the run. */
  samples: DistanceSample[];
}

/** A point at the instant of a pause belongs to the part before that pause. */
export function splitRouteAtPauses({ route, pauses }: RunDetails): RoutePoint[][] {
  return groups(route, (point) => timeBisector.left(pauses, point.t)).map(([, points]) => points);
}

function splitRouteAtGaps(route: RoutePoint[]): RoutePoint[][] {
  const gapIndexes = range(1, route.length).filter(
    (index) => route[index].t - route[index - 1].t > MAX_SAMPLE_INTERVAL_S,
  );
  return pairs([0, ...gapIndexes, route.length], (start, end) => route.slice(start, end));
}

/** The few seconds between a start, pause or finish and the nearest route point are no gap. */
function snapToBoundary(pointS: number, boundaryS: number): number {
  return Math.abs(pointS - boundaryS) > MAX_SAMPLE_INTERVAL_S ? pointS : boundaryS;
}

/** Splits `run` at its pauses and GPS gaps. A run without a route has no segments. */
export function listContinuousSegments(run: RunDetails): ContinuousSegment[] {
  const samples = run.samples[0]?.elapsedS === 0 ? run.samples : [RUN_START, ...run.samples];
  const boundaries = [RUN_START, ...run.pauses, samples[samples.length - 1]];
  return splitRouteAtPauses(run)
    .flatMap(splitRouteAtGaps)
    .map((route) => {
      const pauseCount = timeBisector.left(run.pauses, route[0].t);
      const startS = snapToBoundary(route[0].t, boundaries[pauseCount].elapsedS);
      const endS = snapToBoundary(route[route.length - 1].t, boundaries[pauseCount + 1].elapsedS);
      return { startS, endS, route, samples: sliceByTime(samples, { startS, endS }) };
    });
}

export function getDurationWithoutGpsS(run: RunRecord): number {
  return run.durationS - sum(listContinuousSegments(run), ({ startS, endS }) => endS - startS);
}
