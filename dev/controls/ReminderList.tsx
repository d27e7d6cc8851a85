import sortBy from 'lodash/sortBy';
import { type ReactElement } from 'react';
import { formatRelativeDate, formatTimeOfDay } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { usePreview, useToday } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { ControlGroup } from './inputs/ControlGroup';
import { ControlRow } from './inputs/ControlRow';

const MAX_REMINDER_COUNT = 3;

/** The next notifications that the app has scheduled. Pressing one acts as a tap on it. */
export function ReminderList(): ReactElement {
  const { services, foreground } = usePreview();
  const today = useToday();
  const reminders = sortBy(useObservable(services.notifier.reminders), (reminder) => reminder.date)
    .filter((reminder) => reminder.date >= today)
    .slice(0, MAX_REMINDER_COUNT);

  function tapReminder(sessionId: string): void {
    foreground.setValue('app');
    services.notifier.tapReminder(sessionId);
  }

  return (
    <ControlGroup title="Next reminders">
      {reminders.length === 0 && <ControlRow label="None scheduled" />}
      {reminders.map(({ sessionId, date, time, title }) => (
        <ControlRow
          key={sessionId}
          label={title}
          detail={joinDetails(formatRelativeDate(date, today), formatTimeOfDay(time))}
          icon="notifications"
          onPress={() => tapReminder(sessionId)}
        />
      ))}
    </ControlGroup>
  );
}
