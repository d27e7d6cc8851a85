import { reopenSessionOfRun } from '@/core/plan/editSession';
import { rebuildPlan } from '@/core/plan/rebuildPlan';
import { updatePlanPaces } from '@/core/plan/updatePaces';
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

export function deleteRun(training, timeOfDay, runId) {
  const { program } = createPlanEdit(({ plan }) => reopenSessionOfRun(plan, runId))(training);
  const deletedRunIds = [...training.deletedRunIds, runId];
  return editTraining(training, timeOfDay, { program, deletedRunIds });
}

function createPaceProfile(fiveKSeconds, timeOfDay) {
  return { fiveKSeconds, source: 'typed', updatedAt: createEditTime(timeOfDay) } as const;
}

export function setFiveKTime(training, timeOfDay, fiveKSeconds) {
  const edit = createPlanEdit(({ plan }) => updatePlanPaces(plan, fiveKSeconds, PLAN_START_DATE));
  const paceProfile = createPaceProfile(fiveKSeconds, timeOfDay);
  return editTraining(training, timeOfDay, { ...edit(training), paceProfile });
}

export function rebuildProgram(training, timeOfDay, today, createId) {
  const { fiveKSeconds } = training.paceProfile;
  const request = { program: training.program, fiveKSeconds, longestRecentRunM: 5000 };
  return editTraining(training, timeOfDay, {
    program: rebuildPlan({ ...request, today, createId }),
  });
}

/** Returns the data of a 25:00 runner who has just started `program`. */
export function createTrainingData(program = createProgram()) {
  const paceProfile = createPaceProfile(1500, '06:00');
  return editTraining(createEmptyTrainingData('km'), '06:00', { program, paceProfile });
}

export function findSession({ program }: TrainingData, sessionId) {
  return program.plan.sessions.find(({ id }) => id === sessionId);
}
