import { type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Purpose } from '@/components/workout/Purpose';
import { type Session } from '@/core/plan/schema';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { CardTitle } from './CardTitle';
import { RunResult } from './RunResult';

export function DoneCard({ session }: { session: Session }): ReactElement {
  const units = useAppSelector(selectUnits);
  return (
    <Card gradientColor={colors.accent}>
      <CardTitle
        title={getText('today.done.title')}
        subtitle={getWorkoutName(session, units)}
        icon="checkmark-circle"
      />
      <Purpose title={getText('today.purposeTitle')} text={session.purpose} />
      <RunResult runId={session.runId} />
    </Card>
  );
}
