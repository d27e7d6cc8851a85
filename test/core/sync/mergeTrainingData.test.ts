import { addDays } from '@/core/calendar/calendarDate';
import { completeSession, restoreSession, skipSession } from '@/core/plan/editSession';
import { extendHabitPlan } from '@/core/plan/habitBlocks';
import { moveSession } from '@/core/plan/moveSession';
import { mergeTrainingData } from '@/core/sync/mergeTrainingData';
import { createEmptyTrainingData } from '@/core/sync/trainingData';
import { createIdGenerator } from '@/test/support/ids';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import {
  createTrainingData,
  deleteRun,
  editPlan,
  editTraining,
  findSession,
  rebuildProgram,
  setFiveKTime,
} from '@/test/support/trainingData';

const base = createTrainingData();
const runId = createIdGenerator(1)();
const [firstSession, secondSession, thirdSession] = base.program.plan.sessions.filter(
  ({ kind }) => kind === 'long',
);

/** The day after a long run is a rest day. */
const freeDate = addDays(secondSession.date, 1);

function applyMove(timeOfDay, { id }, date, training = base) {
  return editPlan(training, timeOfDay, (program) =>
    moveSession(program, id, date, PLAN_START_DATE),
  );
}

function applySkip(timeOfDay, { id }) {
  return editPlan(base, timeOfDay, ({ plan }) => skipSession(plan, id));
}

function applyRun(timeOfDay, { id }, sessionRunId = runId) {
  return editPlan(base, timeOfDay, ({ plan }) => completeSession(plan, id, sessionRunId));
}

function listDates(training, sessions) {
  return sessions.map(({ id }) => findSession(training, id).date);
}

describe('edits to one plan', () => {
  it('keeps edits to different sessions', () => {
    const merged = mergeTrainingData(
      applySkip('08:00', firstSession),
      applyRun('09:00', secondSession),
    );
    const statuses = [firstSession, secondSession].map(({ id }) => findSession(merged, id).status);
    expect(statuses).toEqual(['skipped', 'done']);
  });

  it('takes the later edit of one session', () => {
    const merged = mergeTrainingData(
      applySkip('08:00', firstSession),
      applyMove('09:00', firstSession, freeDate),
    );
    expect(findSession(merged, firstSession.id)).toMatchObject({
      status: 'planned',
      date: freeDate,
    });
  });

  it('takes an edit from a slow clock over the edit that its device had seen', () => {
    const skipped = applySkip('12:00', firstSession);
    const restored = editPlan(skipped, '07:00', ({ plan }) =>
      restoreSession(plan, firstSession.id),
    );
    expect(findSession(mergeTrainingData(skipped, restored), firstSession.id).status).toBe(
      'planned',
    );
  });

  it('keeps a session done despite a later skip', () => {
    const merged = mergeTrainingData(
      applyRun('08:00', firstSession),
      applySkip('09:00', firstSession),
    );
    expect(findSession(merged, firstSession.id)).toMatchObject({ status: 'done', runId });
  });

  it('keeps the run of a session that was later marked as done without one', () => {
    const merged = mergeTrainingData(
      applyRun('08:00', firstSession),
      applyRun('09:00', firstSession, null),
    );
    expect(findSession(merged, firstSession.id).runId).toBe(runId);
  });

  it('reopens a session whose run was deleted', () => {
    const completed = applyRun('08:00', firstSession);
    const merged = mergeTrainingData(completed, deleteRun(completed, '09:00', runId));
    expect(findSession(merged, firstSession.id)).toMatchObject({ status: 'planned', runId: null });
  });
});

describe('two moves to one date', () => {
  it('returns the session that was moved first to its old date', () => {
    const merged = mergeTrainingData(
      applyMove('08:00', firstSession, freeDate),
      applyMove('09:00', secondSession, freeDate),
    );
    expect(listDates(merged, [firstSession, secondSession])).toEqual([firstSession.date, freeDate]);
  });

  it('keeps only the later of two swaps', () => {
    const merged = mergeTrainingData(
      applyMove('08:00', firstSession, thirdSession.date),
      applyMove('09:00', secondSession, thirdSession.date),
    );
    expect(listDates(merged, [firstSession, secondSession, thirdSession])).toEqual([
      firstSession.date,
      thirdSession.date,
      secondSession.date,
    ]);
  });

  it('undoes a swap with a session that was done on the other device', () => {
    const merged = mergeTrainingData(
      applyRun('08:00', firstSession),
      applyMove('09:00', secondSession, firstSession.date),
    );
    expect(listDates(merged, [firstSession, secondSession])).toEqual([
      firstSession.date,
      secondSession.date,
    ]);
  });

  it('skips the session that was moved first when its old date is taken', () => {
    const movedTwice = applyMove(
      '08:30',
      thirdSession,
      firstSession.date,
      applyMove('08:00', firstSession, freeDate),
    );
    const merged = mergeTrainingData(movedTwice, applyMove('09:00', secondSession, freeDate));
    expect(findSession(merged, firstSession.id).status).toBe('skipped');
  });
});

describe('different plans', () => {
  it('takes the later plan despite a still later edit of the earlier one', () => {
    const createId = createIdGenerator(2);
    const program = createProgram({ goal: { id: createId(), type: '5k' }, createId });
    const replaced = editTraining(base, '08:00', { program });
    expect(mergeTrainingData(replaced, applyRun('09:00', firstSession)).program).toEqual(program);
  });

  it('keeps a plan deleted', () => {
    const deleted = editTraining(base, '08:00', { program: null });
    expect(mergeTrainingData(deleted, applySkip('09:00', firstSession)).program).toBeNull();
  });

  it('takes nothing from a fresh install', () => {
    expect(mergeTrainingData(createEmptyTrainingData('mi'), base)).toEqual(base);
  });

  it.each([
    ['kept', firstSession],
    ['replaced', thirdSession],
  ])('adds a done session to a rebuilt plan that %s it', (_name, session) => {
    const rebuilt = rebuildProgram(base, '09:00', freeDate, createIdGenerator(2));
    const merged = mergeTrainingData(rebuilt, applyRun('08:00', session));
    const planId = rebuilt.program.plan.id;
    expect(findSession(merged, session.id)).toMatchObject({ status: 'done', runId, planId });
  });
});

describe('habit blocks', () => {
  const habit = createTrainingData(createProgram({ goal: { type: 'habit' } }));

  function extendHabit(today) {
    const program = extendHabitPlan({ program: habit.program, fiveKSeconds: 1500, today });
    return editTraining(habit, '08:00', { program });
  }

  it('keeps one copy of a block that both devices added', () => {
    const merged = mergeTrainingData(extendHabit('2027-01-26'), extendHabit('2027-01-28'));
    expect(merged.program.plan.sessions).toHaveLength(32);
  });

  it('raises the version of a plan that gains the other device’s block', () => {
    const edited = setFiveKTime(setFiveKTime(habit, '08:00', 1400), '09:00', 1300);
    const merged = mergeTrainingData(edited, extendHabit('2027-01-26'));
    expect(merged.program.plan.version).toBe(edited.program.plan.version + 1);
  });

  it('does not restore a block that has expired', () => {
    const extended = extendHabit('2028-06-01');
    expect(mergeTrainingData(extended, habit)).toEqual(extended);
  });
});

describe('paces and settings', () => {
  it('gives a moved session the paces of the other device’s new 5K time', () => {
    const merged = mergeTrainingData(
      setFiveKTime(base, '08:00', 1200),
      applyMove('09:00', firstSession, freeDate),
    );
    expect(findSession(merged, firstSession.id)).toMatchObject({
      date: freeDate,
      steps: [{ paceMin: 288, paceMax: 312 }],
    });
  });

  it('takes a 5K time from a slow clock over the one that its device had seen', () => {
    const merged = mergeTrainingData(base, setFiveKTime(base, '05:00', 1200));
    expect(merged.paceProfile.fiveKSeconds).toBe(1200);
  });

  it('takes the later settings', () => {
    const { settings } = base;
    const earlier = editTraining(base, '08:00', {
      settings: { ...settings, reminderTime: '18:00' },
    });
    const later = editTraining(base, '09:00', { settings: { ...settings, reminderTime: '06:30' } });
    expect(mergeTrainingData(earlier, later).settings.reminderTime).toBe('06:30');
  });
});
