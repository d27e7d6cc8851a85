import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '@/app/App';
import { createServicesOn, createTestServices } from './createTestServices';
import { seedDatabase, waitUntilIdle } from './launchStore';
import { sqlJs } from './openMemoryConnection';

const PHONE_PORTRAIT = { width: 390, height: 844 };
export const TABLET_LANDSCAPE = { width: 1180, height: 820 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };

/** Runs `action`, then waits for the store, the services and the screens to finish reacting. */
export async function runAndSettle(action = () => {}) {
  await act(async () => {
    await action();
    await waitUntilIdle();
  });
  // Effects of the first render can start more work.
  await act(waitUntilIdle);
}

export async function resizeWindow(size) {
  await runAndSettle(() => Dimensions.set({ window: { ...size, scale: 3, fontScale: 1 } }));
}

/** Launches the whole app. Launching again with the same `services` is a restart. */
export async function renderApp(services = createTestServices(), windowSize = PHONE_PORTRAIT) {
  await cleanupAsync();
  // Loading SQLite takes real time, which `runAndSettle` does not wait for.
  await sqlJs;
  await resizeWindow(windowSize);
  render(<App services={services} />);
  await runAndSettle();
  return services;
}

/** Launches the app after onboarding, with the stored `data` that `seedDatabase` accepts. */
export async function renderSeededApp(data = {}, services = createTestServices(), windowSize?) {
  await seedDatabase(services, data);
  return renderApp(services, windowSize);
}

/** Launches a seeded app at 06:00 on `date`. */
export function renderAppOn(date: string, data, windowSize?) {
  return renderSeededApp(data, createServicesOn(date), windowSize);
}

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  // `press` returns the handler's promise, which stays pending for as long as a service hangs.
  await runAndSettle(() => {
    fireEvent.press(control);
  });
}

export async function pressButton(name) {
  await pressControl('button', name);
}

export async function openTab(name) {
  const tab = await screen.findByLabelText(name);
  await runAndSettle(() => fireEvent.press(tab));
}
