import { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/theme/colors';
import { sizes } from '@/theme/spacing';

interface ScreenProps {
  /** Set inside the tab navigator, where the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  /** Keeps a form or a short list close to its phone size on a tablet. */
  isCompact?: boolean;
  children: ReactNode;
}

/** The root of every screen. It keeps content clear of the system bars and the keyboard. */
export function Screen({
  hasTabBar = false,
  isCompact = false,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding counts toward its height.
      keyboardVerticalOffset={-safeAreaStyle.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.content, isCompact && styles.compact, safeAreaStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  content: { flex: 1 },
  compact: {
    width: '100%',
    maxWidth: sizes.maxFormWidth,
    maxHeight: sizes.maxFormHeight,
    alignSelf: 'center',
  },
});
