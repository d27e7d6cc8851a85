import { deleteDatabaseAsync } from 'expo-sqlite';
import { getErrorMessage } from 'react-error-boundary';
import * as z from 'zod/mini';
import { calendarDateSchema } from '@/core/calendar/calendarDate';
import { timeOfDaySchema } from '@/core/calendar/timestamp';
import { injectFaults } from './phone/injectFaults';
import { HEALTH_DATABASE_NAME } from './phone/loadHealthStore';
import {
  APP_DATABASE_NAME,
  loadPhoneServices,
  type PhoneServices,
} from './phone/loadPhoneServices';
import { installSample } from './samples/installSample';
import { type Sample, SAMPLES } from './samples/samples';
import { acquireTabLock } from './state/acquireTabLock';
import { createPreviewClock, type PreviewClock } from './state/createPreviewClock';
import { createObservable, type Observable } from './state/observable';
import { parseParameter } from './state/parseParameter';
import { createScenario, type Scenario } from './state/scenario';
import { clearStoredValues } from './state/storage';
import { type SimulatedWatch, startSimulatedWatch } from './watch/simulator/startSimulatedWatch';

/** What the phone's screen shows. Only a narrow window shows the simulator there. */
type Foreground = 'app' | 'settings' | 'simulator';

/** The simulated devices and the conditions around them. They live as long as the page. */
export interface Preview {
  scenario: Scenario;
  clock: PreviewClock;
  services: PhoneServices;
  watch: SimulatedWatch;
  foreground: Observable<Foreground>;
}

declare global {
  interface Window {
    /** Shared with the phone's iframe, which has the same origin, and with Playwright. */
    preview: Preview;
  }
}

export type PreviewStartup =
  | { status: 'loading' | 'blocked' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; preview: Preview };

async function eraseDevices(): Promise<void> {
  clearStoredValues();
  await deleteDatabaseAsync(APP_DATABASE_NAME);
  await deleteDatabaseAsync(HEALTH_DATABASE_NAME);
}

function readUrlParameters(): { sample?: Sample; query: URLSearchParams } {
  const urlQuery = new URLSearchParams(location.search);
  const sampleName = parseParameter(urlQuery, 'sample', z.enum(Object.keys(SAMPLES)));
  const sample = sampleName === undefined ? undefined : SAMPLES[sampleName];
  const query = new URLSearchParams({ ...sample?.parameters, ...Object.fromEntries(urlQuery) });
  return { sample, query };
}

/** Restores the last visit and applies the URL parameters to it. */
async function loadPreview(): Promise<Preview> {
  const { sample, query } = readUrlParameters();
  const date = parseParameter(query, 'date', calendarDateSchema);
  const time = parseParameter(query, 'time', timeOfDaySchema);
  if (sample) await eraseDevices();

  const scenario = createScenario(query);
  const clock = createPreviewClock();
  if (date) clock.setDate(date);
  if (time) clock.setTime(time);
  const foreground = createObservable<Foreground>('app');
  const services = await loadPhoneServices(scenario, clock, () => foreground.setValue('settings'));
  if (sample) await installSample(sample, services);
  const watch = startSimulatedWatch(scenario, clock, services);
  // Without the parameters, a reload continues this visit instead of starting over.
  history.replaceState(null, '', location.pathname);
  return { scenario, clock, services: injectFaults(services, scenario.fault), watch, foreground };
}

export function startPreview(): Observable<PreviewStartup> {
  const startup = createObservable<PreviewStartup>({ status: 'loading' });
  acquireTabLock(() => startup.setValue({ status: 'blocked' }))
    .then(loadPreview)
    .then((preview) => {
      window.preview = preview;
      startup.setValue({ status: 'ready', preview });
    })
    .catch((error) =>
      startup.setValue({ status: 'failed', message: getErrorMessage(error) ?? '' }),
    );
  return startup;
}
