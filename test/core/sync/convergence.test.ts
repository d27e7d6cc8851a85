import fc from 'fast-check';
import uniq from 'lodash/uniq';
import { addDays } from '@/core/calendar/calendarDate';
import { completeSession, restoreSession, skipSession } from '@/core/plan/editSession';
import { extendHabitPlan } from '@/core/plan/habitBlocks';
import { moveSession } from '@/core/plan/moveSession';
import { updatePlanPaces } from '@/core/plan/updatePaces';
import { mergeTrainingData } from '@/core/sync/mergeTrainingData';
import { type TrainingData } from '@/core/sync/trainingData';
import { createIdGenerator } from '@/test/support/ids';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import {
  createTrainingData,
  deleteRun,
  editPlan,
  editTraining,
  rebuildProgram,
  setFiveKTime,
} from '@/test/support/trainingData';

const base = createTrainingData(createProgram({ goal: { type: 'habit' } }));

const EDIT_TYPES = [
  'move',
  'move',
  'skip',
  'restore',
  'run',
  'deleteRun',
  'fiveKTime',
  'settings',
  'extend',
  'rebuild',
] as const;

// The ranges are small, so that edits often concern the same session, date and instant.
const editArbitrary = fc.record({
  type: fc.constantFrom(...EDIT_TYPES),
  timeOfDay: fc.constantFrom('05:00', '08:00', '09:00'),
  sessionIndex: fc.nat(3),
  dayIndex: fc.nat(6),
});

function applyEdit(training: TrainingData, edit, createId): TrainingData {
  const { type, timeOfDay, sessionIndex, dayIndex } = edit;
  const { program, paceProfile, settings } = training;
  const { id, runId } = program.plan.sessions[sessionIndex];
  const date = addDays(PLAN_START_DATE, dayIndex);
  switch (type) {
    case 'move':
      return editPlan(training, timeOfDay, () => moveSession(program, id, date, PLAN_START_DATE));
    case 'skip':
      return editPlan(training, timeOfDay, ({ plan }) => skipSession(plan, id));
    case 'restore':
      return editPlan(training, timeOfDay, ({ plan }) => restoreSession(plan, id));
    case 'run':
      return editPlan(training, timeOfDay, ({ plan }) => completeSession(plan, id, createId()));
    case 'deleteRun':
      return runId ? deleteRun(training, timeOfDay, runId) : training;
    case 'fiveKTime':
      return setFiveKTime(training, timeOfDay, 1200 + dayIndex * 60);
    case 'settings':
      return editTraining(training, timeOfDay, {
        settings: { ...settings, reminderTime: `0${dayIndex}:00` },
      });
    case 'extend': {
      const request = { program, ...paceProfile, today: addDays(date, 25) };
      return editTraining(training, timeOfDay, { program: extendHabitPlan(request) });
    }
    case 'rebuild':
      return rebuildProgram(training, timeOfDay, date, createId);
  }
}

function applyEdits(training, edits, idPrefix): TrainingData {
  const createId = createIdGenerator(idPrefix);
  return edits.reduce((current, edit) => applyEdit(current, edit, createId), training);
}

/** Calls `assertion` with the data of two devices that shared some edits and then went offline. */
function assertForOfflineDevices(assertion: (left: TrainingData, right: TrainingData) => void) {
  const editsArbitrary = fc.array(editArbitrary, { maxLength: 6 });
  fc.assert(
    fc.property(
      editsArbitrary,
      editsArbitrary,
      editsArbitrary,
      (sharedEdits, leftEdits, rightEdits) => {
        const sharedData = applyEdits(base, sharedEdits, 1);
        assertion(applyEdits(sharedData, leftEdits, 2), applyEdits(sharedData, rightEdits, 3));
      },
    ),
  );
}

it('gives both devices the same data', () => {
  assertForOfflineDevices((left, right) => {
    expect(mergeTrainingData(left, right)).toEqual(mergeTrainingData(right, left));
  });
});

it('changes nothing when the result is merged again', () => {
  assertForOfflineDevices((left, right) => {
    const merged = mergeTrainingData(left, right);
    for (const other of [left, right, merged]) {
      expect(mergeTrainingData(other, merged)).toEqual(merged);
    }
  });
});

it('loses no done session unless its run was deleted', () => {
  assertForOfflineDevices((left, right) => {
    const merged = mergeTrainingData(left, right);
    function listDoneIds({ program }: TrainingData) {
      return program.plan.sessions
        .filter(({ status, runId }) => status === 'done' && !merged.deletedRunIds.includes(runId))
        .map(({ id }) => id);
    }
    expect(new Set(listDoneIds(merged))).toEqual(new Set([left, right].flatMap(listDoneIds)));
  });
});

it('plans at most one session a date', () => {
  assertForOfflineDevices((left, right) => {
    const { sessions } = mergeTrainingData(left, right).program.plan;
    const dates = sessions.filter(({ status }) => status === 'planned').map(({ date }) => date);
    expect(dates).toEqual(uniq(dates));
  });
});

it('gives the planned sessions the paces of the winning 5K time', () => {
  assertForOfflineDevices((left, right) => {
    const { program, paceProfile } = mergeTrainingData(left, right);
    const { plan } = program;
    expect(updatePlanPaces(plan, paceProfile.fiveKSeconds, PLAN_START_DATE)).toBe(plan);
  });
});
