import { selectPendingPaceUpdate } from '@/store/paceUpdate/paceUpdateSlice';
import { acceptPaceUpdate, declinePaceUpdate } from '@/store/paceUpdate/paceUpdateThunks';
import { deleteRun, saveRun } from '@/store/runs/runThunks';
import { createPaceProfileEdit } from '@/store/training/createPaceProfileEdit';
import { selectFiveKSeconds, selectPaceProfile } from '@/store/training/trainingSlice';
import { commitTrainingEdit } from '@/store/training/trainingStorage';
import { executeSql } from '@/test/support/executeSql';
import { launchSeededStore, launchStore } from '@/test/support/launchStore';
import { createRun, createTrialRun } from '@/test/support/runs';

function createFiveKRun(durationS) {
  return createRun({ segments: [{ distanceM: 5000, durationS }] });
}

function getPendingDurationS(store) {
  return selectPendingPaceUpdate(store.getState())?.durationS ?? null;
}

describe('for a 25:00 runner', () => {
  it.each([
    ['a run of 24:55', [createFiveKRun(1495)], 1495],
    ['nothing for a run of 24:56', [createFiveKRun(1496)], null],
    ['a slower trial', [createTrialRun(1600)], 1600],
    ['the faster of two unanswered runs', [createFiveKRun(1400), createFiveKRun(1450)], 1400],
    ['the later of two unanswered trials', [createTrialRun(1400), createTrialRun(1450)], 1450],
    ['a slower trial despite a later easy run', [createTrialRun(1900), createFiveKRun(1800)], 1900],
  ])('offers %s, also after a restart', async (_name, runs, expectedDurationS) => {
    const { store } = await launchSeededStore({ runs });
    expect(getPendingDurationS(store)).toBe(expectedDurationS);
  });
});

it('offers a run that beats the estimate when no 5K time is known', async () => {
  const { store } = await launchSeededStore({ fiveKSeconds: null, runs: [createFiveKRun(1800)] });
  expect(getPendingDurationS(store)).toBe(1800);
});

it('offers nothing for a fast run of 4,990 m', async () => {
  const run = createRun({ segments: [{ distanceM: 4990, durationS: 1200 }] });
  const { store } = await launchSeededStore({ runs: [run] });
  expect(getPendingDurationS(store)).toBeNull();
});

it('withdraws the update of a deleted run', async () => {
  const run = createTrialRun(1440);
  const { store } = await launchSeededStore({ runs: [run] });
  await store.dispatch(deleteRun(run.id));
  expect(getPendingDurationS(store)).toBeNull();
});

it('withdraws an update when a faster time is typed', async () => {
  const { store, services } = await launchSeededStore({ runs: [createFiveKRun(1440)] });
  const edit = createPaceProfileEdit({ fiveKSeconds: 1400, source: 'typed' }, services);
  await store.dispatch(commitTrainingEdit(edit));
  expect(getPendingDurationS(store)).toBeNull();
});

describe('Accept', () => {
  it('stores the time with its source', async () => {
    const { store } = await launchSeededStore({ runs: [createFiveKRun(1440)] });
    await store.dispatch(acceptPaceUpdate());
    expect(selectPaceProfile(store.getState())).toMatchObject({
      fiveKSeconds: 1440,
      source: 'run',
    });
  });

  it('stores 60:00 for a longer trial', async () => {
    const { store } = await launchSeededStore({ runs: [createTrialRun(3900)] });
    await store.dispatch(acceptPaceUpdate());
    expect(selectFiveKSeconds(store.getState())).toBe(3600);
  });

  it('plays one haptic for a double tap', async () => {
    const { store, services } = await launchSeededStore({ runs: [createTrialRun(1440)] });
    await Promise.all([store.dispatch(acceptPaceUpdate()), store.dispatch(acceptPaceUpdate())]);
    expect(services.haptics.playedTypes).toEqual(['success']);
  });

  it('keeps the update when the paces cannot be written', async () => {
    const { store, services } = await launchSeededStore({ runs: [createTrialRun(1440)] });
    await executeSql(
      services,
      `CREATE TRIGGER full_disk BEFORE INSERT ON documents WHEN new.key = 'training'
      BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`,
    );
    await store.dispatch(acceptPaceUpdate());
    const { store: restartedStore } = await launchStore(services);
    expect(getPendingDurationS(restartedStore)).toBe(1440);
  });
});

describe('Decline', () => {
  it('keeps the 5K time', async () => {
    const { store } = await launchSeededStore({ runs: [createTrialRun(1440)] });
    await store.dispatch(declinePaceUpdate());
    expect(selectFiveKSeconds(store.getState())).toBe(1500);
  });

  it('persists after a restart and a second delivery of the run', async () => {
    const run = createTrialRun(1440);
    const { store, services } = await launchSeededStore({ runs: [run] });
    await store.dispatch(declinePaceUpdate());
    const { store: restartedStore } = await launchStore(services);
    await restartedStore.dispatch(saveRun(run));
    expect(getPendingDurationS(restartedStore)).toBeNull();
  });
});
