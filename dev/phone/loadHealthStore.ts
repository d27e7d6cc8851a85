import { type CalendarDate } from '@/core/calendar/calendarDate';
import { runRecordSchema } from '@/core/runs/schema';
import { createFakeHealthStore, type FakeHealthStore } from '@/test/fakes/createFakeHealthStore';
import { SQLiteStorage } from 'expo-sqlite/kv-store';
import { createOtherAppRuns } from '@/dev/samples/createOtherAppRuns';

export const HEALTH_DATABASE_NAME = 'health.db';

/** Returns a fake Health that keeps its workouts. Their routes are too large for `localStorage`. */
export async function loadHealthStore(today: CalendarDate): Promise<FakeHealthStore> {
  const storage = new SQLiteStorage(HEALTH_DATABASE_NAME);
  const healthStore = createFakeHealthStore();
  healthStore.otherRuns.push(...createOtherAppRuns(today));
  for (const runId of await storage.getAllKeysAsync()) {
    const text = await storage.getItemAsync(runId);
    if (text !== null) await healthStore.saveWorkout(runRecordSchema.parse(JSON.parse(text)));
  }
  return {
    ...healthStore,
    async saveWorkout(run) {
      const healthId = await healthStore.saveWorkout(run);
      await storage.setItemAsync(run.id, JSON.stringify(run));
      return healthId;
    },
  };
}
