import { type ReactElement } from 'react';
import { type RootScreenProps } from '@/app/navigation/routes';
import { EmptyState } from '@/components/EmptyState';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectSessionById } from '@/store/training/planSelectors';
import { WorkoutDetail } from './WorkoutDetail';

export function WorkoutDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkoutDetail'>): ReactElement {
  const session = useAppSelector((state) => selectSessionById(state, route.params.sessionId));
  return (
    <Screen>
      <NavigationBar onExit={navigation.goBack} />
      {session ? (
        <WorkoutDetail key={session.id} session={session} chartHeight={50} />
      ) : (
        <ScreenContent>
          <EmptyState
            icon="calendar"
            title={getText('workoutDetail.notFound.title')}
            message={getText('workoutDetail.notFound.message')}
          />
        </ScreenContent>
      )}
    </Screen>
  );
}
