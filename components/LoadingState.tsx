import { type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

export function LoadingState(): ReactElement {
  return (
    <ActivityIndicator
      aria-label={getText('common.loading')}
      color={colors.accent}
      size="large"
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacing.xxl },
});
