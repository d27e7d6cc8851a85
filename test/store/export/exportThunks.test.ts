import { exportAllRuns, exportRun } from '@/store/export/exportThunks';
import { deleteRun } from '@/store/runs/runThunks';
import { selectToastMessage } from '@/store/toast/toastSlice';
import { launchSeededStore } from '@/test/support/launchStore';
import { createRunOn } from '@/test/support/runs';

const tempoRun = createRunOn('2027-01-05', 200, { kind: 'tempo' });
const longRun = createRunOn('2027-01-09', 200, { kind: 'long' });
const indoorRun = createRunOn('2027-01-10', 200, { hasRoute: false });

async function launchWithRuns(runs) {
  const { store, services } = await launchSeededStore({ runs });
  return { store, files: services.files };
}

function listTrackNames(text) {
  return [...text.matchAll(/<name>(.*?)<\/name>/g)].map(([, name]) => name);
}

describe('exportRun', () => {
  it('shares a GPX file named after the run', async () => {
    const { store, files } = await launchWithRuns([tempoRun, longRun]);

    await store.dispatch(exportRun(tempoRun.id));

    expect(files.sharedFiles).toMatchObject([{ name: 'Tempo 2027-01-05', type: 'gpx' }]);
  });

  it('explains that a run without a route has nothing to export', async () => {
    const { store, files } = await launchWithRuns([indoorRun]);

    await store.dispatch(exportRun(indoorRun.id));

    expect(files.sharedFiles).toEqual([]);
    expect(selectToastMessage(store.getState())).toMatch('This run has no route');
  });

  it('reports a file that cannot be written', async () => {
    const { store, files } = await launchWithRuns([tempoRun]);
    jest.spyOn(files, 'shareFile').mockRejectedValue(new Error('Disk full'));

    await store.dispatch(exportRun(tempoRun.id));

    expect(selectToastMessage(store.getState())).toMatch('The export didn’t finish');
  });
});

describe('exportAllRuns', () => {
  it('shares one file with each run that has a route, oldest first', async () => {
    const { store, files } = await launchWithRuns([longRun, indoorRun, tempoRun]);

    await store.dispatch(exportAllRuns());

    expect(files.sharedFiles.map(({ text }) => listTrackNames(text))).toEqual([
      ['Tempo 2027-01-05', 'Long run 2027-01-09'],
    ]);
  });

  it('says how many runs were left out', async () => {
    const { store } = await launchWithRuns([indoorRun, tempoRun]);

    await store.dispatch(exportAllRuns());

    expect(selectToastMessage(store.getState())).toBe('1 run without a route was left out.');
  });

  it('reads a run only when its chunk is requested', async () => {
    const { store, files } = await launchWithRuns([tempoRun, longRun]);
    let text = '';
    files.shareFile = async ({ chunks }) => {
      for await (const chunk of chunks) {
        text += chunk;
        if (chunk.includes('Tempo')) await store.dispatch(deleteRun(longRun.id));
      }
    };

    await store.dispatch(exportAllRuns());

    expect(listTrackNames(text)).toEqual(['Tempo 2027-01-05']);
  });

  it.each([
    ['No runs to export yet', []],
    ['None of your runs has a route', [indoorRun]],
  ])('says "%s" instead of sharing an empty file', async (expectedMessage, runs) => {
    const { store, files } = await launchWithRuns(runs);

    await store.dispatch(exportAllRuns());

    expect(files.sharedFiles).toEqual([]);
    expect(selectToastMessage(store.getState())).toMatch(expectedMessage);
  });
});
