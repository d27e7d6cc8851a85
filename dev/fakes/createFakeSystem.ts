import { v4 as createUuid } from 'uuid';
import { version } from '@/package.json';
import { type System } from '@/services/system/System';
import { createEmitter } from './createEmitter';

export interface FakeSystem extends System {
  loggedErrors: unknown[];
  openedApps: ('settings' | 'health')[];
  enterForeground(): void;
}

export function createFakeSystem(): FakeSystem {
  const foreground = createEmitter();
  const loggedErrors: unknown[] = [];
  const openedApps: FakeSystem['openedApps'] = [];
  return {
    appVersion: version,
    localeUnits: 'km',
    createId: () => createUuid(),
    logError: (error) => loggedErrors.push(error),
    async openAppSettings() {
      openedApps.push('settings');
    },
    async openHealthApp() {
      openedApps.push('health');
    },
    subscribeToForeground: foreground.addListener,
    loggedErrors,
    openedApps,
    enterForeground: foreground.notifyListeners,
  };
}
