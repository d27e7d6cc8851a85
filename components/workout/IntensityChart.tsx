import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ProfileBar } from '@/core/workout/intensityProfile';
import { type WorkoutKind } from '@/core/workout/schema';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';
import { workoutKindStyles } from '@/theme/workoutKinds';

const MAX_GAP = 3;
/** The gaps of a workout with many steps share this width, so that its bars stay visible. */
const MAX_TOTAL_GAP = 60;

/** A lone bar has nothing to be compared with, so it needs little height. */
const MAX_SINGLE_BAR_HEIGHT = 36;

interface IntensityChartProps {
  kind: WorkoutKind;
  bars: ProfileBar[];
  /** The height of a bar at full intensity. */
  maxHeight: number;
  /** The spoken summary. Omit it where the chart is part of a labelled control. */
  label?: string;
}

/** Draws each step of a workout as a bar whose width is its duration. */
export function IntensityChart({
  kind,
  bars,
  maxHeight,
  label,
}: IntensityChartProps): ReactElement {
  const fullHeight = bars.length === 1 ? Math.min(maxHeight, MAX_SINGLE_BAR_HEIGHT) : maxHeight;
  const gap = Math.min(MAX_GAP, MAX_TOTAL_GAP / bars.length);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.chart, { gap }]}
    >
      {bars.map((bar, index) => (
        <View
          key={index}
          style={{
            flex: bar.durationS,
            height: bar.intensity * fullHeight,
            borderRadius: radius.bar,
            backgroundColor: bar.isRunStep ? workoutKindStyles[kind].color : colors.inactive,
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
});
