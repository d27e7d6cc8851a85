import { screen } from '@testing-library/react-native';
import { createServicesOn } from '@/test/support/createTestServices';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import { pressButton, renderSeededApp } from '@/test/support/renderApp';

const program = createProgram();

describe('Start', () => {
  function renderWithPairing(pairing) {
    const services = createServicesOn(PLAN_START_DATE);
    services.watchLink.setPairing(pairing);
    return renderSeededApp({ program }, services);
  }

  it('plays a haptic', async () => {
    const { haptics } = await renderWithPairing('installed');
    await pressButton('Start on watch');
    expect(haptics.playedTypes).toEqual(['impact']);
  });

  it('says what to do when the watch does not open', async () => {
    const { watchLink } = await renderWithPairing('installed');
    watchLink.setReachable(false);
    await pressButton('Start on watch');
    expect(screen.getByText(/^Your watch didn’t open/)).toBeVisible();
  });

  it('is disabled without a watch', async () => {
    await renderWithPairing('notPaired');
    expect(screen.getByRole('button', { name: 'Start on watch' })).toBeDisabled();
  });

  it.each([
    ['notPaired', /Pair an Apple Watch to start a run/],
    ['notInstalled', /install Pacenote from Available Apps/],
    ['unsupported', 'Start this run on your watch'],
  ])('explains the pairing state %s', async (pairing, expectedText) => {
    await renderWithPairing(pairing);
    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
