import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import { recordPhoneMessages } from '@/test/support/phoneEvents';
import { pressButton, renderSeededApp } from '@/test/support/renderApp';

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openQuickStart() {
  await renderSeededApp({ fiveKSeconds: 1500 }, services);
  await pressButton('See all');
}

it('shows the workouts at the runner’s paces without a plan', async () => {
  await openQuickStart();
  expect(screen.getByText('40 min · 5:18–5:30 /km')).toBeVisible();
});

it('sends the tapped workout to the watch', async () => {
  await openQuickStart();
  const messages = recordPhoneMessages(services);
  await pressButton(/Tempo/);
  expect(messages).toMatchObject([
    { type: 'workoutRequest', sessionId: null, workout: { kind: 'tempo' } },
  ]);
});

it('shows a workout as queued while the watch is unreachable', async () => {
  services.watchLink.setReachable(false);
  await openQuickStart();
  await pressButton(/Tempo/);
  expect(screen.getByText('Queued')).toBeVisible();
});

it('shows a workout as not sent when the link fails', async () => {
  jest.spyOn(services.watchLink, 'sendMessage').mockRejectedValue(new Error('WCError 7004'));
  await openQuickStart();
  await pressButton(/Tempo/);
  expect(screen.getByText('Not sent')).toBeVisible();
});

it('explains why nothing can start without a watch', async () => {
  services.watchLink.setPairing('notPaired');
  await openQuickStart();
  expect(screen.getByText('No Apple Watch is paired')).toBeVisible();
});
