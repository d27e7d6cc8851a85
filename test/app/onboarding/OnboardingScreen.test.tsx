import { screen } from '@testing-library/react-native';
import { createFakePlanSync } from '@/dev/fakes/createFakePlanSync';
import { createTestServices } from '@/test/support/createTestServices';
import { chooseGoal, skipOnboarding, typeFiveKTime } from '@/test/support/goalSetup';
import { launchSeededStore } from '@/test/support/launchStore';
import { createProgram } from '@/test/support/plans';
import { pressButton, renderApp, runAndSettle } from '@/test/support/renderApp';

function createFirstLaunchServices() {
  const services = createTestServices();
  services.healthStore.setPermission('undetermined');
  services.notifier.setPermission('undetermined');
  return services;
}

function listPermissions({ healthStore, notifier }) {
  return Promise.all([healthStore.getPermission(), notifier.getPermission()]);
}

it('explains that a watch is needed', async () => {
  await renderApp();
  expect(screen.getByText('You’ll need an Apple Watch')).toBeVisible();
});

it('requests both permissions when the runner agrees', async () => {
  const services = await renderApp(createFirstLaunchServices());
  await pressButton('Get started');
  await pressButton('Allow Health access');
  await pressButton('Turn on reminders');
  expect(await listPermissions(services)).toEqual(['granted', 'granted']);
});

it('requests no permission that the runner skips', async () => {
  const services = await renderApp(createFirstLaunchServices());
  await skipOnboarding();
  expect(await listPermissions(services)).toEqual(['undetermined', 'undetermined']);
});

it('is not shown again after a restart', async () => {
  const services = await renderApp();
  await skipOnboarding();
  await renderApp(services);
  expect(screen.getByText('What are you running for?')).toBeVisible();
});

it('offers the plan that another device put in iCloud', async () => {
  const { services: oldPhone } = await launchSeededStore({ program: createProgram() });
  await renderApp({
    ...createTestServices(),
    planSync: createFakePlanSync(oldPhone.planSync.cloud),
  });
  await skipOnboarding();
  expect(screen.getByText(/We found your plan in iCloud/)).toBeVisible();
});

it('warns before replacing a plan that arrives from iCloud during Goal Setup', async () => {
  const oldPhone = createTestServices();
  const planSync = createFakePlanSync(oldPhone.planSync.cloud);
  await renderApp({ ...createTestServices(), planSync });
  await skipOnboarding();
  await runAndSettle(async () => {
    await launchSeededStore({ program: createProgram() }, oldPhone);
  });

  await chooseGoal('Run more');
  await pressButton('Continue');
  typeFiveKTime('25:00');
  await pressButton('Continue');
  await pressButton('Build my plan');

  expect(screen.getByText('Replaces your 10K plan')).toBeOnTheScreen();
});
