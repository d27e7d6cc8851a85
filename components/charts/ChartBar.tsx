import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { useAnimatedNumber } from '@/components/useAnimatedNumber';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';
import { typography } from '@/theme/typography';

const MIN_HEIGHT = 4;
const LABEL_GAP = 2;

interface ChartBarProps {
  /** From 0 to 1. */
  fraction: number;
  maxHeight: number;
  color: string;
  label: string | null;
}

/** A bar that grows below its label. Its column has a fixed height, so nothing else moves. */
export function ChartBar({ fraction, maxHeight, color, label }: ChartBarProps): ReactElement {
  const height = useAnimatedNumber(Math.max(MIN_HEIGHT, fraction * maxHeight));
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));
  return (
    <View style={[styles.column, { height: maxHeight + LABEL_GAP + typography.axis.lineHeight }]}>
      {label !== null && (
        <AppText variant="axis" color={colors.textMuted} allowFontScaling={false}>
          {label}
        </AppText>
      )}
      <Animated.View style={[styles.bar, { backgroundColor: color }, heightStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'flex-end', gap: LABEL_GAP },
  bar: { width: '86%', maxWidth: 64, borderRadius: radius.bar },
});
