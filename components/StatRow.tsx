import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText variant="heading">
            {value}
            {unit !== undefined && (
              <AppText variant="unit" color={colors.textSecondary}>{` ${unit}`}</AppText>
            )}
          </AppText>
          <AppText variant="caption" color={colors.textMuted}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
  stat: { flexGrow: 1, justifyContent: 'space-between' },
});
