import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Pattern, Rect } from 'react-native-svg';
import { type Units } from '@/core/format/units';
import { getScaleBar, listSplitMarkers } from '@/core/runs/analysis/routeAnnotations';
import { type ProjectedPoint, projectRoute, type Size } from '@/core/runs/analysis/routeGeometry';
import { listRouteLines } from '@/core/runs/analysis/routeLines';
import { type SeriesPoint } from '@/core/runs/analysis/series';
import { findNearestInTime } from '@/core/runs/analysis/timeline';
import { type RunDetails } from '@/core/runs/schema';
import { colors } from '@/theme/colors';
import { routeMarkerColors } from '@/theme/runColors';
import { radius } from '@/theme/spacing';
import { useChartCursor } from './ChartCursor';
import { CursorDot } from './CursorDot';
import { MeasuredImage } from './MeasuredImage';
import { PaceLegend, ScaleLegend } from './RouteLegends';
import { RouteMarkers } from './RouteMarkers';
import { RoutePaths } from './RoutePaths';

/** Room for markers around the route, and for the legends below it. */
const MARGIN = { top: 26, side: 28, bottom: 48 };
const GRID_SPACING = 16;

interface DrawingProps {
  run: RunDetails;
  series: SeriesPoint[];
  units: Units;
}

interface RouteCursorProps {
  points: ProjectedPoint[];
  series: SeriesPoint[];
}

function RouteCursor({ points, series }: RouteCursorProps): ReactElement | null {
  const { cursorIndex } = useChartCursor();
  if (cursorIndex === null) return null;
  const point = findNearestInTime(points, series[cursorIndex].elapsedS);
  if (point === null) return null;
  return (
    <CursorDot
      point={{ x: MARGIN.side + point.x, y: MARGIN.top + point.y }}
      color={routeMarkerColors.cursor}
    />
  );
}

function Drawing({ run, series, units, size }: DrawingProps & { size: Size }): ReactElement {
  const gridId = useId();
  const { points, unitsPerM } = projectRoute(run.route, {
    width: size.width - 2 * MARGIN.side,
    height: size.height - MARGIN.top - MARGIN.bottom,
  });
  return (
    <>
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern
            id={gridId}
            width={GRID_SPACING}
            height={GRID_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={GRID_SPACING / 2} cy={GRID_SPACING / 2} r={0.8} fill={colors.raised} />
          </Pattern>
        </Defs>
        <Rect width={size.width} height={size.height} fill={`url(#${gridId})`} />
        <G transform={`translate(${MARGIN.side} ${MARGIN.top})`}>
          <RoutePaths lines={listRouteLines(run, points)} series={series} />
          <RouteMarkers
            start={points[0]}
            finish={points[points.length - 1]}
            splitMarkers={listSplitMarkers(run.samples, points, units)}
          />
        </G>
        <ScaleLegend scaleBar={getScaleBar(unitsPerM, units)} mapSize={size} />
        {series.some((point) => point.paceSecondsPerKm !== null) && <PaceLegend mapSize={size} />}
      </Svg>
      <RouteCursor points={points} series={series} />
    </>
  );
}

/** Draws a run that has a route, colored by pace. It needs a `ChartCursorProvider`. */
export function RouteMap({ summary, ...props }: DrawingProps & { summary: string }): ReactElement {
  return (
    <MeasuredImage
      summary={summary}
      style={styles.frame}
      renderContent={(size) => <Drawing size={size} {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 270,
    borderRadius: radius.card,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
});
