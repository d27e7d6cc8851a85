import { screen } from '@testing-library/react-native';
import { saveRun } from '@/store/runs/runThunks';
import { launchStore } from '@/test/support/launchStore';
import { createProgram } from '@/test/support/plans';
import { openTab, pressButton, renderApp, renderSeededApp } from '@/test/support/renderApp';
import { createTrialRun } from '@/test/support/runs';

const program = createProgram();

it.each([
  ['a best time', { program }, 1440, 'New 5K best'],
  ['a first trial', { program, fiveKSeconds: null }, 1800, /fit the rest of your plan/],
  ['a slower trial', { program }, 1560, 'Slower this time'],
  ['an equal trial', { program }, 1500, /Your paces still fit/],
  ['a trial over 60:00', { program }, 3720, /Paces start from a 60:00 5K/],
  ['a trial without a plan', {}, 1440, /Quick Start and your next plan/],
])('explains %s', async (_name, data, durationS, expectedText) => {
  await renderSeededApp({ ...data, runs: [createTrialRun(durationS)] });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(['Accept', 'Decline'])('closes after %s', async (answer) => {
  await renderSeededApp({ runs: [createTrialRun(1440)] });
  await pressButton(answer);
  expect(screen.queryByText('You got faster')).toBeNull();
});

it('can be reopened from Runs after it is closed without an answer', async () => {
  await renderSeededApp({ runs: [createTrialRun(1440)] });
  await pressButton('Close');
  expect(screen.queryByText('You got faster')).toBeNull();
  await openTab('Runs');
  await pressButton(/You ran a 24:00 5K/);
  expect(screen.getByText('You got faster')).toBeOnTheScreen();
});

it('waits until onboarding is completed', async () => {
  const { store, services, stopListeners } = await launchStore();
  await store.dispatch(saveRun(createTrialRun(1440)));
  stopListeners();
  await renderApp(services);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});
