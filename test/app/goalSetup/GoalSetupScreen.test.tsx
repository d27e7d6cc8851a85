import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/support/createTestServices';
import {
  chooseGoal,
  chooseRaceDate,
  finishGoalSetup,
  typeFiveKTime,
} from '@/test/support/goalSetup';
import { createProgram } from '@/test/support/plans';
import { openTab, pressButton, pressControl, renderSeededApp } from '@/test/support/renderApp';

const HEALTH_RUN = {
  healthId: 'a',
  start: '2027-01-03T09:00:00-05:00',
  distanceM: 4900,
  durationS: 1470,
};

let services;

beforeEach(() => {
  services = createTestServices();
});

async function openGoalSetup(goalName) {
  await renderSeededApp({ fiveKSeconds: null }, services);
  await pressButton('Set a goal');
  await chooseGoal(goalName);
}

async function openFiveKStep({ goalName = '10K', raceDate = '2027-03-21', direction } = {}) {
  await openGoalSetup(goalName);
  await chooseRaceDate(raceDate, direction);
  await pressButton('Continue');
}

async function openPreview(options?) {
  await openFiveKStep(options);
  typeFiveKTime('25:00');
  await pressButton('Continue');
  await pressButton('Build my plan');
}

describe('the race date', () => {
  it('is disabled for a day less than 4 weeks away', async () => {
    await openGoalSetup('5K');
    expect(screen.getByLabelText('Sunday, February 7')).toBeDisabled();
  });

  it('is not asked for a habit', async () => {
    await openGoalSetup('Run more');
    expect(screen.getByText('Shape your week')).toBeVisible();
  });
});

it('keeps the answers when the runner goes back a step', async () => {
  await openGoalSetup('Run more');
  await pressControl('radio', '6');
  await pressButton('Continue');
  await pressButton('Back');
  expect(screen.getByRole('radio', { name: '6' })).toBeChecked();
});

describe('the 5K time', () => {
  it('shows the pace zones while it is typed', async () => {
    await openFiveKStep();
    typeFiveKTime('2500');
    expect(screen.getByText('5:18–5:30 /km')).toBeVisible();
  });

  it('names the range when it is too fast', async () => {
    await openFiveKStep();
    typeFiveKTime('12:00');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a time between 15:00 and 60:00.');
  });

  it('is scaled from a run in Health', async () => {
    services.healthStore.otherRuns.push(HEALTH_RUN);
    await openFiveKStep();
    await pressButton(/Pick a run from Health/);
    await pressButton(/4\.90 km in 24:30/);
    expect(screen.getByLabelText('5K time')).toHaveDisplayValue('25:00');
  });

  it('cannot be picked from Health when access is denied', async () => {
    services.healthStore.setPermission('denied');
    await openFiveKStep();
    expect(screen.queryByText('Pick a run from Health')).toBeNull();
  });

  it('can be left to a time trial on day 1', async () => {
    await openFiveKStep();
    await pressButton(/Run a time trial/);
    await finishGoalSetup();
    expect(screen.getByText('5K time trial')).toBeVisible();
  });
});

it('prefills the longest recent run from Health', async () => {
  services.healthStore.otherRuns.push({ ...HEALTH_RUN, distanceM: 7100 });
  await openFiveKStep();
  await pressButton(/Run a time trial/);
  expect(screen.getByText('7 km')).toBeVisible();
});

describe('the preview', () => {
  const closeMarathon = {
    goalName: 'Marathon',
    raceDate: '2027-02-14',
    direction: 'Previous month',
  };

  it('predicts the race time', async () => {
    await openPreview();
    expect(screen.getByText('About 52:07')).toBeVisible();
  });

  it('warns when there is too little time', async () => {
    await openPreview(closeMarathon);
    expect(screen.getByText('This race is a big step')).toBeVisible();
  });

  it('offers a shorter race when there is too little time', async () => {
    await openPreview(closeMarathon);
    await pressButton('Train for a 10K');
    expect(screen.getByRole('heading', { name: /^5 weeks to\s+your 10K$/ })).toBeVisible();
  });

  it('offers a later date that leaves enough time', async () => {
    await openPreview(closeMarathon);
    await pressButton(/^Move race day to/);
    expect(screen.queryByText('This race is a big step')).toBeNull();
  });

  it('says which plan the new one replaces', async () => {
    await renderSeededApp({ program: createProgram() }, services);
    await openTab('Plan');
    await pressButton('More actions');
    await pressButton(/Change goal/);
    await chooseGoal('Run more');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Build my plan');
    expect(screen.getByText('Replaces your 10K plan')).toBeVisible();
  });

  it('stays open when the plan cannot be saved', async () => {
    await openPreview();
    jest.spyOn(services.database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton('Start my plan');
    expect(screen.getByRole('button', { name: 'Start my plan' })).toBeEnabled();
  });
});
