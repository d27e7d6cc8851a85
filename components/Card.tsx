import { type ReactElement, type ReactNode, useId } from 'react';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, withOpacity } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { SpringPressable } from './SpringPressable';

interface CardProps extends AccessibilityProps {
  children: ReactNode;
  /** Fades this color in from the top edge. */
  gradientColor?: string;
  isSelected?: boolean;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

function CardGradient({ color }: { color: string }): ReactElement {
  const gradientId = useId();
  return (
    <View style={styles.gradient} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0.15} y2={0.55}>
            <Stop offset={0} stopColor={color} stopOpacity={0.18} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function Card({
  children,
  gradientColor,
  isSelected = false,
  style,
  ...props
}: CardProps): ReactElement {
  const Container = props.onPress ? SpringPressable : View;
  return (
    <Container style={[styles.card, isSelected && styles.selected, style]} {...props}>
      {gradientColor !== undefined && <CardGradient color={gradientColor} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.accent, backgroundColor: withOpacity(colors.accent, 0.1) },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
