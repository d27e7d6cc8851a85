import { calendarDateSchema } from '@/core/calendar/calendarDate';
import { deleteDatabaseAsync } from 'expo-sqlite';
import * as z from 'zod/mini';
import { HEALTH_DATABASE_NAME } from './phone/loadHealthStore';
import {
  APP_DATABASE_NAME,
  loadPhoneServices,
  type PhoneServices,
} from './phone/loadPhoneServices';
import { installSample } from './samples/installSample';
import { SAMPLES } from './samples/samples';
import { createPreviewClock, type PreviewClock } from './state/createPreviewClock';
import { createObservable, type Observable } from './state/observable';
import { parseParameter } from './state/parseParameter';
import { createScenario, type Scenario } from './state/scenario';
import { clearStoredValues } from './state/storage';

/** The simulated devices and the conditions around them. They live as long as the page. */
export interface Preview {
  scenario: Scenario;
  clock: PreviewClock;
  services: PhoneServices;
  isSettingsAppOpen: Observable<boolean>;
}

async function eraseDevices(): Promise<void> {
  clearStoredValues();
  await deleteDatabaseAsync(APP_DATABASE_NAME);
  await deleteDatabaseAsync(HEALTH_DATABASE_NAME);
}

/** Restores the last visit and applies the URL parameters to it. */
export async function startPreview(): Promise<Preview> {
  const urlQuery = new URLSearchParams(location.search);
  // Without its parameters, a reload continues this visit instead of starting over.
  history.replaceState(null, '', location.pathname);
  const sampleName = parseParameter(urlQuery, 'sample', z.enum(Object.keys(SAMPLES)));
  const date = parseParameter(urlQuery, 'date', calendarDateSchema);
  const sample = sampleName === undefined ? undefined : SAMPLES[sampleName];
  if (sample) await eraseDevices();

  const query = new URLSearchParams({ ...sample?.parameters, ...Object.fromEntries(urlQuery) });
  const scenario = createScenario(query);
  const clock = createPreviewClock();
  if (date) clock.setDate(date);
  const isSettingsAppOpen = createObservable(false);
  const services = await loadPhoneServices(scenario, clock, () => isSettingsAppOpen.setValue(true));
  if (sample) await installSample(sample, services);
  return { scenario, clock, services, isSettingsAppOpen };
}
