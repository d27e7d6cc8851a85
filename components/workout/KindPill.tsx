import { type ReactElement } from 'react';
import { Pill } from '@/components/Pill';
import { type WorkoutKind } from '@/core/workout/schema';
import { getText } from '@/i18n';
import { workoutKindStyles } from '@/theme/workoutKinds';

export function KindPill({ kind }: { kind: WorkoutKind }): ReactElement {
  return <Pill label={getText(`workout.kind.${kind}`)} {...workoutKindStyles[kind]} />;
}
