import { screen } from '@testing-library/react-native';
import { createDatabase } from '@/services/database/createDatabase';
import { createTestServices } from '@/test/support/createTestServices';
import { openMemoryConnection } from '@/test/support/openMemoryConnection';
import { pressButton, renderApp } from '@/test/support/renderApp';

async function renderWithFailingDatabase() {
  const openConnection = jest
    .fn(openMemoryConnection)
    .mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await renderApp({ ...createTestServices(), database: createDatabase(openConnection) });
}

it('explains a database that fails to open', async () => {
  await renderWithFailingDatabase();
  expect(screen.getByText('Your training didn’t load')).toBeVisible();
});

it('opens the app when Retry succeeds', async () => {
  await renderWithFailingDatabase();
  await pressButton('Retry');
  expect(screen.getByText('Get started')).toBeVisible();
});
