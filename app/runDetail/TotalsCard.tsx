import sumBy from 'lodash/sumBy';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { type Stat, StatRow } from '@/components/StatRow';
import { formatDuration } from '@/core/format/duration';
import { getPaceQuantity } from '@/core/format/pace';
import { translate } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { type RunCardProps } from './cardProps';

export function TotalsCard({ run, units }: RunCardProps): ReactElement {
  const stats: Stat[] = [
    { label: translate('runDetail.stats.time'), value: formatDuration(run.durationS) },
    { label: translate('runDetail.stats.averagePace'), ...getPaceQuantity(run.avgPaceS, units) },
    {
      label: translate('runDetail.stats.averageHeartRate'),
      value: String(run.avgHr ?? '–'),
      unit: translate('format.unit.bpm'),
    },
  ];
  return (
    <Card>
      <StatRow stats={stats} />
      {run.pauses.length > 0 && (
        <View style={styles.pauses}>
          <Icon name="pause-circle" size={16} color={colors.textMuted} />
          <AppText variant="caption" color={colors.textMuted} style={styles.pausesText}>
            {translate('runDetail.stats.pauses', {
              count: run.pauses.length,
              duration: formatDuration(sumBy(run.pauses, (pause) => pause.durationS)),
            })}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pauses: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  pausesText: { flex: 1 },
});
