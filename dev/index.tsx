import { App } from '@/app/App';
import { nativeClock } from '@/services/clock/nativeClock';
import { createDatabase } from '@/services/database/createDatabase';
import { openNativeConnection } from '@/services/database/nativeConnection';
import { type Services } from '@/services/Services';
import { nativeSpeech } from '@/services/speech/nativeSpeech';
import { createFakeHealthStore } from '@/test/fakes/createFakeHealthStore';
import { registerRootComponent } from 'expo';
import { type ReactElement } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { BrowserTimePicker } from './fakes/BrowserTimePicker';
import { createFakeFiles } from './fakes/createFakeFiles';
import { createFakeNotifier } from './fakes/createFakeNotifier';
import { createFakePlanSync } from './fakes/createFakePlanSync';
import { createFakeSystem } from './fakes/createFakeSystem';
import { createFakeWatchLink } from './fakes/createFakeWatchLink';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const services: Services = {
  clock: nativeClock,
  database: createDatabase(openNativeConnection),
  files: createFakeFiles(),
  haptics: { playHaptic() {} },
  healthStore: createFakeHealthStore('undetermined'),
  notifier: createFakeNotifier('undetermined'),
  planSync: createFakePlanSync(),
  speech: nativeSpeech,
  system: { ...createFakeSystem(), logError: console.error },
  TimePicker: BrowserTimePicker,
  watchLink: createFakeWatchLink(),
};

function Preview(): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

registerRootComponent(Preview);
