import { completeSessionOfRun } from '@/core/plan/completeSessionOfRun';
import { type TrainingData } from '@/core/sync/trainingData';
import { createScheduleSnapshot } from './createScheduleSnapshot';
import { type Effect } from './protocol/effects';
import { type WatchState } from './state';

/** Returns the training data in which the sessions that were run on this watch are done. */
export function getLocalTrainingData({ trainingData, history }: WatchState): TrainingData {
  const { program, deletedRunIds } = trainingData;
  if (!program) return trainingData;
  const runs = history.savedRuns.filter(({ id }) => !deletedRunIds.includes(id));
  return { ...trainingData, program: runs.reduce(completeSessionOfRun, program) };
}

export function publishSnapshot(state: WatchState): Effect {
  const snapshot = createScheduleSnapshot(getLocalTrainingData(state), state.today);
  return { type: 'publishSnapshot', snapshot };
}
