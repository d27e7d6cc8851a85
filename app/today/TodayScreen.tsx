import { type ReactElement } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { formatDate } from '@/core/format/date';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';

export function TodayScreen(): ReactElement {
  const today = useAppSelector(selectToday);
  return (
    <Screen hasTabBar>
      <ScreenContent>
        <ScreenHeader
          overline={formatDate(today, 'weekdayShortMonthDay')}
          title={translate('common.tab.Today')}
        />
        <EmptyState
          icon="flag"
          title={translate('today.noGoal.title')}
          message={translate('today.noGoal.message')}
        />
      </ScreenContent>
    </Screen>
  );
}
