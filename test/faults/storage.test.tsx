import { screen } from '@testing-library/react-native';
import { createDatabase } from '@/services/database/createDatabase';
import { createTestServices } from '@/test/support/createTestServices';
import { executeSql } from '@/test/support/executeSql';
import { FAULTS, injectFault } from '@/test/support/injectFault';
import { seedDatabase } from '@/test/support/launchStore';
import { openMemoryConnection } from '@/test/support/openMemoryConnection';
import { RUN_ROW_NAME } from '@/test/support/openRunDetail';
import { elapseTimeouts, receiveRun } from '@/test/support/phoneEvents';
import { createPlanFileJson } from '@/test/support/planFiles';
import { createProgram } from '@/test/support/plans';
import { openTab, pressButton, renderApp, runAndSettle } from '@/test/support/renderApp';
import { createRunOn } from '@/test/support/runs';

const program = createProgram({ startDate: '2027-01-11', daysToRace: 28 });
const run = createRunOn('2027-01-10');

let connection;
let services;

beforeEach(async () => {
  connection = await openMemoryConnection();
  services = { ...createTestServices(), database: createDatabase(async () => connection) };
  await seedDatabase(services, { program });
});

async function openPlanFile() {
  await renderApp(services);
  await runAndSettle(() => services.files.openFile('10K', JSON.stringify(createPlanFileJson())));
}

describe.each(FAULTS)('a database that %s', (fault) => {
  it('opens on Retry once it works again', async () => {
    const { restoreMethod, resumeHungCalls } = injectFault(connection, 'executeScript', fault);
    await renderApp(services);
    await runAndSettle(elapseTimeouts);
    restoreMethod();
    await runAndSettle(resumeHungCalls);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Start on watch' })).toBeOnTheScreen();
  });

  it('reports a failed save and enables its button again', async () => {
    await openPlanFile();
    injectFault(connection, 'runStatement', fault);

    await pressButton('Replace my plan');
    await runAndSettle(elapseTimeouts);

    expect(screen.getByText(/That change couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Replace my plan' })).toBeEnabled();
  });
});

describe('a full disk', () => {
  const SYNC_ERROR_PATTERN = /couldn’t sync with your watch/;

  async function receiveRunOnFullDisk() {
    // SQLite raises a limit below the current size to that size.
    await connection.executeScript('VACUUM; PRAGMA max_page_count = 1');
    await renderApp(services);
    await runAndSettle(() => receiveRun(services, run));
  }

  it('lets the app open without a warning', async () => {
    await connection.executeScript('PRAGMA query_only = ON');
    await renderApp(services);
    expect(screen.getByRole('button', { name: 'Start on watch' })).toBeOnTheScreen();
    expect(screen.queryByText(/free storage/)).toBeNull();
  });

  it('is reported when a run cannot be stored', async () => {
    await receiveRunOnFullDisk();
    expect(screen.getByText(SYNC_ERROR_PATTERN)).toBeOnTheScreen();
  });

  it('is not reported again on a return to the foreground', async () => {
    await receiveRunOnFullDisk();
    await pressButton('Dismiss');
    await runAndSettle(services.system.enterForeground);
    expect(screen.queryByText(SYNC_ERROR_PATTERN)).toBeNull();
  });

  it('delays a run from the watch until there is space', async () => {
    await receiveRunOnFullDisk();

    await connection.executeScript('PRAGMA max_page_count = 1000000');
    await runAndSettle(services.system.enterForeground);

    await openTab('Runs');
    expect(screen.getByRole('button', { name: RUN_ROW_NAME })).toBeOnTheScreen();
  });
});

it('opens the totals of a run whose samples are damaged', async () => {
  await seedDatabase(services, { runs: [{ ...run, healthId: 'workout-1' }] });
  await executeSql(services, 'UPDATE run_details SET json = substr(json, 1, 100)');
  await renderApp(services);

  await openTab('Runs');
  await pressButton(RUN_ROW_NAME);

  expect(screen.getByRole('heading', { name: '1.00 km' })).toBeOnTheScreen();
  expect(screen.getByText(/route and splits couldn’t be read/)).toBeOnTheScreen();
});
