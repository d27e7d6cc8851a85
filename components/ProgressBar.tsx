import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';
import { useAnimatedNumber } from './useAnimatedNumber';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: string;
  height?: number;
}

/** The bar is decorative: the text beside it states the progress. */
export function ProgressBar({
  fraction,
  color = colors.accent,
  height = 8,
}: ProgressBarProps): ReactElement {
  const percent = useAnimatedNumber(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: `${percent.get()}%` }));
  return (
    <View style={[styles.track, { height }]} aria-hidden>
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  fill: { flex: 1, borderRadius: radius.pill },
});
