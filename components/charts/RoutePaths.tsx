import { groups, pairs, sort } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { type Point, type ProjectedPoint } from '@/core/runs/analysis/routeGeometry';
import { listRouteEdges } from '@/core/runs/analysis/routeLines';
import { type SeriesPoint } from '@/core/runs/analysis/series';
import { colors } from '@/theme/colors';
import { paceColors } from '@/theme/runColors';

/** Edges of one color share a path, so the number of native views stays small. */
const COLOR_STEP_COUNT = 16;

const getStepColor = scaleLinear(
  [0, COLOR_STEP_COUNT / 2, COLOR_STEP_COUNT],
  [paceColors.slow, paceColors.medium, paceColors.fast],
);

const createLinePath = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

function createPath(polylines: Point[][]): string {
  return polylines.map((points) => createLinePath(points)).join('');
}

interface RoutePathsProps {
  lines: ProjectedPoint[][];
  series: SeriesPoint[];
}

/** A dotted line crosses each break. Where laps overlap, the faster one is on top. */
export function RoutePaths({ lines, series }: RoutePathsProps): ReactElement {
  const routePath = createPath(lines);
  const breaks = pairs(lines, (before, after) => [before[before.length - 1], after[0]]);
  const edgesByColorStep = groups(listRouteEdges(lines, series), (edge) =>
    Math.round(edge.relativeSpeed * COLOR_STEP_COUNT),
  );
  return (
    <G fill="none" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
      <Path d={routePath} stroke={colors.accent} strokeOpacity={0.07} strokeWidth={16} />
      <Path
        d={createPath(breaks)}
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeDasharray="1 4"
      />
      {edgesByColorStep.length === 0 && <Path d={routePath} stroke={colors.accent} />}
      {sort(edgesByColorStep, ([colorStep]) => colorStep).map(([colorStep, edges]) => (
        <Path
          key={colorStep}
          d={createPath(edges.map(({ from, to }) => [from, to]))}
          stroke={getStepColor(colorStep)}
        />
      ))}
    </G>
  );
}
