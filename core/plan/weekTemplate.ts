import times from 'lodash/times';
import { DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { type WorkoutKind } from '@/core/workout/schema';
import { type Goal } from './schema';

/** The role of a training day. A hard slot holds an easy run in a week that does not need it. */
export type Slot = 'long' | 'firstHard' | 'secondHard' | 'easy' | 'shortEasy' | 'race';

type WeekSettings = Pick<Goal, 'daysPerWeek' | 'longRunDay'>;

/** By `daysPerWeek`. Each row starts on the long-run day, and null is a rest day. */
const WEEK_TEMPLATES: Record<number, (Slot | null)[]> = {
  3: ['long', null, 'firstHard', null, 'easy', null, null],
  4: ['long', null, 'firstHard', 'shortEasy', null, 'easy', null],
  5: ['long', null, 'firstHard', 'easy', 'secondHard', null, 'shortEasy'],
  6: ['long', null, 'firstHard', 'shortEasy', 'secondHard', 'easy', 'shortEasy'],
};

/** By `daysPerWeek`. Each row ends on race day. */
export const RACE_WEEK_TEMPLATES: Record<number, (Slot | null)[]> = {
  3: [null, 'firstHard', null, 'shortEasy', null, null, 'race'],
  4: [null, 'firstHard', 'easy', null, 'shortEasy', null, 'race'],
  5: [null, 'easy', 'firstHard', 'easy', null, 'shortEasy', 'race'],
  6: ['shortEasy', 'easy', 'firstHard', 'easy', null, 'shortEasy', 'race'],
};

const TYPICAL_KINDS: Record<Slot, WorkoutKind> = {
  long: 'long',
  firstHard: 'tempo',
  secondHard: 'intervals',
  easy: 'easy',
  shortEasy: 'easy',
  race: 'race',
};

/** `weekday` is 0 for Sunday, and wraps around above 6. */
export function getTemplateSlot(
  { daysPerWeek, longRunDay }: WeekSettings,
  weekday: number,
): Slot | null {
  return WEEK_TEMPLATES[daysPerWeek][(weekday - longRunDay + DAYS_PER_WEEK) % DAYS_PER_WEEK];
}

/** Returns the kinds of a build week, indexed by weekday. Null is a rest day. */
export function getTypicalWeek(settings: WeekSettings): (WorkoutKind | null)[] {
  return times(DAYS_PER_WEEK, (weekday) => {
    const slot = getTemplateSlot(settings, weekday);
    return slot && TYPICAL_KINDS[slot];
  });
}
