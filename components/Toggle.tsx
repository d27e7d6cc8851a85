import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colors } from '@/theme/colors';
import { motion } from '@/theme/motion';
import { radius, spacing } from '@/theme/spacing';
import { SpringPressable } from './SpringPressable';

const THUMB_SIZE = 27;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A switch with a dark thumb, because the system's white one is hard to see on lime. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, motion.spring) }],
  }));
  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      hitSlop={spacing.sm}
      onPress={() => onChange(!isOn)}
      style={[styles.track, isOn && styles.activeTrack]}
    >
      <Animated.View style={[styles.thumb, isOn && styles.activeThumb, positionStyle]} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.inactive,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  activeThumb: { backgroundColor: colors.onAccent },
});
