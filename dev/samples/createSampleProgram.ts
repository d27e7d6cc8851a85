import { addDays, type CalendarDate, getWeekday } from '@/core/calendar/calendarDate';
import { generatePlan } from '@/core/plan/generatePlan';
import { type Goal, type Program } from '@/core/plan/schema';
import { v4 as createUuid } from 'uuid';
import { createLocalTimestamp } from './createLocalTimestamp';
import { type TrainingHistory } from './samples';

export function createSampleProgram(history: TrainingHistory, today: CalendarDate): Program {
  const { fiveKSeconds, daysToRace } = history;
  const startDate = addDays(today, -history.daysSinceStart);
  const goal: Goal = {
    ...history.goal,
    id: createUuid(),
    raceDate: daysToRace === null ? null : addDays(today, daysToRace),
    longRunDay: getWeekday(addDays(today, -history.daysSinceLongRunDay)),
    createdAt: createLocalTimestamp(startDate, 0),
  };
  return { goal, plan: generatePlan({ goal, fiveKSeconds, startDate, createId: createUuid }) };
}
