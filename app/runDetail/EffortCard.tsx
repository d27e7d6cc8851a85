import times from 'lodash/times';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { joinDetails } from '@/core/format/joinDetails';
import { getEffortLevel } from '@/core/runs/effortLevel';
import { MAX_EFFORT } from '@/core/runs/schema';
import { translate } from '@/i18n';
import { colors } from '@/theme/colors';
import { effortColors } from '@/theme/runColors';
import { radius, spacing } from '@/theme/spacing';
import { TitledCard } from './TitledCard';

export function EffortCard({ effort }: { effort: number }): ReactElement {
  const level = getEffortLevel(effort);
  const description = joinDetails(
    translate('runDetail.effort.scale', { maxEffort: MAX_EFFORT }),
    translate(`runDetail.effort.level.${level}`),
  );
  return (
    <TitledCard
      title={translate('runDetail.effort.title')}
      accessory={
        <AppText variant="button">
          {effort}
          <AppText variant="unit" color={colors.textSecondary}>{` ${description}`}</AppText>
        </AppText>
      }
    >
      <View style={styles.meter}>
        {times(MAX_EFFORT, (index) => (
          <View
            key={index}
            style={[styles.segment, index < effort && { backgroundColor: effortColors[level] }]}
          />
        ))}
      </View>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.inactive },
});
