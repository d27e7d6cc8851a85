import { getText, type TranslationKey } from '@/i18n';
import { type Services } from '@/services/Services';
import { type AppThunk } from '@/store/createStore';
import { toastShown } from './toastSlice';

/** Returns whether `action` succeeded. A failure is logged, and shown as `failureMessageKey`. */
export function attemptAction(
  action: (services: Services) => Promise<unknown>,
  failureMessageKey: TranslationKey,
): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, services) => {
    try {
      await action(services);
      return true;
    } catch (error) {
      services.system.logError(error);
      dispatch(toastShown(getText(failureMessageKey)));
      return false;
    }
  };
}
