import { type ReactElement } from 'react';
import { IconTile } from '@/components/IconTile';
import { type WorkoutKind } from '@/core/workout/schema';
import { workoutKindStyles } from '@/theme/workoutKinds';

export function KindTile({ kind }: { kind: WorkoutKind }): ReactElement {
  return <IconTile {...workoutKindStyles[kind]} />;
}
