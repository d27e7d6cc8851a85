import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { ChartBar } from '@/components/charts/ChartBar';
import { formatDistance, getDistanceQuantity } from '@/core/format/distance';
import { type Units } from '@/core/format/units';
import { type PlanWeek } from '@/core/plan/planWeeks';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { PhaseAxis } from './PhaseAxis';

const MAX_BAR_HEIGHT = 62;
/** A chart that can be tapped scrolls instead of making its columns narrower than this. */
const MIN_PRESSABLE_COLUMN_WIDTH = 25;
const MIN_LABELLED_COLUMN_WIDTH = 17;

interface VolumeChartProps {
  weeks: PlanWeek[];
  units: Units;
  /** Highlights this week, and dims those before and after it. */
  currentWeekIndex?: number;
  onSelectWeek?(weekIndex: number): void;
}

function getBarColor(weekIndex: number, currentWeekIndex = weekIndex): string {
  if (weekIndex === currentWeekIndex) return colors.accent;
  return weekIndex < currentWeekIndex ? colors.accentDimmed : colors.inactive;
}

/** The planned distance of each week, above the plan's phases. */
export function VolumeChart({
  weeks,
  units,
  currentWeekIndex,
  onSelectWeek,
}: VolumeChartProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const minWidth = onSelectWeek ? weeks.length * MIN_PRESSABLE_COLUMN_WIDTH : 0;
  const columnWidth = Math.max(visibleWidth, minWidth) / weeks.length;
  const maxDistanceM = Math.max(1, ...weeks.map((week) => week.distanceM));
  const currentColumnIndex = weeks.findIndex((week) => week.weekIndex === currentWeekIndex);
  const centeredOffset = Math.max(0, currentColumnIndex * columnWidth - visibleWidth / 2);

  useEffect(() => {
    scrollView.current?.scrollTo({ x: centeredOffset, animated: false });
  }, [centeredOffset]);

  function renderColumn({ weekIndex, distanceM }: PlanWeek): ReactElement {
    const { value } = getDistanceQuantity(distanceM, units, 0);
    return (
      <Pressable
        key={weekIndex}
        role={onSelectWeek ? 'button' : 'img'}
        aria-label={getText('plan.chart.week', {
          number: weekIndex + 1,
          distance: formatDistance(distanceM, units, 0),
        })}
        onPress={onSelectWeek && (() => onSelectWeek(weekIndex))}
        style={({ pressed }) => [styles.column, pressed && onSelectWeek && styles.pressed]}
      >
        <ChartBar
          fraction={distanceM / maxDistanceM}
          maxHeight={MAX_BAR_HEIGHT}
          color={getBarColor(weekIndex, currentWeekIndex)}
          label={columnWidth < MIN_LABELLED_COLUMN_WIDTH ? null : value}
        />
      </Pressable>
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={[styles.content, { minWidth }]}
    >
      <View style={styles.columns}>{weeks.map(renderColumn)}</View>
      <PhaseAxis weeks={weeks} columnWidth={columnWidth} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', flexDirection: 'column', overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  pressed: { opacity: 0.6 },
});
