import { type Unsubscribe } from '@/services/Unsubscribe';
import { type AppStore, type RootState } from '@/store/createStore';

/** Calls `listener` each time `selector` returns another value. */
export function subscribeToSelector(
  store: AppStore,
  selector: (state: RootState) => unknown,
  listener: () => void,
): Unsubscribe {
  let previousValue = selector(store.getState());
  return store.subscribe(() => {
    const value = selector(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener();
  });
}
