import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { type ChartData } from '@/core/runs/analysis/charts';
import { type Size } from '@/core/runs/analysis/routeGeometry';

/** Room for the axis labels around the plot. */
const MARGIN = { top: 10, right: 2, bottom: 22, left: 38 };

export interface PlotLayout {
  left: number;
  right: number;
  top: number;
  bottom: number;
  xScale: ScaleLinear<number, number>;
  yScale: ScaleLinear<number, number>;
}

/** Both scales clamp, so a value beyond an axis is drawn at the edge of the plot. */
export function createPlotLayout({ xAxis, yAxis }: ChartData, size: Size): PlotLayout {
  const { left, top } = MARGIN;
  const right = size.width - MARGIN.right;
  const bottom = size.height - MARGIN.bottom;
  return {
    left,
    right,
    top,
    bottom,
    xScale: scaleLinear(xAxis.domain, [left, right]).clamp(true),
    yScale: scaleLinear(yAxis.domain, [bottom, top]).clamp(true),
  };
}
