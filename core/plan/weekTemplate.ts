import times from 'lodash/times';
import { DAYS_PER_WEEK } from '@/core/calendar/calendarDate';
import { type WorkoutKind } from '@/core/workout/schema';
import { type Goal } from './schema';

/** The role of a day. A hard slot holds an easy run in a week that does not need it. */
export type Slot = 'rest' | 'long' | 'firstHard' | 'secondHard' | 'easy' | 'shortEasy' | 'race';

type WeekSettings = Pick<Goal, 'daysPerWeek' | 'longRunDay'>;

/** By `daysPerWeek`. Each row starts on the long-run day. */
const WEEK_TEMPLATES: Record<number, Slot[]> = {
  3: ['long', 'rest', 'firstHard', 'rest', 'easy', 'rest', 'rest'],
  4: ['long', 'rest', 'firstHard', 'shortEasy', 'rest', 'easy', 'rest'],
  5: ['long', 'rest', 'firstHard', 'easy', 'secondHard', 'rest', 'shortEasy'],
  6: ['long', 'rest', 'firstHard', 'shortEasy', 'secondHard', 'easy', 'shortEasy'],
};

/** By `daysPerWeek`. Each row ends on race day. */
const RACE_WEEK_TEMPLATES: Record<number, Slot[]> = {
  3: ['rest', 'firstHard', 'rest', 'shortEasy', 'rest', 'rest', 'race'],
  4: ['rest', 'firstHard', 'easy', 'rest', 'shortEasy', 'rest', 'race'],
  5: ['rest', 'easy', 'firstHard', 'easy', 'rest', 'shortEasy', 'race'],
  6: ['shortEasy', 'easy', 'firstHard', 'easy', 'rest', 'shortEasy', 'race'],
};

const TYPICAL_KINDS: Record<Slot, WorkoutKind | null> = {
  rest: null,
  long: 'long',
  firstHard: 'tempo',
  secondHard: 'intervals',
  easy: 'easy',
  shortEasy: 'easy',
  race: 'race',
};

/** `weekday` is 0 for Sunday, and wraps around above 6. */
export function getTemplateSlot({ daysPerWeek, longRunDay }: WeekSettings, weekday: number): Slot {
  return WEEK_TEMPLATES[daysPerWeek][(weekday - longRunDay + DAYS_PER_WEEK) % DAYS_PER_WEEK];
}

export function getRaceWeekSlot({ daysPerWeek }: WeekSettings, daysToRace: number): Slot {
  return RACE_WEEK_TEMPLATES[daysPerWeek].at(-1 - daysToRace) ?? 'rest';
}

/** Returns the kinds of a build week, indexed by weekday. Null is a rest day. */
export function getTypicalWeek(settings: WeekSettings): (WorkoutKind | null)[] {
  return times(DAYS_PER_WEEK, (weekday) => TYPICAL_KINDS[getTemplateSlot(settings, weekday)]);
}
