import { skipSession } from '@/core/plan/editSession';
import { updatePlanPaces } from '@/core/plan/updatePaces';
import { PLAN_START_DATE } from '@/test/support/plans';
import {
  createEditTime,
  createTrainingData,
  editPlan,
  editTraining,
} from '@/test/support/trainingData';

const training = createTrainingData();
const sessionId = training.program.plan.sessions[1].id;

function skipSessionAt(timeOfDay) {
  return editPlan(training, timeOfDay, ({ plan }) => skipSession(plan, sessionId));
}

it('records the time of the edited session only', () => {
  expect(skipSessionAt('09:00').editTimes).toEqual({
    program: createEditTime('06:00'),
    settings: null,
    sessions: { [sessionId]: createEditTime('09:00') },
  });
});

it('raises the plan version with an edit', () => {
  expect(skipSessionAt('09:00').program.plan.version).toBe(2);
});

it('timestamps an edit after the latest known one when the clock is behind', () => {
  expect(skipSessionAt('05:00').editTimes.sessions[sessionId]).toBe(
    '2027-01-04T06:00:00.001-05:00',
  );
});

it('does not count new paces as an edit of a session', () => {
  const edited = editPlan(training, '09:00', ({ plan }) =>
    updatePlanPaces(plan, 1400, PLAN_START_DATE),
  );
  expect(edited.editTimes.sessions).toEqual({});
});

it('leaves a tombstone and no session times for a deleted plan', () => {
  const { editTimes } = editTraining(skipSessionAt('09:00'), '10:00', { program: null });
  expect(editTimes).toEqual({ program: createEditTime('10:00'), settings: null, sessions: {} });
});
