import { screen } from '@testing-library/react-native';
import { openRunDetail, RUN_ROW_NAME } from '@/test/support/openRunDetail';
import { openTab, pressButton, renderSeededApp, TABLET_LANDSCAPE } from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';

const run = createRun();

async function requestDeletion() {
  await pressButton('More actions');
  await pressButton('Delete run');
}

function failNextTransaction({ database }) {
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('Disk I/O error'));
}

describe('the actions of Run Detail', () => {
  it('export the run through the share sheet', async () => {
    const { files } = await openRunDetail(run);

    await pressButton('More actions');
    await pressButton(/Export as GPX/);

    expect(files.sharedFiles).toMatchObject([{ name: 'Easy run 2027-01-10', type: 'gpx' }]);
  });

  it('delete the run and return to the list', async () => {
    await openRunDetail(run);
    await requestDeletion();

    await pressButton('Delete');

    expect(screen.getByText('No runs yet')).toBeVisible();
  });

  it('keep the run when the deletion is cancelled', async () => {
    await openRunDetail(run);
    await requestDeletion();

    await pressButton('Cancel');

    expect(screen.getByRole('heading', { name: '5.00 km' })).toBeVisible();
  });

  it('stay on the run when the deletion fails', async () => {
    const services = await openRunDetail(run);
    await requestDeletion();
    failNextTransaction(services);

    await pressButton('Delete');

    expect(screen.getByRole('heading', { name: '5.00 km' })).toBeVisible();
  });

  it('remove a deleted run from the side pane', async () => {
    await openRunDetail(run, {}, TABLET_LANDSCAPE);
    await requestDeletion();

    await pressButton('Delete');

    expect(screen.queryByRole('heading', { name: '5.00 km' })).toBeNull();
  });

  it('offer Retry when the run cannot be read', async () => {
    const services = await renderSeededApp({ runs: [run] });
    await openTab('Runs');
    failNextTransaction(services);
    await pressButton(RUN_ROW_NAME);

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: '5.00 km' })).toBeVisible();
  });
});
