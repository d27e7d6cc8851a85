import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import { DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { getTemplateSlot, RACE_WEEK_TEMPLATES, type Slot } from '@/core/plan/weekTemplate';
import { type WorkoutKind } from '@/core/workout/schema';
import { listHardKinds } from './hardKinds';
import { type Runner } from './runner';
import { type WeekOutline } from './weekOutline';

// Stage 2: the days on which a week trains, and the kind of session on each.

export interface TrainingDay {
  dayIndex: number;
  slot: Slot;
  kind: WorkoutKind;
}

interface TemplateDay {
  dayIndex: number;
  slot: Slot | null;
}

function createTrainingDay({ dayIndex, slot }: TemplateDay, hardKinds: WorkoutKind[]): TrainingDay {
  const kinds: Record<Slot, WorkoutKind> = {
    long: 'long',
    firstHard: hardKinds.at(0) ?? 'easy',
    secondHard: hardKinds.at(1) ?? 'easy',
    easy: 'easy',
    shortEasy: 'easy',
    race: 'race',
  };
  return { dayIndex, slot: slot ?? 'easy', kind: kinds[slot ?? 'easy'] };
}

/** Prefers the runner's usual training days, and among them the one farthest from a session. */
function findBestFreeDay(templateDays: TemplateDay[], days: TrainingDay[]): TemplateDay {
  function countDaysToSession({ dayIndex }: TemplateDay): number {
    return Math.min(...days.map((day) => Math.abs(day.dayIndex - dayIndex)));
  }
  const freeDays = templateDays.filter((day) => countDaysToSession(day) > 0);
  return sortBy(freeDays, [(day) => day.slot === null, (day) => -countDaysToSession(day)])[0];
}

/** Week 1 has 4-10 days, and starts with a session whichever weekday that is. */
function scheduleFirstWeek(
  { goal, fiveKSeconds }: Runner,
  templateDays: TemplateDay[],
  hardKinds: WorkoutKind[],
): TrainingDay[] {
  const startsWithTrial = fiveKSeconds === null;
  const weekShare = Math.min(1, templateDays.length / DAYS_PER_WEEK);
  const sessionCount = Math.min(
    Math.round(goal.daysPerWeek * weekShare),
    weekShare < 1 ? goal.daysPerWeek - 1 : goal.daysPerWeek,
  );
  const days: TrainingDay[] = [
    { dayIndex: 0, slot: 'easy', kind: startsWithTrial ? 'trial' : 'easy' },
  ];

  const longDay = templateDays.findLast(({ slot }) => slot === 'long');
  if (longDay && longDay.dayIndex > (startsWithTrial ? 1 : 0)) {
    days.push(createTrainingDay(longDay, []));
  }
  while (days.length < sessionCount) {
    const { dayIndex, slot } = findBestFreeDay(templateDays, days);
    const hasHardDay = days.some(({ kind }) => kind !== 'easy' && kind !== 'long');
    const day = { dayIndex, slot: slot === 'long' ? null : slot };
    days.push(createTrainingDay(day, hasHardDay ? [] : hardKinds));
  }
  return sortBy(days, ({ dayIndex }) => dayIndex);
}

/** `startWeekday` is the weekday of day index 0. */
export function scheduleWeek(
  runner: Runner,
  week: WeekOutline,
  startWeekday: number,
): TrainingDay[] {
  const { goal } = runner;
  const isRaceWeek = week.load.type === 'taper' && week.load.isRaceWeek;
  const templateDays = range(week.firstDayIndex, week.lastDayIndex + 1).map((dayIndex) => ({
    dayIndex,
    slot: isRaceWeek
      ? RACE_WEEK_TEMPLATES[goal.daysPerWeek][dayIndex - week.lastDayIndex + DAYS_PER_WEEK - 1]
      : getTemplateSlot(goal, startWeekday + dayIndex),
  }));
  const hardKinds = listHardKinds(runner, week);
  if (week.weekIndex === 0 && !isRaceWeek)
    return scheduleFirstWeek(runner, templateDays, hardKinds);
  return templateDays
    .filter(({ slot }) => slot !== null)
    .map((day) => createTrainingDay(day, hardKinds));
}
