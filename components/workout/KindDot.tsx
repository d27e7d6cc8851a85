import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type WorkoutKind } from '@/core/workout/schema';
import { radius } from '@/theme/spacing';
import { workoutKindStyles } from '@/theme/workoutKinds';

export function KindDot({ kind }: { kind: WorkoutKind }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: workoutKindStyles[kind].color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
