import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { LogoMark } from '@/components/LogoMark';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';

export function PageHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <LogoMark size={sizes.iconTile} />
      <View>
        <AppText variant="heading" role="heading">
          Pacenote
        </AppText>
        <AppText variant="caption" color={colors.textMuted}>
          The real app on simulated devices
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
});
