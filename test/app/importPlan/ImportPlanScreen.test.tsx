import { fireEvent, screen } from '@testing-library/react-native';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { createTestServices } from '@/test/support/createTestServices';
import { readStoredState } from '@/test/support/launchStore';
import { createLargePlanFile } from '@/test/support/planFiles';
import { createProgram } from '@/test/support/plans';
import {
  pressButton,
  pressControl,
  renderApp,
  renderSeededApp,
  runAndSettle,
} from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';

const TODAY = '2027-01-11';
const currentProgram = createProgram({ goal: { type: '5k' } });

/** By default a 10K plan that starts today and ends on March 22. */
function createFileText(options = {}) {
  return serializePlanFile(createProgram({ startDate: TODAY, ...options }));
}

async function openFileInApp(text, storedData = {}) {
  const services = await renderSeededApp(storedData);
  await runAndSettle(() => services.files.openFile('My plan (1)', text));
  return services;
}

async function readStoredTraining(services) {
  return (await readStoredState(services)).training;
}

describe('the preview', () => {
  it('names the runner’s paces', async () => {
    await openFileInApp(createFileText());
    expect(screen.getByText('From your 25:00 5K · easy 6:15–6:45 /km')).toBeVisible();
  });

  it('names the plan that it replaces', async () => {
    await openFileInApp(createFileText(), { program: currentProgram });
    expect(screen.getByText('Replaces your 5K plan')).toBeVisible();
  });

  it('changes nothing on Cancel', async () => {
    const services = await openFileInApp(createFileText(), { program: currentProgram });
    await pressButton('Cancel');
    expect((await readStoredTraining(services)).program).toEqual(currentProgram);
  });

  it('leads to Today with the new plan', async () => {
    await openFileInApp(createFileText());
    await pressButton('Start this plan');
    expect(screen.getByText(/0 of 40 runs/)).toBeVisible();
  });

  it.each([
    ['warns', 4000, 1],
    ['does not warn', 12_000, 0],
  ])('%s about the first week after a run of %d m', async (_name, distanceM, warningCount) => {
    await openFileInApp(createFileText(), {
      runs: [createRun({ segments: [{ distanceM, paceSecondsPerKm: 390 }] })],
    });
    expect(screen.queryAllByText('A big step up')).toHaveLength(warningCount);
  });
});

describe('dates', () => {
  const fileInProgress = createFileText({ startDate: '2026-12-28', daysToRace: 69 });

  it('keeps race day by default and says how many runs are past', async () => {
    await openFileInApp(fileInProgress);
    expect(screen.getByText('8 past runs are left out')).toBeVisible();
  });

  it('installs the whole plan from today on request', async () => {
    const services = await openFileInApp(fileInProgress);
    await pressControl('radio', 'Start today');
    await pressButton('Start this plan');
    expect((await readStoredTraining(services)).program.goal.raceDate).toBe('2027-03-21');
  });

  it('says when a later plan starts', async () => {
    await openFileInApp(createFileText({ startDate: '2027-02-01' }));
    expect(screen.getByText('Starts on February 1')).toBeVisible();
  });

  it.each([
    ['a past race', { startDate: '2026-01-05' }],
    ['a habit', { goal: { type: 'habit' }, startDate: '2027-01-04' }],
  ])('can only start today for %s', async (_name, options) => {
    await openFileInApp(createFileText(options));
    expect(screen.getByText('Starts today')).toBeVisible();
    expect(screen.queryByRole('radio')).toBeNull();
  });
});

describe('a recipient without a 5K time', () => {
  async function enterFiveKTime(text) {
    const services = await openFileInApp(createFileText(), { fiveKSeconds: null });
    fireEvent.changeText(screen.getByLabelText('5K time'), text);
    return services;
  }

  it('stores a typed time with the plan', async () => {
    const services = await enterFiveKTime('30:00');
    await pressButton('Start this plan');
    const { paceProfile, program } = await readStoredTraining(services);
    expect(paceProfile.fiveKSeconds).toBe(1800);
    expect(program.plan.sessions[0].steps[0].paceMin).toBe(450);
  });

  it('cannot start with an invalid time', async () => {
    await enterFiveKTime('9:00');
    expect(screen.getByRole('button', { name: 'Start this plan' })).toBeDisabled();
  });

  it('can start with estimated paces', async () => {
    const services = await enterFiveKTime('');
    await pressButton('Start this plan');
    const { program } = await readStoredTraining(services);
    expect(program.plan.sessions[0].steps[0].paceMin).toBe(525);
  });
});

it('opens the file that launches a fresh install, then continues with Onboarding', async () => {
  const services = createTestServices();
  services.files.openFile('My plan (1)', createFileText());
  await renderApp(services);
  await pressButton('Start this plan');
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it.each([
  [/looks incomplete/, ''],
  [/isn’t a training plan/, '[1, 2, 3]'],
  [/needs a newer Pacenote/, '{"format":"plan-v2"}'],
  [/too large/, createLargePlanFile(1001, 1)],
])('gives the cause %s for a refused file', async (cause, text) => {
  await openFileInApp(text);
  expect(screen.getByText(cause)).toBeVisible();
});
