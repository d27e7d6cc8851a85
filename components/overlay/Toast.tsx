import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { radius, sizes, spacing } from '@/theme/spacing';

interface ToastProps {
  message: string;
  onDismiss(): void;
}

/** Reports a failure above every screen. It stays until it is dismissed, so it is not missed. */
export function Toast({ message, onDismiss }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.toast, { top: insets.top + spacing.sm }]}
    >
      <Icon name="alert-circle" size={22} color={colors.warning} />
      <AppText variant="detail" style={styles.message}>
        {message}
      </AppText>
      <IconButton icon="close" label={getText('common.dismiss')} onPress={onDismiss} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: sizes.maxOverlayWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.card,
  },
  message: { flex: 1 },
});
