import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '@/theme/colors';
import { motion } from '@/theme/motion';
import { radius, sizes, spacing } from '@/theme/spacing';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

/** A drag dismisses the sheet when it would end this far down after coasting. */
const DISMISS_OFFSET = 140;
const COASTING_DURATION_S = 0.15;

interface SheetProps {
  title: string;
  /** Replaces the plain title in the draggable area. */
  header?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  onDismiss(): void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. On a tablet it floats. */
export function Sheet({ title, header, footer, onDismiss, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { isTablet } = useWindowLayout();
  const paddingBottom = isTablet ? spacing.lg : Math.max(insets.bottom, spacing.lg);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY + event.velocityY * COASTING_DURATION_S > DISMISS_OFFSET) {
        scheduleOnRN(onDismiss);
      } else {
        dragOffset.set(withSpring(0, motion.spring));
      }
    });

  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[styles.overlay, { paddingTop: insets.top }]}
    >
      <Animated.View
        entering={SlideInDown.duration(motion.transitionMs)}
        exiting={SlideOutDown.duration(motion.transitionMs)}
        style={styles.container}
      >
        <Animated.View
          style={[styles.sheet, { paddingBottom }, isTablet && styles.floatingSheet, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={styles.handle} />
              {header ?? <OverlayTitle title={title} />}
            </View>
          </GestureDetector>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', alignItems: 'center' },
  container: { width: '100%', maxWidth: sizes.maxOverlayWidth, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  floatingSheet: {
    marginBottom: 96,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.sheet,
  },
  header: { alignItems: 'center', gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  handle: { width: 38, height: 5, borderRadius: radius.pill, backgroundColor: colors.inactive },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
