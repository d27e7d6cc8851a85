import { Fragment, type ReactElement } from 'react';
import { Line } from 'react-native-svg';
import { type ChartData } from '@/core/runs/analysis/charts';
import { colors } from '@/theme/colors';
import { ChartLabel } from './ChartLabel';
import { type PlotLayout } from './plotLayout';

const X_LABEL_OFFSET = 16;
const LABEL_CHARACTER_WIDTH = 6.5;

export function ChartAxes({ data, plot }: { data: ChartData; plot: PlotLayout }): ReactElement {
  const { left, right, bottom, xScale, yScale } = plot;
  return (
    <>
      {data.yAxis.ticks.map(({ value, label }) => (
        <Fragment key={value}>
          <Line
            x1={left}
            x2={right}
            y1={yScale(value)}
            y2={yScale(value)}
            stroke={colors.hairline}
          />
          <ChartLabel x={0} y={yScale(value)}>
            {label}
          </ChartLabel>
        </Fragment>
      ))}
      {data.xAxis.ticks.map(({ value, label }) => (
        <ChartLabel
          key={value}
          x={Math.min(xScale(value), right - (label.length * LABEL_CHARACTER_WIDTH) / 2)}
          y={bottom + X_LABEL_OFFSET}
          textAnchor="middle"
        >
          {label}
        </ChartLabel>
      ))}
    </>
  );
}
