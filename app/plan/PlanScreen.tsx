import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { WorkoutDetailPane } from '@/app/workoutDetail/WorkoutDetailPane';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SplitLayout } from '@/components/screen/SplitLayout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { getText } from '@/i18n';
import { selectUpcomingSessionId } from '@/store/training/planSelectors';
import { selectProgram } from '@/store/training/trainingSlice';
import { WeekList } from './WeekList';

export function PlanScreen(): ReactElement {
  const navigation = useRootNavigation();
  const program = useAppSelector(selectProgram);
  const upcomingSessionId = useAppSelector(selectUpcomingSessionId);
  const { isWide, selectedId, selectItem } = useDetailSelection((sessionId) =>
    navigation.navigate('WorkoutDetail', { sessionId }),
  );

  const paneSessionId = selectedId ?? upcomingSessionId;

  if (program === null) {
    return (
      <Screen hasTabBar>
        <ScreenContent>
          <ScreenHeader
            overline={getText('plan.empty.overline')}
            title={getText('common.tab.Plan')}
          />
          <EmptyState
            icon="calendar"
            title={getText('plan.empty.title')}
            message={getText('plan.empty.message')}
          >
            <Button
              title={getText('common.setGoal')}
              onPress={() => navigation.navigate('GoalSetup')}
            />
          </EmptyState>
        </ScreenContent>
      </Screen>
    );
  }
  return (
    <Screen hasTabBar>
      <SplitLayout isWide={isWide} detail={<WorkoutDetailPane sessionId={paneSessionId} />}>
        <WeekList
          key={program.plan.id}
          program={program}
          selectedSessionId={isWide ? paneSessionId : null}
          onSelectSession={selectItem}
        />
      </SplitLayout>
    </Screen>
  );
}
