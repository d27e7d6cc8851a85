import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { WorkoutDetailPane } from '@/app/workoutDetail/WorkoutDetailPane';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { GoalProgressCard } from '@/components/plan/GoalProgressCard';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { SplitLayout } from '@/components/screen/SplitLayout';
import { formatDate } from '@/core/format/date';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDetailSelection } from '@/hooks/useDetailSelection';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectUpcomingSessionId } from '@/store/training/planSelectors';
import { selectProgram } from '@/store/training/trainingSlice';
import { DayOverview } from './DayOverview';
import { QuickStartStrip } from './QuickStartStrip';
import { WatchStatusPill } from './WatchStatusPill';
import { WeekStrip } from './WeekStrip';

export function TodayScreen(): ReactElement {
  const navigation = useRootNavigation();
  const today = useAppSelector(selectToday);
  const program = useAppSelector(selectProgram);
  const upcomingSessionId = useAppSelector(selectUpcomingSessionId);
  const { isWide, selectedId, selectItem } = useDetailSelection((sessionId) =>
    navigation.navigate('WorkoutDetail', { sessionId }),
  );

  return (
    <Screen hasTabBar>
      <SplitLayout
        isWide={isWide && program !== null}
        detail={<WorkoutDetailPane sessionId={selectedId ?? upcomingSessionId} />}
      >
        <ScreenContent>
          <ScreenHeader
            overline={formatDate(today, 'weekdayShortMonthDay')}
            title={getText('common.tab.Today')}
          >
            {program && <WatchStatusPill />}
          </ScreenHeader>
          {program ? (
            <>
              <WeekStrip plan={program.plan} today={today} onSelectSession={selectItem} />
              <GoalProgressCard
                program={program}
                today={today}
                onPress={() => navigation.navigate('Tabs', { screen: 'Plan' })}
              />
              <DayOverview program={program} today={today} onSelectSession={selectItem} />
            </>
          ) : (
            <EmptyState
              icon="flag"
              title={getText('today.noGoal.title')}
              message={getText('today.noGoal.message')}
            >
              <Button
                title={getText('common.setGoal')}
                onPress={() => navigation.navigate('GoalSetup')}
              />
            </EmptyState>
          )}
          <QuickStartStrip />
        </ScreenContent>
      </SplitLayout>
    </Screen>
  );
}
