import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';

interface OverlayProps {
  label: string;
  onDismiss(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Dims the app behind `children` for as long as it is mounted. It is a portal and not a native
 * modal, because iOS cannot present a dialog or the share sheet while another modal closes.
 */
export function Overlay({ label, onDismiss, style, children }: OverlayProps): ReactElement {
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        style={[StyleSheet.absoluteFill, style]}
      >
        <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label={getText('common.close')}
            onPress={() => onDismiss()}
            style={styles.backdrop}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
});
