import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ChartBar } from '@/components/charts/ChartBar';
import { SpacedRow } from '@/components/SpacedRow';
import { formatDate } from '@/core/format/date';
import { formatDistance, getDistanceQuantity } from '@/core/format/distance';
import { type Units } from '@/core/format/units';
import { getText } from '@/i18n';
import { type WeekDistance } from '@/store/runs/runStatistics';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

const MAX_BAR_HEIGHT = 52;
/** Keeps a first short run from filling the whole chart. */
const MIN_AXIS_DISTANCE_M = 10_000;

interface WeeklyDistanceChartProps {
  /** The last one is the current week. */
  weeks: WeekDistance[];
  units: Units;
}

export function WeeklyDistanceChart({ weeks, units }: WeeklyDistanceChartProps): ReactElement {
  const distancesM = weeks.map((week) => week.distanceM);
  const maxDistanceM = Math.max(MIN_AXIS_DISTANCE_M, ...distancesM);
  const label = getText('runs.chartLabel', {
    weekCount: weeks.length,
    distances: distancesM.map((distanceM) => formatDistance(distanceM, units, 0)).join(', '),
  });

  function renderColumn({ startDate, distanceM }: WeekDistance, index: number): ReactElement {
    const isCurrent = index === weeks.length - 1;
    const pastColor = distanceM > 0 ? colors.accentDimmed : colors.inactive;

    return (
      <View key={startDate} style={styles.column}>
        <ChartBar
          fraction={distanceM / maxDistanceM}
          maxHeight={MAX_BAR_HEIGHT}
          color={isCurrent ? colors.accent : pastColor}
          label={distanceM > 0 ? getDistanceQuantity(distanceM, units, 0).value : null}
        />
      </View>
    );
  }

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.columns}>{weeks.map(renderColumn)}</View>
      <SpacedRow>
        <AppText variant="axis" color={colors.textMuted}>
          {formatDate(weeks[0].startDate, 'shortMonthDay')}
        </AppText>
        <AppText variant="axis" color={colors.textMuted}>
          {getText('runs.thisWeek')}
        </AppText>
      </SpacedRow>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  columns: { flexDirection: 'row', marginHorizontal: -2 },
  column: { flex: 1 },
});
