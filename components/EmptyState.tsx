import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { AppText } from './AppText';
import { type IconName } from './Icon';
import { IconHalo } from './IconHalo';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** Fills the free space of a screen that has no content, and says what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  color = colors.accent,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconHalo icon={icon} color={color} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 328,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  message: { marginBottom: spacing.md },
});
