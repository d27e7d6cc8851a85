import { type Observable } from '@/dev/state/observable';
import { type Fault } from '@/dev/state/scenario';
import { type PhoneServices } from './loadPhoneServices';

/** Returns services that fail, or hold their answers, for as long as `fault` names them. */
export function injectFaults(services: PhoneServices, fault: Observable<Fault>): PhoneServices {
  const { database, healthStore, planSync, system, watchLink } = services;

  async function waitUntilCleared(slowFault: Fault): Promise<void> {
    if (fault.getValue() === slowFault) await new Promise(fault.addListener);
  }

  return {
    ...services,
    database: {
      async runTransaction(work) {
        await waitUntilCleared('slowStorage');
        if (fault.getValue() === 'storageError') throw new Error('Injected fault: storageError');
        return database.runTransaction(work);
      },
    },
    healthStore: {
      ...healthStore,
      listRuns: (minKm, maxKm) =>
        waitUntilCleared('slowHealth').then(() => healthStore.listRuns(minKm, maxKm)),
      readRun: (runId) => waitUntilCleared('slowHealth').then(() => healthStore.readRun(runId)),
    },
    planSync: {
      ...planSync,
      pullPlan: () => waitUntilCleared('slowCloud').then(planSync.pullPlan),
    },
    watchLink: {
      ...watchLink,
      sendMessage: (text) => waitUntilCleared('slowWatch').then(() => watchLink.sendMessage(text)),
    },
    system: {
      ...system,
      // Settings reads the version while it renders.
      get appVersion(): string {
        if (fault.getValue() === 'crash') throw new Error('Injected fault: crash');
        return system.appVersion;
      },
    },
  };
}
