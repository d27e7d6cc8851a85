import { useSyncExternalStore } from 'react';
import { createEmitter } from '@/dev/fakes/createEmitter';
import { type Unsubscribe } from '@/services/Unsubscribe';

export interface Observable<Value> {
  getValue(): Value;
  /** Notifies the listeners unless `value` is the current value. */
  setValue(value: Value): void;
  addListener(listener: (value: Value) => void): Unsubscribe;
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      changes.notifyListeners(value);
    },
    addListener: changes.addListener,
  };
}

export function useObservable<Value>({ addListener, getValue }: Observable<Value>): Value {
  return useSyncExternalStore(addListener, getValue);
}
