import mapValues from 'lodash/mapValues';
import { createDatabase } from '@/services/database/createDatabase';
import { listRunIds, loadRunRecord } from '@/store/runs/runThunks';
import { createTestServices } from '@/test/support/createTestServices';
import { launchStore, seedDatabase, waitUntilIdle } from '@/test/support/launchStore';
import { openMemoryConnection } from '@/test/support/openMemoryConnection';

interface AppProcess {
  remainingCallCount: number;
}

/** Simulates a kill: once `remainingCallCount` is used up, every call fails without an effect. */
function limitCalls<Methods extends object>(methods: Methods, appProcess: AppProcess) {
  return mapValues(methods as Record<string, Function>, (method) => async (...parameters) => {
    appProcess.remainingCallCount -= 1;
    if (appProcess.remainingCallCount < 0) throw new Error('The phone app was killed');
    return method(...parameters);
  }) as Methods;
}

/** Runs the phone's real store on a database and an inbox that outlive the app's process. */
export async function createFaultyPhone(sendToWatch: (text: string) => void) {
  const connection = await openMemoryConnection();
  const services = { ...createTestServices(), database: createDatabase(async () => connection) };
  const { watchLink } = services;
  const { sendMessage, deleteInboxMessage } = watchLink;
  watchLink.subscribeToDeliveries(sendToWatch);
  await seedDatabase(services);

  async function launchApp() {
    const appProcess = { remainingCallCount: Infinity };
    const launch = await launchStore({
      ...services,
      database: createDatabase(async () => limitCalls(connection, appProcess)),
      watchLink: { ...watchLink, ...limitCalls({ sendMessage, deleteInboxMessage }, appProcess) },
    });
    return { ...launch, appProcess };
  }

  let app = await launchApp();
  return {
    /** Delivers `text`, and kills the app after `callCount` database or link calls. */
    async receiveMessage(text: string, callCount = Infinity) {
      app.appProcess.remainingCallCount = callCount;
      watchLink.receiveMessage(text);
      await waitUntilIdle();
      if (app.appProcess.remainingCallCount >= 0) {
        app.appProcess.remainingCallCount = Infinity;
        return;
      }
      app.stopListeners();
      // SQLite discards the open transaction of a dead process. The savepoint opens one if needed.
      await connection.executeScript('SAVEPOINT killed; ROLLBACK');
      app = await launchApp();
    },
    async listRuns() {
      const runIds = await app.store.dispatch(listRunIds());
      return Promise.all(runIds.map((runId) => app.store.dispatch(loadRunRecord(runId))));
    },
    stopApp: () => app.stopListeners(),
  };
}
