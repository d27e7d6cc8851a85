import { type ReactElement, type ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';

export interface ControlRowProps extends Pick<AccessibilityProps, 'aria-label'> {
  label: string;
  detail?: string;
  isDetailError?: boolean;
  /** Marks a row that performs an action. */
  icon?: IconName;
  onPress?(): void;
  children?: ReactNode;
}

export function ControlRow({
  label,
  detail,
  isDetailError = false,
  icon,
  children,
  ...props
}: ControlRowProps): ReactElement {
  const Container = props.onPress ? SpringPressable : View;
  return (
    <Container style={styles.row} {...props}>
      <View style={styles.text}>
        <AppText variant="detail">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" color={isDetailError ? colors.warning : colors.textMuted}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
      {icon && <Icon name={icon} size={18} color={colors.accent} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
});
