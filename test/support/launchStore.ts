import { setImmediate } from 'node:timers/promises';
import { createStore } from '@/store/createStore';
import { commitDeviceState } from '@/store/device/deviceStorage';
import { startListeners } from '@/store/listeners/startListeners';
import { saveRun } from '@/store/runs/runThunks';
import { loadStoredData } from '@/store/startup/loadStoredData';
import { commitTrainingEdit } from '@/store/training/trainingStorage';
import { createServicesOn, createTestServices } from './createTestServices';

/** The fakes answer in microtasks, so their work is finished after one turn of the event loop. */
export async function waitUntilIdle() {
  await setImmediate();
}

async function loadStore(services) {
  const store = createStore(services);
  await store.dispatch(loadStoredData());
  return store;
}

/** Fills the database as an earlier launch would have, with onboarding completed. */
export async function seedDatabase(
  services,
  { program = null, fiveKSeconds = 1500, settings = {}, runs = [] } = {},
) {
  const store = await loadStore(services);
  const updatedAt = services.clock.getNow();
  await store.dispatch(commitDeviceState({ hasCompletedOnboarding: true }));
  await store.dispatch(
    commitTrainingEdit((training) => ({
      ...training,
      program,
      paceProfile: fiveKSeconds === null ? null : { fiveKSeconds, source: 'typed', updatedAt },
      settings: { ...training.settings, ...settings },
    })),
  );
  for (const run of runs) await store.dispatch(saveRun(run));
  const [error] = services.system.loggedErrors;
  if (error) throw error;
}

/** Launches the app without its screens. */
export async function launchStore(services = createTestServices()) {
  const store = await loadStore(services);
  const stopListeners = startListeners({ store, services });
  await waitUntilIdle();
  return { store, services, stopListeners };
}

/** Launches the store after onboarding, with the stored `data` that `seedDatabase` accepts. */
export async function launchSeededStore(data = {}, services = createTestServices()) {
  await seedDatabase(services, data);
  return launchStore(services);
}

/** Launches a seeded store at 06:00 on `date`. */
export function launchStoreOn(date: string, data) {
  return launchSeededStore(data, createServicesOn(date));
}

/** Returns the state that the next launch would read from the database of `services`. */
export async function readStoredState(services) {
  const store = await loadStore(services);
  return store.getState();
}
