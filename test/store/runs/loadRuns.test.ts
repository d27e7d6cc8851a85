import { completeSession } from '@/core/plan/editSession';
import { loadNextRunPage } from '@/store/runs/loadRuns';
import { selectLoadedRuns, selectRunById } from '@/store/runs/runsSlice';
import { deleteRun } from '@/store/runs/runThunks';
import { selectRunMonths } from '@/store/runs/selectRunMonths';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { commitTrainingEdit } from '@/store/training/trainingStorage';
import { executeSql } from '@/test/support/executeSql';
import { launchSeededStore, launchStore, waitUntilIdle } from '@/test/support/launchStore';
import { createProgram } from '@/test/support/plans';
import { createDailyRuns } from '@/test/support/runs';

function listShownRunIds(store) {
  return selectRunMonths(store.getState()).flatMap((month) => month.data.map((run) => run.id));
}

describe('loading', () => {
  const runs = createDailyRuns(70);
  const runIds = runs.map((run) => run.id);

  it('lists one page at launch', async () => {
    const { store } = await launchSeededStore({ runs });
    expect(listShownRunIds(store)).toEqual(runIds.slice(0, 30));
  });

  it('lists every run once when one is deleted between pages', async () => {
    const { store } = await launchSeededStore({ runs });
    await store.dispatch(loadNextRunPage());
    await store.dispatch(deleteRun(runIds[0]));
    await store.dispatch(loadNextRunPage());
    expect(listShownRunIds(store)).toEqual(runIds.slice(1));
  });

  it('totals a whole month of which only a part is listed', async () => {
    const { store } = await launchSeededStore({ runs });
    const december = selectRunMonths(store.getState())[1];
    expect(december.data).toHaveLength(20);
    expect(december.total).toEqual({ runCount: 31, distanceM: 31_000 });
  });

  it('loads every run of the last 30 days, also beyond the first page', async () => {
    const { store } = await launchSeededStore({
      runs: [...createDailyRuns(30), ...createDailyRuns(30)],
    });
    expect(selectLoadedRuns(store.getState())).toHaveLength(60);
  });

  it('loads an old run as soon as a session links to it', async () => {
    const { store } = await launchSeededStore({ program: createProgram(), runs });
    const edit = createPlanEdit(({ plan }) =>
      completeSession(plan, plan.sessions[0].id, runIds[69]),
    );
    await store.dispatch(commitTrainingEdit(edit));
    await waitUntilIdle();
    expect(selectRunById(store.getState(), runIds[69])).toMatchObject({ distanceM: 1000 });
  });

  it('reads no samples at launch or for a page', async () => {
    const { services } = await launchSeededStore({ runs });
    await executeSql(services, 'DROP TABLE run_details');
    const { store } = await launchStore(services);
    await store.dispatch(loadNextRunPage());
    expect(listShownRunIds(store)).toHaveLength(60);
    expect(services.system.loggedErrors).toEqual([]);
  });
});
