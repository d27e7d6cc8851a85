import { type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { type SplitMarker } from '@/core/runs/analysis/routeAnnotations';
import { type Point } from '@/core/runs/analysis/routeGeometry';
import { colors } from '@/theme/colors';
import { routeMarkerColors } from '@/theme/runColors';
import { fonts } from '@/theme/typography';
import { ChartLabel } from './ChartLabel';

const PLAY_SYMBOL_PATH = 'M-3 -4.5l8 4.5l-8 4.5z';
const STOP_SYMBOL_PATH = 'M-3 -3h6v6h-6z';

interface RouteMarkersProps {
  start: Point;
  finish: Point;
  splitMarkers: SplitMarker[];
}

/** The start is larger than the finish, so that it still shows as a ring where a loop closes. */
export function RouteMarkers({ start, finish, splitMarkers }: RouteMarkersProps): ReactElement {
  return (
    <>
      {splitMarkers.map(({ x, y, splitNumber }) => (
        <G key={splitNumber}>
          <Circle cx={x} cy={y} r={10} fill={colors.text} stroke={colors.sheet} />
          <ChartLabel
            x={x}
            y={y}
            textAnchor="middle"
            fill={colors.onAccent}
            fontFamily={fonts.bold}
          >
            {splitNumber}
          </ChartLabel>
        </G>
      ))}
      <G transform={`translate(${start.x} ${start.y})`}>
        <Circle r={11} fill={routeMarkerColors.start} stroke={colors.sheet} />
        <Path d={PLAY_SYMBOL_PATH} fill={colors.onAccent} />
      </G>
      <G transform={`translate(${finish.x} ${finish.y})`}>
        <Circle r={7.5} fill={colors.text} stroke={colors.sheet} />
        <Path d={STOP_SYMBOL_PATH} fill={colors.onAccent} />
      </G>
    </>
  );
}
