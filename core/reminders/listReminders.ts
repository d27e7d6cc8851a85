import { type CalendarDate } from '@/core/calendar/calendarDate';
import {
  getLocalDate,
  getLocalTime,
  type TimeOfDay,
  type Timestamp,
} from '@/core/calendar/timestamp';
import { formatDistance } from '@/core/format/distance';
import { joinDetails } from '@/core/format/joinDetails';
import { type Session } from '@/core/plan/schema';
import { getFiveKSeconds, type TrainingData } from '@/core/sync/trainingData';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { estimateWorkout } from '@/core/workout/estimates';
import { getText } from '@/i18n';

/** iOS keeps only the 64 soonest notifications of an app. */
const MAX_REMINDER_COUNT = 60;

export interface Reminder {
  sessionId: string;
  date: CalendarDate;
  time: TimeOfDay;
  title: string;
}

function getReminderTitle(session: Session, trainingData: TrainingData): string {
  const { units } = trainingData.settings;
  const { distanceM } = estimateWorkout(session, getFiveKSeconds(trainingData));
  const workout = joinDetails(getWorkoutName(session, units), formatDistance(distanceM, units));
  return getText('reminders.title', { workout });
}

/** Returns the reminders that should be pending at `now`, soonest first. */
export function listReminders(trainingData: TrainingData, now: Timestamp): Reminder[] {
  const { program, settings } = trainingData;
  if (program === null || !settings.areRemindersEnabled) return [];
  const time = settings.reminderTime;
  const today = getLocalDate(now);
  const isStillDueToday = time > getLocalTime(now);
  return program.plan.sessions
    .filter(({ status }) => status === 'planned')
    .filter(({ date }) => date > today || (date === today && isStillDueToday))
    .slice(0, MAX_REMINDER_COUNT)
    .map((session) => ({
      sessionId: session.id,
      date: session.date,
      time,
      title: getReminderTitle(session, trainingData),
    }));
}
