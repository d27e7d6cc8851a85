import { screen } from '@testing-library/react-native';
import { skipOnboarding } from '@/test/support/goalSetup';
import { pressButton, renderApp } from '@/test/support/renderApp';

it('offers "Set a goal" on Today when the app has no data', async () => {
  await renderApp();
  await skipOnboarding();
  // Onboarding ends in Goal Setup, which the runner also skips.
  await pressButton('Not now');
  expect(screen.getByRole('button', { name: 'Set a goal' })).toBeVisible();
});
