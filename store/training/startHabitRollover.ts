import { extendHabitPlan } from '@/core/plan/habitBlocks';
import { type Unsubscribe } from '@/services/Unsubscribe';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type ListenerContext } from '@/store/listeners/ListenerContext';
import { subscribeToSelector } from '@/store/listeners/subscribeToSelector';
import { selectFiveKSeconds, selectProgram } from './trainingSlice';
import { commitTrainingEdit } from './trainingStorage';

/** Adds the next block to a habit plan when it is due. */
export function startHabitRollover({ store }: ListenerContext): Unsubscribe[] {
  function addDueBlock(): void {
    store.dispatch(
      commitTrainingEdit((training) => {
        if (training.program === null) return training;
        const program = extendHabitPlan({
          program: training.program,
          fiveKSeconds: selectFiveKSeconds(store.getState()),
          today: selectToday(store.getState()),
        });
        return program === training.program ? training : { ...training, program };
      }),
    );
  }
  addDueBlock();
  return [
    subscribeToSelector(store, selectToday, addDueBlock),
    subscribeToSelector(store, (state) => selectProgram(state)?.plan.id, addDueBlock),
  ];
}
