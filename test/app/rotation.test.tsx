import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import {
  openTab,
  pressButton,
  renderSeededApp,
  resizeWindow,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
} from '@/test/support/renderApp';

it('keeps a sheet of Settings open when the tablet rotates', async () => {
  const services = createTestServices();
  services.healthStore.setPermission('denied');
  await renderSeededApp({}, services, TABLET_PORTRAIT);
  await openTab('Settings');
  await pressButton(/^Health/);

  await resizeWindow(TABLET_LANDSCAPE);

  expect(screen.getByRole('heading', { name: 'Allow Health access' })).toBeOnTheScreen();
});
