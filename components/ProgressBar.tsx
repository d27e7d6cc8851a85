import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors } from '@/theme/colors';
import { motion } from '@/theme/motion';
import { radius } from '@/theme/spacing';

/** `fraction` is from 0 to 1. The bar is decorative: the text beside it states the progress. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: motion.progressMs }),
  }));
  return (
    <View style={styles.track} aria-hidden>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
});
