import {
  addDays,
  type CalendarDate,
  countDaysBetween,
  getWeekday,
} from '@/core/calendar/calendarDate';
import { type Phase, type Session } from '@/core/plan/schema';
import { getFirstTrialPurpose, getSessionPurpose } from '@/core/plan/sessionPurpose';
import { createSessionSteps } from '@/core/plan/sessionSteps';
import { isRaceGoal, listWeekSpans } from '@/core/plan/weekCalendar';
import { type Runner } from './runner';
import { scheduleWeek } from './weekDays';
import { outlineLevelWeeks, outlineRaceWeeks, type WeekOutline } from './weekOutline';
import { getWeekVolume, type ScheduledWorkout, type TrainingHistory } from './weekVolume';
import { createWeekWorkouts } from './weekWorkouts';

export interface GeneratorInput {
  runner: Runner;
  /** The plan's start, from which its weeks are numbered. */
  startDate: CalendarDate;
  /** The first and last date to plan. */
  fromDate: CalendarDate;
  endDate: CalendarDate;
}

export interface PlannedWorkout extends ScheduledWorkout {
  weekIndex: number;
  phase: Phase;
}

function outlineWeeks(input: GeneratorInput, firstDayIndex: number): WeekOutline[] {
  const { runner, startDate, endDate } = input;
  const { goal } = runner;
  const spans = listWeekSpans({ goal, startDate }, endDate).filter(
    ({ lastDayIndex }) => lastDayIndex >= firstDayIndex,
  );
  if (spans.length === 0) return [];
  return isRaceGoal(goal)
    ? outlineRaceWeeks(runner, goal.type, spans)
    : outlineLevelWeeks(runner, spans, runner.maxRunM);
}

/** Runs the four stages in one forward pass: outline, days, volume, workouts. */
export function planWorkouts(input: GeneratorInput): PlannedWorkout[] {
  const { runner, startDate, fromDate } = input;
  const startWeekday = getWeekday(startDate);
  const firstDayIndex = countDaysBetween(startDate, fromDate);
  const history: TrainingHistory = { firstDayIndex, weeks: [] };
  const plannedWorkouts: PlannedWorkout[] = [];
  for (const week of outlineWeeks(input, firstDayIndex)) {
    const days = scheduleWeek(runner, week, startWeekday);
    const volume = getWeekVolume(runner, week, days, history);
    const workouts = createWeekWorkouts({ runner, week, volume }, days);
    history.weeks.push(workouts);
    const { weekIndex, phase } = week;
    plannedWorkouts.push(...workouts.map((workout) => ({ ...workout, weekIndex, phase })));
  }
  return plannedWorkouts.filter(({ dayIndex }) => dayIndex >= firstDayIndex);
}

export function generateSessions(
  input: GeneratorInput,
  planId: string,
  createSessionId: (workout: PlannedWorkout) => string,
): Session[] {
  const { goal, fiveKSeconds } = input.runner;
  const workouts = planWorkouts(input);
  const firstTrial = fiveKSeconds === null && workouts.find(({ kind }) => kind === 'trial');
  return workouts.map((workout) => {
    const id = createSessionId(workout);
    return {
      id,
      planId,
      date: addDays(input.startDate, workout.dayIndex),
      kind: workout.kind,
      purpose:
        workout === firstTrial
          ? getFirstTrialPurpose(goal.longestRecentRunM)
          : getSessionPurpose(workout, workout.phase, goal.type),
      status: 'planned',
      runId: null,
      weekIndex: workout.weekIndex,
      phase: workout.phase,
      steps: createSessionSteps(id, workout.steps),
    };
  });
}
