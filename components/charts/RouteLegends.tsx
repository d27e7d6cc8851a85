import { type ReactElement, useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { type ScaleBar } from '@/core/runs/analysis/routeAnnotations';
import { type Size } from '@/core/runs/analysis/routeGeometry';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { paceColors } from '@/theme/runColors';
import { spacing } from '@/theme/spacing';
import { ChartLabel } from './ChartLabel';

const GRADIENT_WIDTH = 48;
const PACE_LABEL_WIDTH = 40;

interface LegendProps {
  mapSize: Size;
}

export function ScaleLegend({
  scaleBar,
  mapSize,
}: LegendProps & { scaleBar: ScaleBar }): ReactElement {
  return (
    <G transform={`translate(${spacing.lg} ${mapSize.height - spacing.lg})`}>
      <Path d={`M0 -2v4h${scaleBar.width}v-4`} fill="none" stroke={colors.textMuted} />
      <ChartLabel x={scaleBar.width / 2} y={-8} textAnchor="middle">
        {scaleBar.label}
      </ChartLabel>
    </G>
  );
}

export function PaceLegend({ mapSize }: LegendProps): ReactElement {
  const gradientId = useId();
  const gradientX = mapSize.width - spacing.lg - PACE_LABEL_WIDTH - GRADIENT_WIDTH;
  return (
    <G transform={`translate(${gradientX} ${mapSize.height - spacing.lg - 2})`}>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={paceColors.slow} />
          <Stop offset={0.5} stopColor={paceColors.medium} />
          <Stop offset={1} stopColor={paceColors.fast} />
        </LinearGradient>
      </Defs>
      <ChartLabel x={-spacing.sm} y={0} textAnchor="end">
        {getText('runDetail.route.slower')}
      </ChartLabel>
      <Rect y={-2.5} width={GRADIENT_WIDTH} height={5} rx={2.5} fill={`url(#${gradientId})`} />
      <ChartLabel x={GRADIENT_WIDTH + spacing.sm} y={0}>
        {getText('runDetail.route.faster')}
      </ChartLabel>
    </G>
  );
}
