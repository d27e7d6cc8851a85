import { recordEdits } from '@/core/sync/recordEdits';
import { createEmptyTrainingData, type TrainingData } from '@/core/sync/trainingData';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { createProgram, PLAN_START_DATE } from './plans';

function createYearPlanOptions(fiveKSeconds, longestRecentRunM) {
  const goal = { type: 'marathon', daysPerWeek: 6, longestRecentRunM } as const;
  return { goal, fiveKSeconds, daysToRace: 364 };
}

/** The `createProgram` options of the largest plans: 52 weeks of 6 days. */
export const YEAR_PLAN_OPTIONS = [
  ['a fast runner', createYearPlanOptions(900, 30_000)],
  ['a beginner', createYearPlanOptions(3600, 0)],
] as const;

/** Returns a time on the day that the plan of `createTrainingData` was created at 06:00. */
export function createEditTime(timeOfDay) {
  return `${PLAN_START_DATE}T${timeOfDay}:00.000-05:00`;
}

export function editTraining(training, timeOfDay, changes: Partial<TrainingData>) {
  return recordEdits(training, { ...training, ...changes }, createEditTime(timeOfDay));
}

export function editPlan(training, timeOfDay, edit: Parameters<typeof createPlanEdit>[0]) {
  return editTraining(training, timeOfDay, createPlanEdit(edit)(training));
}

/** Returns the data of a 25:00 runner who has just started `program`. */
export function createTrainingData(program = createProgram()) {
  const paceProfile = {
    fiveKSeconds: 1500,
    source: 'typed',
    updatedAt: createEditTime('06:00'),
  } as const;
  return editTraining(createEmptyTrainingData('km'), '06:00', { program, paceProfile });
}

export function findSession({ program }: TrainingData, sessionId) {
  return program.plan.sessions.find(({ id }) => id === sessionId);
}
