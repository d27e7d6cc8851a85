import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { type IconName } from '@/components/Icon';
import { IconHalo } from '@/components/IconHalo';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface StepIntroductionProps {
  icon: IconName;
  color: string;
  title: string;
  message: string;
  children: ReactNode;
}

export function StepIntroduction({
  icon,
  color,
  title,
  message,
  children,
}: StepIntroductionProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconHalo icon={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingTop: spacing.lg },
  text: { gap: spacing.sm, marginBottom: spacing.sm, maxWidth: 340, alignSelf: 'center' },
});
