import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { nativeClock } from '@/services/clock/nativeClock';
import { createDatabase } from '@/services/database/createDatabase';
import { openNativeConnection } from '@/services/database/nativeConnection';
import { nativeFiles } from '@/services/files/nativeFiles';
import { nativeHaptics } from '@/services/haptics/nativeHaptics';
import { nativeHealthStore } from '@/services/healthStore/nativeHealthStore';
import { createNativeNotifier } from '@/services/notifier/nativeNotifier';
import { createNativePlanSync } from '@/services/planSync/nativePlanSync';
import { nativeScreenReader } from '@/services/screenReader/nativeScreenReader';
import { type Services } from '@/services/Services';
import { nativeSiri } from '@/services/siri/nativeSiri';
import { nativeSpeech } from '@/services/speech/nativeSpeech';
import { createNativeSystem } from '@/services/system/nativeSystem';
import { NativeTimePicker } from '@/services/timePicker/NativeTimePicker';
import { nativeWatchLink } from '@/services/watchLink/nativeWatchLink';

const services: Services = {
  clock: nativeClock,
  database: createDatabase(openNativeConnection),
  files: nativeFiles,
  haptics: nativeHaptics,
  healthStore: nativeHealthStore,
  notifier: createNativeNotifier(),
  planSync: createNativePlanSync(),
  screenReader: nativeScreenReader,
  siri: nativeSiri,
  speech: nativeSpeech,
  system: createNativeSystem(),
  TimePicker: NativeTimePicker,
  watchLink: nativeWatchLink,
};

function Root(): ReactElement {
  const app = createElement(App, { services });
  return createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app);
}

registerRootComponent(Root);
