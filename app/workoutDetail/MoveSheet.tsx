import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { CalendarDay } from '@/components/calendar/CalendarDay';
import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/overlay/Sheet';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { formatDate } from '@/core/format/date';
import { getMoveDateRange, getMoveOption } from '@/core/plan/moveSession';
import { type Program, type Session } from '@/core/plan/schema';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { rescheduleSession } from '@/store/training/sessionThunks';
import { selectUnits } from '@/store/training/trainingSlice';

interface MoveSheetProps {
  program: Program;
  session: Session;
  onDismiss(): void;
}

export function MoveSheet({ program, session, onDismiss }: MoveSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const units = useAppSelector(selectUnits);
  const [selectedDate, setSelectedDate] = useState(session.date);
  const range = getMoveDateRange(program, today);
  const option = getMoveOption(program, session.id, selectedDate, today);

  async function confirmMove(): Promise<void> {
    if (await dispatch(rescheduleSession(session.id, selectedDate))) onDismiss();
  }

  function renderDay(date: CalendarDate): ReactElement {
    return (
      <CalendarDay
        date={date}
        kind={program.plan.sessions.find((other) => other.date === date)?.kind}
        isSelected={date === selectedDate}
        isDisabled={getMoveOption(program, session.id, date, today).type === 'unavailable'}
        onPress={() => setSelectedDate(date)}
      />
    );
  }

  return (
    <Sheet
      title={getText('workoutDetail.move.title')}
      onDismiss={onDismiss}
      footer={
        <Button
          title={getText(`workoutDetail.move.confirm.${option.type}`, {
            date: formatDate(selectedDate, 'shortWeekdayMonthDay'),
          })}
          isDisabled={option.type === 'unavailable'}
          onPress={confirmMove}
        />
      }
    >
      {/* The notices are above the calendar, so that it stays in place when the sheet grows. */}
      {option.type !== 'unavailable' && option.hasAdjacentHardDays && (
        <Notice
          isWarning
          icon="warning"
          title={getText('workoutDetail.move.warningTitle')}
          message={getText('workoutDetail.move.warningMessage')}
        />
      )}
      {option.type === 'swap' && (
        <Notice
          icon="swap-horizontal"
          title={getText('workoutDetail.move.swapTitle', {
            name: getWorkoutName(option.otherSession, units),
          })}
          message={getText('workoutDetail.move.swapMessage', {
            date: formatDate(session.date, 'weekdayShortMonthDay'),
          })}
        />
      )}
      <MonthCalendar
        initialDate={session.date < today ? today : session.date}
        range={range}
        renderDay={renderDay}
      />
    </Sheet>
  );
}
