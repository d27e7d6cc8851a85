import throttle from 'lodash/throttle';
import type * as z from 'zod/mini';
import { createObservable, type Observable } from './observable';

const KEY_PREFIX = 'pacenote.';
const WRITE_INTERVAL_MS = 1000;

/** Returns undefined when nothing is stored for `key`, or a value that `schema` rejects. */
export function readStoredValue<Value>(
  key: string,
  schema: z.ZodMiniType<Value>,
): Value | undefined {
  const text = localStorage.getItem(KEY_PREFIX + key);
  return text === null ? undefined : schema.safeParse(JSON.parse(text)).data;
}

export function writeStoredValue(key: string, value: unknown): void {
  localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
}

/** Returns a function to call after each change. The last change is stored before a reload. */
export function createStorageWriter(key: string, getValue: () => unknown): () => void {
  const requestWrite = throttle(() => writeStoredValue(key, getValue()), WRITE_INTERVAL_MS);
  window.addEventListener('pagehide', requestWrite.flush);
  return requestWrite;
}

export function createStoredObservable<Value>(
  key: string,
  schema: z.ZodMiniType<Value>,
  defaultValue: NoInfer<Value>,
): Observable<Value> {
  const observable = createObservable(readStoredValue(key, schema) ?? defaultValue);
  observable.addListener(createStorageWriter(key, observable.getValue));
  return observable;
}

/** Other projects may have used this localhost origin, so only the preview's keys are removed. */
export function clearStoredValues(): void {
  const keys = Object.keys(localStorage).filter((key) => key.startsWith(KEY_PREFIX));
  keys.forEach((key) => localStorage.removeItem(key));
}
