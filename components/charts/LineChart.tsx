import { area } from 'd3-shape';
import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { type ChartData } from '@/core/runs/analysis/charts';
import { type Size } from '@/core/runs/analysis/routeGeometry';
import { colors } from '@/theme/colors';
import { ChartAxes } from './ChartAxes';
import { type CursorReadout, LineChartCursor } from './LineChartCursor';
import { MeasuredImage } from './MeasuredImage';
import { createPlotLayout } from './plotLayout';

interface PlotProps {
  data: ChartData;
  color: string;
  getReadout(pointIndex: number): CursorReadout;
}

function Plot({ data, color, getReadout, size }: PlotProps & { size: Size }): ReactElement {
  const gradientId = useId();
  const plot = createPlotLayout(data, size);
  const { xScale, yScale } = plot;
  const createAreaPath = area<ChartData['points'][number]>()
    .defined(({ y }) => y !== null)
    .x(({ x }) => xScale(x))
    .y0(plot.bottom)
    .y1(({ y }) => yScale(y ?? 0));
  const createLinePath = createAreaPath.lineY1();

  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.3} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <ChartAxes data={data} plot={plot} />
        <Path d={createAreaPath(data.points) ?? ''} fill={`url(#${gradientId})`} />
        {data.bands.map(({ xExtent: [start, end], yExtent: [min, max] }, index) => (
          <Rect
            key={index}
            x={xScale(start)}
            y={Math.min(yScale(min), yScale(max))}
            width={xScale(end) - xScale(start)}
            height={Math.abs(yScale(max) - yScale(min))}
            rx={2}
            fill={colors.text}
            fillOpacity={0.18}
          />
        ))}
        <Path
          d={createLinePath(data.points) ?? ''}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <LineChartCursor points={data.points} plot={plot} color={color} getReadout={getReadout} />
    </>
  );
}

/** A filled line with target bands and a draggable cursor. It needs a `ChartCursorProvider`. */
export function LineChart({ summary, ...props }: PlotProps & { summary: string }): ReactElement {
  return (
    <MeasuredImage
      summary={summary}
      style={styles.frame}
      renderContent={(size) => <Plot size={size} {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  frame: { height: 144 },
});
