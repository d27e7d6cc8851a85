import compact from 'lodash/compact';
import { type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { TitledCard } from '@/components/TitledCard';
import { formatSpokenMeasuredDistance, formatSpokenPace } from '@/core/cues/spokenQuantities';
import { formatMeasuredDistanceValue } from '@/core/format/distance';
import { joinDetails } from '@/core/format/joinDetails';
import { formatPaceValue } from '@/core/format/pace';
import { METERS_PER_UNIT, type Units } from '@/core/format/units';
import { listSplitRows, type SplitRow } from '@/core/runs/analysis/splitRows';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { maxFontScales } from '@/theme/typography';
import { type RunCardProps } from './cardProps';

/** At the default text size. The columns grow with the text, and the bars take what is left. */
const COLUMN_WIDTHS = { number: 38, pace: 56, heartRate: 34 };

function formatSpokenSplit(split: SplitRow, units: Units): string {
  const { splitNumber, distanceM, paceSecondsPerKm, heartRateBpm } = split;
  return compact([
    split.isPartial
      ? getText('runDetail.splits.partialName', {
          distance: formatSpokenMeasuredDistance(distanceM, units),
        })
      : getText(`runDetail.splits.name.${units}`, { number: splitNumber }),
    formatSpokenPace(paceSecondsPerKm, units),
    heartRateBpm !== null && getText('runDetail.splits.heartRate', { bpm: heartRateBpm }),
    split.isFastest && getText('runDetail.splits.fastest'),
  ]).join(', ');
}

interface SplitItemProps {
  split: SplitRow;
  units: Units;
  hasHeartRateColumn: boolean;
}

function SplitItem({ split, units, hasHeartRateColumn }: SplitItemProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.label);
  return (
    <View
      accessible
      role="listitem"
      aria-label={formatSpokenSplit(split, units)}
      style={styles.row}
    >
      <AppText
        variant="caption"
        color={colors.textMuted}
        isTabular
        style={{ minWidth: COLUMN_WIDTHS.number * fontScale }}
      >
        {split.isPartial ? formatMeasuredDistanceValue(split.distanceM, units) : split.splitNumber}
      </AppText>
      <AppText variant="label" isTabular style={{ minWidth: COLUMN_WIDTHS.pace * fontScale }}>
        {formatPaceValue(split.paceSecondsPerKm, units)}
      </AppText>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            split.isFastest && styles.fastestBar,
            { width: `${split.barFraction * 100}%` },
          ]}
        />
      </View>
      {hasHeartRateColumn && (
        <AppText
          variant="caption"
          color={colors.textMuted}
          isTabular
          style={[styles.heartRate, { minWidth: COLUMN_WIDTHS.heartRate * fontScale }]}
        >
          {split.heartRateBpm ?? '–'}
        </AppText>
      )}
    </View>
  );
}

export function SplitsCard({ run, units }: RunCardProps): ReactElement {
  const title = getText('runDetail.splits.title');
  if (run.distanceM < METERS_PER_UNIT[units]) {
    return (
      <TitledCard title={title}>
        <AppText variant="detail" color={colors.textMuted}>
          {getText(`runDetail.splits.underOneSplit.${units}`)}
        </AppText>
      </TitledCard>
    );
  }
  const hasHeartRate = run.avgHr !== null;
  const columnNames = joinDetails(
    getText(`format.unit.${units}`),
    getText('runDetail.splits.paceColumn'),
    hasHeartRate ? getText('format.unit.bpm') : null,
  );
  return (
    <TitledCard title={title} detail={columnNames}>
      <View role="list" style={styles.list}>
        {listSplitRows(run.samples, units).map((split) => (
          <SplitItem
            key={split.splitNumber}
            split={split}
            units={units}
            hasHeartRateColumn={hasHeartRate}
          />
        ))}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  track: { flex: 1 },
  bar: { height: 14, borderRadius: radius.bar, backgroundColor: colors.accentDimmed },
  fastestBar: { backgroundColor: colors.accent },
  heartRate: { textAlign: 'right' },
});
