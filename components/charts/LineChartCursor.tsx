import { bisector } from 'd3-array';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '@/components/AppText';
import { type ChartData } from '@/core/runs/analysis/charts';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { maxFontScales } from '@/theme/typography';
import { useChartCursor } from './ChartCursor';
import { CursorDot } from './CursorDot';
import { type PlotLayout } from './plotLayout';

/** A touch that first moves this far sideways drags the cursor. Up or down, it scrolls. */
const DRAG_THRESHOLD_PT = 8;

const xBisector = bisector((point: { x: number }) => point.x);

export interface CursorReadout {
  value: string;
  position: string;
}

interface LineChartCursorProps {
  points: ChartData['points'];
  plot: PlotLayout;
  color: string;
  getReadout(pointIndex: number): CursorReadout;
}

function CursorMarks({
  points,
  plot,
  color,
  getReadout,
  pointIndex,
}: LineChartCursorProps & { pointIndex: number }): ReactElement {
  const point = points[pointIndex];
  const x = plot.xScale(point.x);
  const { value, position } = getReadout(pointIndex);
  return (
    <>
      <View style={[styles.line, { left: x, top: plot.top, height: plot.bottom - plot.top }]} />
      {point.y !== null && <CursorDot point={{ x, y: plot.yScale(point.y) }} color={color} />}
      {/* The spacers move the readout with the cursor and keep it inside the chart. */}
      <View style={styles.readoutRow}>
        <View style={{ flexGrow: x - plot.left }} />
        <View style={styles.readout}>
          <AppText
            variant="pill"
            color={color}
            isTabular
            maxFontSizeMultiplier={maxFontScales.axis}
          >
            {value}
          </AppText>
          <AppText variant="axis" color={colors.textSecondary} isTabular>
            {position}
          </AppText>
        </View>
        <View style={{ flexGrow: plot.right - x }} />
      </View>
    </>
  );
}

/** Covers a chart, moves the shared cursor on a tap or a drag, and draws it. */
export function LineChartCursor(props: LineChartCursorProps): ReactElement {
  const { cursorIndex, setCursorIndex } = useChartCursor();

  function moveCursor({ x }: { x: number }): void {
    setCursorIndex(xBisector.center(props.points, props.plot.xScale.invert(x)));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('chart-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .failOffsetY([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onUpdate(moveCursor);
  const tapGesture = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD_PT).onStart(moveCursor);

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill}>
        {cursorIndex !== null && <CursorMarks pointIndex={cursorIndex} {...props} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: 1, marginLeft: -0.5, backgroundColor: colors.textSecondary },
  // The readout uses the gap below the card's title, so the chart reserves no row for it.
  readoutRow: { flexDirection: 'row', marginTop: -spacing.md + 1 },
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
});
