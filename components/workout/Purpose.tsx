import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

/** The "why today" text under its title. */
export function Purpose({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.container}>
      <AppText variant="overline" color={colors.accent}>
        {title}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
