import { SQLiteStorage } from 'expo-sqlite/kv-store';
import sortBy from 'lodash/sortBy';
import { type CalendarDate, calendarDateSchema } from '@/core/calendar/calendarDate';
import { runRecordSchema } from '@/core/runs/schema';
import { createOtherAppRuns } from '@/dev/samples/createOtherAppRuns';
import { readStoredValue, writeStoredValue } from '@/dev/state/storage';
import { createFakeHealthStore, type FakeHealthStore } from '@/test/fakes/createFakeHealthStore';

export const HEALTH_DATABASE_NAME = 'health.db';

function loadInstallDate(today: CalendarDate): CalendarDate {
  const installDate = readStoredValue('installDate', calendarDateSchema) ?? today;
  writeStoredValue('installDate', installDate);
  return installDate;
}

/** Returns a fake Health that keeps its workouts. Their routes are too large for `localStorage`. */
export async function loadHealthStore(today: CalendarDate): Promise<FakeHealthStore> {
  const storage = new SQLiteStorage(HEALTH_DATABASE_NAME);
  const healthStore = createFakeHealthStore();
  healthStore.otherRuns.push(...createOtherAppRuns(loadInstallDate(today)));
  const entries = await storage.multiGet(await storage.getAllKeysAsync());
  const runs = entries.map(([, text]) => runRecordSchema.parse(JSON.parse(String(text))));
  for (const run of sortBy(runs, ({ start }) => start)) await healthStore.saveWorkout(run);
  return {
    ...healthStore,
    async saveWorkout(run) {
      const healthId = await healthStore.saveWorkout(run);
      await storage.setItemAsync(run.id, JSON.stringify(run));
      return healthId;
    },
  };
}
