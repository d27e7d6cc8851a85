import compact from 'lodash/compact';
import sumBy from 'lodash/sumBy';
import { type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { type Stat, StatRow } from '@/components/StatRow';
import { formatDuration } from '@/core/format/duration';
import { getPaceQuantity } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { getDurationWithoutGpsS } from '@/core/runs/analysis/continuousSegments';
import { hasRoute } from '@/core/runs/analysis/routeGeometry';
import { type RunSummary } from '@/core/runs/schema';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { type RunCardProps } from './cardProps';

const MIN_REPORTED_GPS_LOSS_S = 60;

function listStats({ durationS, avgPaceS, avgHr }: RunSummary, units: Units): Stat[] {
  return compact([
    { label: getText('runDetail.stats.time'), value: formatDuration(durationS) },
    avgPaceS !== null && {
      label: getText('runDetail.stats.averagePace'),
      ...getPaceQuantity(avgPaceS, units),
    },
    avgHr !== null && {
      label: getText('runDetail.stats.averageHeartRate'),
      value: String(avgHr),
      unit: getText('format.unit.bpm'),
    },
  ]);
}

function Footnote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color={colors.textMuted} />
      <AppText variant="caption" color={colors.textMuted} style={styles.footnoteText}>
        {text}
      </AppText>
    </View>
  );
}

export function TotalsCard({
  run,
  units,
  style,
}: RunCardProps & { style: ViewStyle }): ReactElement {
  const gpsLossS = hasRoute(run) ? getDurationWithoutGpsS(run) : 0;
  return (
    <Card style={style}>
      <StatRow stats={listStats(run, units)} />
      {run.pauses.length > 0 && (
        <Footnote
          icon="pause-circle"
          text={getText('runDetail.stats.pauses', {
            count: run.pauses.length,
            duration: formatDuration(sumBy(run.pauses, (pause) => pause.durationS)),
          })}
        />
      )}
      {gpsLossS >= MIN_REPORTED_GPS_LOSS_S && (
        <Footnote
          icon="navigate-circle"
          text={getText('runDetail.stats.gpsLoss', { duration: formatDuration(gpsLossS) })}
        />
      )}
      {run.avgPaceS === null && (
        <Footnote icon="information-circle" text={getText('runDetail.stats.noDistance')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  footnoteText: { flex: 1 },
});
