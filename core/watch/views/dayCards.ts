import { type CalendarDate } from '@/core/calendar/calendarDate';
import { formatRelativeDate } from '@/core/format/date';
import { type Units } from '@/core/format/units';
import { type Session } from '@/core/plan/schema';
import { type Card } from '@/core/watch/protocol/views';
import { formatWorkoutTotals, getWorkoutName } from '@/core/workout/describeWorkout';
import { getIntensityProfile } from '@/core/workout/intensityProfile';
import { type Workout } from '@/core/workout/schema';
import { getText } from '@/i18n';

// The home screen and the widget describe a day with the same cards.

function createCard(fields: Omit<Card, 'profile' | 'accessibilityLabel'>): Card {
  return { ...fields, profile: [], accessibilityLabel: `${fields.title}, ${fields.detail}` };
}

export function createWorkoutCard(
  workout: Workout,
  fiveKSeconds: number | null,
  units: Units,
): Card {
  const card = createCard({
    icon: workout.kind,
    tint: workout.kind,
    title: getWorkoutName(workout, units),
    detail: formatWorkoutTotals(workout, fiveKSeconds, units),
  });
  return { ...card, profile: getIntensityProfile(workout, fiveKSeconds) };
}

export function createRestCard(nextSession: Session, today: CalendarDate, units: Units): Card {
  return createCard({
    icon: 'rest',
    tint: 'blue',
    title: getText('watch.day.rest'),
    detail: getText('watch.day.nextSession', {
      date: formatRelativeDate(nextSession.date, today),
      name: getWorkoutName(nextSession, units),
    }),
  });
}

export function createDoneCard(detail: string): Card {
  return createCard({ icon: 'done', tint: 'accent', title: getText('watch.day.done'), detail });
}

export type EmptyReason = 'noPlan' | 'finished' | 'outdated';

export function createEmptyCard(reason: EmptyReason): Card {
  return createCard({
    icon: 'calendar',
    tint: 'accent',
    title: getText(`watch.day.${reason}`),
    detail: getText(`watch.day.${reason}Detail`),
  });
}
