import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { CalendarDay } from '@/components/calendar/CalendarDay';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Notice } from '@/components/Notice';
import { FormHeader } from '@/components/screen/FormHeader';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { addDays, DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { getRaceDateRange, RECOMMENDED_WEEK_COUNTS } from '@/core/plan/goalLimits';
import { getWeekIndex } from '@/core/plan/weekCalendar';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type StepProps } from './goalDraft';

export function RaceDateStep({ draft, onChange, onContinue }: StepProps): ReactElement | null {
  const today = useAppSelector(selectToday);
  const { type, raceDate } = draft;
  if (type === 'habit') return null;

  const range = getRaceDateRange(today);
  const recommendedWeekCount = RECOMMENDED_WEEK_COUNTS[type];
  const weekCount = raceDate ? getWeekIndex({ goal: draft, startDate: today }, raceDate) + 1 : 0;
  const advice = weekCount >= recommendedWeekCount ? 'plenty' : 'recommended';

  return (
    <ScreenContent
      footer={
        <Button
          title={getText('common.continue')}
          isDisabled={raceDate === null}
          onPress={onContinue}
        />
      }
    >
      <FormHeader
        title={getText('goalSetup.raceDate.title')}
        subtitle={getText('goalSetup.raceDate.subtitle')}
      />
      <MonthCalendar
        initialDate={raceDate ?? addDays(today, recommendedWeekCount * DAYS_PER_WEEK)}
        range={range}
        renderDay={(date) => (
          <CalendarDay
            date={date}
            isSelected={date === raceDate}
            isDisabled={date < range.minDate || date > range.maxDate}
            onPress={() => onChange({ raceDate: date })}
          />
        )}
      />
      <Notice
        icon="flag"
        title={getText(`goalSetup.raceDate.${raceDate ? 'weeksToTrain' : 'unset'}`, {
          weekCount,
        })}
        message={getText(`goalSetup.raceDate.${advice}`, {
          goal: getText(`common.goalInSentence.${type}`),
          weekCount: recommendedWeekCount,
        })}
      />
    </ScreenContent>
  );
}
