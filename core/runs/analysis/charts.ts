import { count, extent } from 'd3-array';
import { getSecondsPerUnit } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import {
  type Axis,
  createDistanceAxis,
  createHeartRateAxis,
  createPaceAxis,
  createTimeAxis,
  type Extent,
} from './axis';
import { getBestPace, getPaceQuantile, type SeriesPoint } from './series';
import { type TargetBand } from './targets';

/** The pace axis covers this fraction of the distance, so that a stop does not flatten the line. */
const PACE_AXIS_QUANTILE = 0.97;

/** With less of its time in motion, most of a run would collapse on a distance axis. */
const MIN_MOVING_FRACTION = 0.7;

export interface ChartData {
  /** One for each point of the series. A null `y` is a gap in the line. */
  points: { x: number; y: number | null }[];
  xAxis: Axis;
  yAxis: Axis;
  bands: { xExtent: Extent; yExtent: Extent }[];
}

interface HorizontalDimension {
  xField: 'distanceM' | 'elapsedS';
  xAxis: Axis;
}

function getHorizontalDimension(series: SeriesPoint[], units: Units): HorizontalDimension {
  const { distanceM, elapsedS } = series[series.length - 1];
  const movingFraction = count(series, (point) => point.paceSecondsPerKm) / series.length;
  return movingFraction >= MIN_MOVING_FRACTION
    ? { xField: 'distanceM', xAxis: createDistanceAxis(distanceM, units) }
    : { xField: 'elapsedS', xAxis: createTimeAxis(elapsedS) };
}

/** Plots seconds per kilometer or mile. Returns null when the run has no pace. */
export function createPaceChart(
  series: SeriesPoint[],
  targetBands: TargetBand[],
  units: Units,
): ChartData | null {
  const bestPace = getBestPace(series);
  const slowPace = getPaceQuantile(series, PACE_AXIS_QUANTILE);
  if (bestPace === null || slowPace === null) return null;

  const convertPace = (pace: number): number => getSecondsPerUnit(pace, units);
  const { xField, xAxis } = getHorizontalDimension(series, units);
  const visiblePaces = [
    bestPace,
    slowPace,
    ...targetBands.flatMap(({ target }) => [target.paceMin, target.paceMax]),
  ].map(convertPace);
  return {
    points: series.map((point) => ({
      x: point[xField],
      y: point.paceSecondsPerKm === null ? null : convertPace(point.paceSecondsPerKm),
    })),
    xAxis,
    yAxis: createPaceAxis([Math.min(...visiblePaces), Math.max(...visiblePaces)]),
    bands: targetBands.map(({ start, end, target }) => ({
      xExtent: [start[xField], end[xField]],
      yExtent: [convertPace(target.paceMin), convertPace(target.paceMax)],
    })),
  };
}

/** Returns null when the run has no heart rate. */
export function createHeartRateChart(series: SeriesPoint[], units: Units): ChartData | null {
  const [minBpm, maxBpm] = extent(series, (point) => point.heartRateBpm);
  if (minBpm === undefined) return null;
  const { xField, xAxis } = getHorizontalDimension(series, units);
  return {
    points: series.map((point) => ({ x: point[xField], y: point.heartRateBpm })),
    xAxis,
    yAxis: createHeartRateAxis([minBpm, maxBpm]),
    bands: [],
  };
}
