import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type WorkoutKind, type WorkoutStep } from '@/core/workout/schema';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';
import { workoutKindStyles } from '@/theme/workoutKinds';

/** The bar beside a step, in the color that the step has in the intensity chart. */
export function StepStripe({ step, kind }: { step: WorkoutStep; kind: WorkoutKind }): ReactElement {
  const backgroundColor = step.type === 'run' ? workoutKindStyles[kind].color : colors.inactive;
  return <View style={[styles.stripe, { backgroundColor }]} />;
}

const styles = StyleSheet.create({
  stripe: { width: 4, alignSelf: 'stretch', borderRadius: radius.pill },
});
