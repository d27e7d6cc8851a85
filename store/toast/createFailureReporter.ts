import { getText, type TranslationKey } from '@/i18n';
import { type AppStore } from '@/store/createStore';
import { selectToastMessage, toastDismissed, toastShown } from './toastSlice';

/** For a task that repeats: shows a toast when it starts to fail, and hides it when it recovers. */
export function createFailureReporter(
  store: AppStore,
  messageKey: TranslationKey,
): (hasFailed: boolean) => void {
  const message = getText(messageKey);
  let hadFailed = false;
  return (hasFailed) => {
    const isShown = selectToastMessage(store.getState()) === message;
    if (hasFailed && !hadFailed) store.dispatch(toastShown(message));
    if (!hasFailed && isShown) store.dispatch(toastDismissed());
    hadFailed = hasFailed;
  };
}
