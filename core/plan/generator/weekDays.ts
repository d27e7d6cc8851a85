import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { needsRecovery } from '@/core/plan/sessionKinds';
import { getRaceWeekSlot, getTemplateSlot, type Slot } from '@/core/plan/weekTemplate';
import { type WorkoutKind } from '@/core/workout/schema';
import { isSteadyKind } from '@/core/workout/steps';
import { isTrialWeek, listHardKinds } from './hardKinds';
import { findDoneFirstTrial, type Timeline } from './timeline';
import { type WeekContext } from './weekContext';

// Stage 2: the days on which a week trains, and the kind of session on each.

interface TemplateDay {
  dayIndex: number;
  slot: Slot;
}

export interface TrainingDay extends TemplateDay {
  kind: WorkoutKind;
}

function getSlotKind(slot: Slot, hardKinds: WorkoutKind[]): WorkoutKind {
  switch (slot) {
    case 'long':
    case 'race':
      return slot;
    case 'firstHard':
      return hardKinds.at(0) ?? 'easy';
    case 'secondHard':
      return hardKinds.at(1) ?? 'easy';
    default:
      return 'easy';
  }
}

function createTrainingDay(
  { dayIndex, slot }: TemplateDay,
  hardKinds: WorkoutKind[],
  { firstHardDayIndex, doneDays }: Timeline,
): TrainingDay {
  const kind = getSlotKind(slot, dayIndex >= firstHardDayIndex ? hardKinds : []);
  const isNextToHardDay = doneDays.some(
    (day) => needsRecovery(day) && Math.abs(day.dayIndex - dayIndex) === 1,
  );
  return { dayIndex, slot, kind: isNextToHardDay && kind !== 'race' ? 'easy' : kind };
}

/** Prefers the runner's usual training days, and among them the one farthest from the others. */
function findBestFreeDay(templateDays: TemplateDay[], days: TrainingDay[]): TemplateDay {
  function getSessionDensity({ dayIndex }: TemplateDay): number {
    return sumBy(days, (day) => 1 / (day.dayIndex - dayIndex) ** 2);
  }
  const freeDays = templateDays.filter(({ dayIndex }) =>
    days.every((day) => day.dayIndex !== dayIndex),
  );
  return sortBy(freeDays, [({ slot }) => slot === 'rest', getSessionDensity])[0];
}

function countFirstWeekSessions(daysPerWeek: number, dayCount: number): number {
  if (dayCount >= DAYS_PER_WEEK) return daysPerWeek;
  return Math.min(Math.round((daysPerWeek * dayCount) / DAYS_PER_WEEK), daysPerWeek - 1);
}

/** Week 1 has 4-10 days and at most one hard session, and trains on its first day. */
function scheduleFirstWeek(
  { runner, timeline }: WeekContext,
  templateDays: TemplateDay[],
  hardKinds: WorkoutKind[],
): TrainingDay[] {
  const startsWithTrial = hardKinds.includes('trial') || findDoneFirstTrial(timeline) !== undefined;
  const days: TrainingDay[] = [
    { dayIndex: 0, slot: 'easy', kind: startsWithTrial ? 'trial' : 'easy' },
  ];

  const longDay = templateDays.findLast(({ slot }) => slot === 'long');
  if (longDay && longDay.dayIndex > (startsWithTrial ? 1 : 0)) {
    days.push(createTrainingDay(longDay, [], timeline));
  }

  while (days.length < countFirstWeekSessions(runner.goal.daysPerWeek, templateDays.length)) {
    const { dayIndex, slot } = findBestFreeDay(templateDays, days);
    const hasHardDay = days.some(({ kind }) => !isSteadyKind(kind));
    const day = { dayIndex, slot: slot === 'long' ? 'shortEasy' : slot };
    days.push(createTrainingDay(day, hasHardDay ? [] : hardKinds, timeline));
  }
  return sortBy(days, ({ dayIndex }) => dayIndex);
}

export function scheduleWeek(context: WeekContext): TrainingDay[] {
  const { runner, timeline, week } = context;
  const { goal } = runner;
  const isRaceWeek = week.load.type === 'taper' && week.load.isRaceWeek;
  const templateDays = range(week.firstDayIndex, week.lastDayIndex + 1).map((dayIndex) => ({
    dayIndex,
    slot: isRaceWeek
      ? getRaceWeekSlot(goal, week.lastDayIndex - dayIndex)
      : getTemplateSlot(goal, timeline.startWeekday + dayIndex),
  }));
  const hardKinds: WorkoutKind[] = isTrialWeek(context) ? ['trial'] : listHardKinds(runner, week);

  if (week.weekIndex === 0 && !isRaceWeek) {
    return scheduleFirstWeek(context, templateDays, hardKinds);
  }
  return templateDays
    .filter(({ slot }) => slot !== 'rest')
    .map((day) => createTrainingDay(day, hardKinds, timeline));
}
