import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { AppText } from './AppText';
import { QuantityText } from './QuantityText';

export interface Stat {
  label: string;
  value: string;
  unit?: string;
}

export function StatRow({ stats }: { stats: Stat[] }): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit }) => (
        <View key={label} accessible style={[styles.stat, hasLargeText && styles.fullLine]}>
          <QuantityText variant="heading" value={value} unit={unit} />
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
  fullLine: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
