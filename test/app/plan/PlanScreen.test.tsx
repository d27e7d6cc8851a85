import { screen } from '@testing-library/react-native';
import { addDays } from '@/core/calendar/calendarDate';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import { openTab, pressButton, renderAppOn } from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';

const program = createProgram();

function getFirstWeekHeading() {
  return screen.getAllByRole('heading', { name: /^Week \d/ })[0];
}

beforeEach(async () => {
  const run = createRun({ sessionId: program.plan.sessions[0].id });
  await renderAppOn(addDays(PLAN_START_DATE, 30), { program, runs: [run] });
  await openTab('Plan');
});

it('opens at the current week', () => {
  expect(getFirstWeekHeading()).toHaveTextContent(/^Week 5 /);
});

it('jumps to the week of a bar', async () => {
  await pressButton(/^Week 9,/);
  expect(getFirstWeekHeading()).toHaveTextContent(/^Week 9 /);
});

it('shows the earlier weeks on request', async () => {
  await pressButton('Show 4 earlier weeks');
  expect(getFirstWeekHeading()).toHaveTextContent(/^Week 1 /);
});

describe('Delete plan', () => {
  beforeEach(async () => {
    await pressButton('More actions');
    await pressButton('Delete plan');
  });

  it('keeps the plan when it is cancelled', async () => {
    await pressButton('Cancel');
    expect(screen.getByText('1 of 40 runs')).toBeVisible();
  });

  it('removes the plan when it is confirmed', async () => {
    await pressButton('Delete plan');
    expect(screen.getByText('Your plan starts with a goal')).toBeVisible();
  });

  it('keeps the runs', async () => {
    await pressButton('Delete plan');
    await openTab('Runs');
    expect(screen.getByText(/^5\.00 km/)).toBeVisible();
  });
});
