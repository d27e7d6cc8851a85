import { extendHabitPlan } from '@/core/plan/habitBlocks';
import { type TrainingData } from '@/core/sync/trainingData';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type AppThunk } from '@/store/createStore';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { startBackgroundTask } from '@/store/listeners/startBackgroundTask';
import { createFailureReporter } from '@/store/toast/createFailureReporter';
import { selectFiveKSeconds, selectProgram } from './trainingSlice';
import { writeTrainingEdit } from './trainingStorage';

function addDueBlock(): AppThunk<Promise<void>> {
  return (dispatch, getState, { database }) => {
    function extendPlan(training: TrainingData): TrainingData {
      if (training.program === null) return training;
      const program = extendHabitPlan({
        program: training.program,
        fiveKSeconds: selectFiveKSeconds(getState()),
        today: selectToday(getState()),
      });
      return program === training.program ? training : { ...training, program };
    }
    return database.runTransaction((transaction) =>
      dispatch(writeTrainingEdit(transaction, extendPlan)),
    );
  };
}

/** Adds the next block to a habit plan when it is due. */
export function startHabitRollover(context: ListenerContext): Unsubscribe[] {
  return startBackgroundTask(context, {
    thunk: addDueBlock(),
    selectors: [selectToday, (state) => selectProgram(state)?.plan.id],
    onSettled: createFailureReporter(context.store, 'plan.updateFailed'),
  });
}
