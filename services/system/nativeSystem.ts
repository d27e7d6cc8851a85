import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { type Units } from '@/core/format/units';
import { type System } from './System';

function getLocaleUnits(): Units {
  const [{ measurementSystem }] = getLocales();
  return measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km';
}

export function createNativeSystem(): System {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    localeUnits: getLocaleUnits(),
    createId: randomUUID,
    logError: console.error,
    openAppSettings: openSettings,
    async openHealthApp() {
      await openURL('x-apple-health://');
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
  };
}
