import { type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectSessionById } from '@/store/training/planSelectors';
import { WorkoutDetail } from './WorkoutDetail';

/** Workout Detail beside a list in a wide window. */
export function WorkoutDetailPane({ sessionId }: { sessionId: string | null }): ReactElement {
  const session = useAppSelector((state) => selectSessionById(state, sessionId));
  if (session) return <WorkoutDetail key={session.id} session={session} chartHeight={84} />;
  return (
    <EmptyState
      icon="footsteps"
      title={getText('workoutDetail.nothingSelected.title')}
      message={getText('workoutDetail.nothingSelected.message')}
    />
  );
}
