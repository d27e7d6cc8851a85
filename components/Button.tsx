import { type ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';

const VARIANT_COLORS = {
  primary: { background: colors.accent, content: colors.onAccent },
  secondary: { background: colors.raised, content: colors.text },
  plain: { background: 'transparent', content: colors.textSecondary },
  danger: { background: colors.danger, content: colors.onAccent },
};

const DISABLED_COLORS = { background: colors.raised, content: colors.textMuted };

interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { background, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <SpringPressable
      aria-label={title}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        { backgroundColor: background },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={content} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText variant="button" color={content} isCentered style={styles.title}>
        {title}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  plain: { minHeight: sizes.touchTarget },
  title: { flexShrink: 1 },
});
