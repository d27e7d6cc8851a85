import { completeSession } from '@/core/plan/editSession';
import { selectLoadedRuns, selectRunById, selectRunCount } from '@/store/runs/runsSlice';
import { deleteRun, loadRunRecord, saveRun } from '@/store/runs/runThunks';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { selectSessionById } from '@/store/training/planSelectors';
import { updateFiveKTime } from '@/store/training/settingsThunks';
import { commitTrainingEdit } from '@/store/training/trainingStorage';
import { createTestServices } from '@/test/support/createTestServices';
import { executeSql } from '@/test/support/executeSql';
import { launchSeededStore, waitUntilIdle } from '@/test/support/launchStore';
import { createProgram, findSessionOn } from '@/test/support/plans';
import { createRun, createRunOn } from '@/test/support/runs';

const program = createProgram();
const [missedSession] = program.plan.sessions;
const sessionRun = createRunOn(missedSession.date, 1000, { sessionId: missedSession.id });

function getSession(store) {
  return selectSessionById(store.getState(), missedSession.id);
}

function linkSession(runId) {
  return commitTrainingEdit(
    createPlanEdit(({ plan }) => completeSession(plan, missedSession.id, runId)),
  );
}

describe('saveRun', () => {
  it('stores every field of the run', async () => {
    const run = createRun({ healthId: 'workout-1', cues: [{ elapsedS: 3, text: `Let's "go";` }] });
    const { store } = await launchSeededStore({ runs: [run] });
    expect(await store.dispatch(loadRunRecord(run.id))).toEqual(run);
  });

  it('stores a run that arrives twice only once', async () => {
    const { store } = await launchSeededStore();
    await Promise.all([store.dispatch(saveRun(sessionRun)), store.dispatch(saveRun(sessionRun))]);
    expect(selectRunCount(store.getState())).toBe(1);
  });

  it('completes a session whose day has passed', async () => {
    const { store } = await launchSeededStore({ program });
    await store.dispatch(saveRun(sessionRun));
    expect(getSession(store)).toMatchObject({ status: 'done', runId: sessionRun.id });
  });

  it('moves a session that was run a day early to the date of the run', async () => {
    const { id } = findSessionOn(program, '2027-01-10');
    const { store } = await launchSeededStore({ program });
    await store.dispatch(saveRun(createRunOn('2027-01-09', 5000, { sessionId: id })));
    expect(selectSessionById(store.getState(), id)).toMatchObject({
      date: '2027-01-09',
      status: 'done',
    });
  });

  it('completes a session whose plan arrives after the run', async () => {
    const { store } = await launchSeededStore({ runs: [sessionRun] });
    await store.dispatch(commitTrainingEdit((training) => ({ ...training, program })));
    await waitUntilIdle();
    expect(getSession(store)).toMatchObject({ status: 'done', runId: sessionRun.id });
  });

  it('stores nothing when the session cannot be written', async () => {
    const { store, services } = await launchSeededStore({ program });
    await executeSql(services, 'DROP TABLE documents');
    await expect(store.dispatch(saveRun(sessionRun))).rejects.toThrow('no such table');
    expect(await store.dispatch(loadRunRecord(sessionRun.id))).toBeNull();
    expect(selectLoadedRuns(store.getState())).toEqual([]);
  });
});

describe('the session of a run', () => {
  it('is null after the plan is deleted', async () => {
    const { store } = await launchSeededStore({ program, runs: [sessionRun] });
    await store.dispatch(commitTrainingEdit((training) => ({ ...training, program: null })));
    expect(selectRunById(store.getState(), sessionRun.id)).toMatchObject({ sessionId: null });
    expect(await store.dispatch(loadRunRecord(sessionRun.id))).toMatchObject({ sessionId: null });
  });

  it('is the session that a Quick Start was marked for', async () => {
    const run = createRunOn(missedSession.date);
    const { store } = await launchSeededStore({ program, runs: [run] });
    await store.dispatch(linkSession(run.id));
    expect(selectRunById(store.getState(), run.id)?.sessionId).toBe(missedSession.id);
  });
});

describe('deleteRun', () => {
  it('reopens the session of the run', async () => {
    const { store } = await launchSeededStore({ program, runs: [sessionRun] });
    await store.dispatch(deleteRun(sessionRun.id));
    expect(getSession(store)).toMatchObject({ status: 'planned', runId: null });
  });

  it('gives today’s reopened session the current paces', async () => {
    const services = createTestServices({ now: sessionRun.start });
    const { store } = await launchSeededStore({ program, runs: [sessionRun] }, services);
    await store.dispatch(updateFiveKTime({ fiveKSeconds: 1200, source: 'typed' }));
    await store.dispatch(deleteRun(sessionRun.id));
    expect(getSession(store)?.steps[0]).toMatchObject({ paceMin: 300, paceMax: 324 });
  });

  it('gives the session to another run that was recorded for it', async () => {
    const secondRun = createRunOn(missedSession.date, 3000, { sessionId: missedSession.id });
    const { store } = await launchSeededStore({ program, runs: [sessionRun, secondRun] });
    await store.dispatch(deleteRun(sessionRun.id));
    await waitUntilIdle();
    expect(getSession(store)).toMatchObject({ status: 'done', runId: secondRun.id });
  });

  it('keeps the run deleted when the watch sends it again', async () => {
    const { store } = await launchSeededStore({ runs: [sessionRun] });
    await store.dispatch(deleteRun(sessionRun.id));
    await store.dispatch(saveRun(sessionRun));
    expect(await store.dispatch(loadRunRecord(sessionRun.id))).toBeNull();
  });

  it('is applied for a tombstone from another device', async () => {
    const { store } = await launchSeededStore({ runs: [sessionRun] });
    const deletedRunIds = [sessionRun.id];
    await store.dispatch(commitTrainingEdit((training) => ({ ...training, deletedRunIds })));
    await waitUntilIdle();
    expect(selectLoadedRuns(store.getState())).toEqual([]);
    expect(await store.dispatch(loadRunRecord(sessionRun.id))).toBeNull();
  });
});
