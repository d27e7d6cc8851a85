import { screen } from '@testing-library/react-native';
import { skipOnboarding } from '@/test/support/goalSetup';
import { pressButton, renderApp } from '@/test/support/renderApp';

it('offers "Set a goal" on Today when the app has no data', async () => {
  await renderApp();
  await skipOnboarding();
  await pressButton('Not now');
  expect(screen.getByRole('button', { name: 'Set a goal' })).toBeVisible();
});
