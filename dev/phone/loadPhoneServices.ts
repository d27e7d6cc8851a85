import noop from 'lodash/noop';
import * as z from 'zod/mini';
import { getLocalDate } from '@/core/calendar/timestamp';
import { browserSpeech } from '@/dev/fakes/browserSpeech';
import { BrowserTimePicker } from '@/dev/fakes/BrowserTimePicker';
import { type FakeFiles } from '@/dev/fakes/createFakeFiles';
import {
  createFakeCloud,
  createFakePlanSync,
  type FakePlanSync,
} from '@/dev/fakes/createFakePlanSync';
import { createFakeSiri, type FakeSiri } from '@/dev/fakes/createFakeSiri';
import { createFakeSystem, type FakeSystem } from '@/dev/fakes/createFakeSystem';
import { type FakeWatchLink } from '@/dev/fakes/createFakeWatchLink';
import { type Scenario } from '@/dev/state/scenario';
import { createStorageWriter, readStoredValue } from '@/dev/state/storage';
import { type Clock } from '@/services/clock/Clock';
import { createDatabase } from '@/services/database/createDatabase';
import { openNativeConnection } from '@/services/database/nativeConnection';
import { type Services } from '@/services/Services';
import { type FakeHealthStore } from '@/test/fakes/createFakeHealthStore';
import { connectPermission } from './connectPermission';
import { createPreviewFiles } from './createPreviewFiles';
import { createPreviewNotifier, type PreviewNotifier } from './createPreviewNotifier';
import { createPreviewWatchLink } from './createPreviewWatchLink';
import { loadHealthStore } from './loadHealthStore';

export const APP_DATABASE_NAME = 'app.db';

export interface PhoneServices extends Services {
  files: FakeFiles;
  healthStore: FakeHealthStore;
  notifier: PreviewNotifier;
  planSync: FakePlanSync;
  siri: FakeSiri;
  watchLink: FakeWatchLink;
}

function createPlanSync({ cloud: condition }: Scenario): FakePlanSync {
  const cloud = createFakeCloud(readStoredValue('cloudDocument', z.string()));
  cloud.writes.addListener(createStorageWriter('cloudDocument', () => cloud.text));
  const planSync = createFakePlanSync(cloud);
  planSync.setCondition(condition.getValue());
  condition.addListener(planSync.setCondition);
  return planSync;
}

function createSystem({ health, notifications }: Scenario, openSettings: () => void): FakeSystem {
  const system = createFakeSystem();
  // On a phone, the runner changes a permission in another app and then returns.
  health.addListener(system.enterForeground);
  notifications.addListener(system.enterForeground);
  return {
    ...system,
    logError: console.error,
    openAppSettings: async () => openSettings(),
    openHealthApp: async () => openSettings(),
  };
}

/** Returns the app's services: real SQLite and speech, and fakes that follow `scenario`. */
export async function loadPhoneServices(
  scenario: Scenario,
  clock: Clock,
  openSettings: () => void,
): Promise<PhoneServices> {
  const healthStore = await loadHealthStore(getLocalDate(clock.getNow()));
  return {
    clock,
    database: createDatabase(() => openNativeConnection(APP_DATABASE_NAME)),
    files: createPreviewFiles(),
    haptics: { playHaptic: noop },
    healthStore: connectPermission(healthStore, scenario.health),
    notifier: connectPermission(createPreviewNotifier(), scenario.notifications),
    planSync: createPlanSync(scenario),
    screenReader: { moveFocus: noop },
    siri: createFakeSiri(),
    speech: browserSpeech,
    system: createSystem(scenario, openSettings),
    TimePicker: BrowserTimePicker,
    watchLink: createPreviewWatchLink(scenario),
  };
}
