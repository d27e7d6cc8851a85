import memoize from 'lodash/memoize';
import { addDays } from '@/core/calendar/calendarDate';
import { type Session } from '@/core/plan/schema';
import { getPurposeKey, translatePurpose } from '@/core/plan/sessionPurpose';
import { createSessionSteps } from '@/core/plan/sessionSteps';
import { isSteadyKind } from '@/core/workout/steps';
import { isEasyZoneNearWalking } from '@/core/workout/targets';
import { type TranslationKey } from '@/i18n';
import { needsComfortableTrial } from './fixedWorkouts';
import { type Runner } from './runner';
import { type ScheduledWorkout } from './sizedWorkout';
import { isPlannableDay, type Timeline } from './timeline';
import { scheduleWeek } from './weekDays';
import { outlineWeeks, type WeekOutline } from './weekOutline';
import { getWeekVolume } from './weekVolume';
import { createWeekWorkouts } from './weekWorkouts';

interface PlannedWorkout extends ScheduledWorkout {
  week: WeekOutline;
}

/**
 * Runs the four stages in one forward pass: outline, days, volume, workouts. A week that has
 * already begun is sized whole, so that its remaining days keep their usual distances.
 */
export function planWorkouts(runner: Runner, timeline: Timeline): PlannedWorkout[] {
  const plannedWeeks: PlannedWorkout[][] = [];
  for (const week of outlineWeeks(runner, timeline.spans)) {
    const context = { runner, timeline, week };
    const days = scheduleWeek(context);
    const volume = getWeekVolume({ ...context, days, earlierWeeks: plannedWeeks });
    const previousWeek = plannedWeeks.at(-1) ?? [];
    const workouts = createWeekWorkouts({ ...context, volume, previousWeek }, days);
    plannedWeeks.push(workouts.map((workout) => ({ ...workout, week })));
  }
  return plannedWeeks.flat().filter(({ dayIndex }) => isPlannableDay(timeline, dayIndex));
}

function getPlannedPurposeKey({ fiveKSeconds }: Runner, workout: PlannedWorkout): TranslationKey {
  const { kind, week } = workout;
  if (kind === 'race' && isEasyZoneNearWalking(fiveKSeconds)) return 'purpose.raceRunWalk';
  if (kind === 'trial' && needsComfortableTrial(week)) return 'purpose.comfortableTrial';
  if (kind === 'trial' && week.weekIndex === 0) return 'purpose.firstTrial';
  if (week.load.type === 'cutback' && isSteadyKind(kind)) {
    return `purpose.${kind}.cutback`;
  }
  return getPurposeKey(workout, week.phase);
}

export function generateSessions(
  runner: Runner,
  timeline: Timeline,
  planId: string,
  createSessionId: (dayIndex: number) => string,
): Session[] {
  const getPurpose = memoize((key: TranslationKey) => translatePurpose(key, runner.goal.type));
  return planWorkouts(runner, timeline).map((workout) => {
    const { kind, steps, dayIndex, week } = workout;
    const id = createSessionId(dayIndex);
    return {
      id,
      planId,
      date: addDays(timeline.startDate, dayIndex),
      kind,
      purpose: getPurpose(getPlannedPurposeKey(runner, workout)),
      status: 'planned',
      runId: null,
      weekIndex: week.weekIndex,
      phase: week.phase,
      steps: createSessionSteps(id, steps),
    };
  });
}
