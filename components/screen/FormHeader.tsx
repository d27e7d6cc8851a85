import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

/** The question that a form asks, with one line of explanation. */
export function FormHeader({
  title,
  subtitle,
}: {
  title: ReactNode;
  subtitle: string;
}): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{subtitle}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
