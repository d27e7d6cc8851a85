import { screen } from '@testing-library/react-native';
import { addDays } from '@/core/calendar/calendarDate';
import { createTestServices } from '@/test/support/createTestServices';
import { createProgram, findSessionOfKind, PLAN_START_DATE } from '@/test/support/plans';
import {
  pressButton,
  renderApp,
  renderAppOn,
  renderSeededApp,
  runAndSettle,
  TABLET_PORTRAIT,
} from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';

const program = createProgram();
const [firstSession] = program.plan.sessions;
const race = findSessionOfKind(program, 'race');

const restDate = addDays(findSessionOfKind(program, 'long').date, 1);

it('is the first screen of a tablet in portrait', async () => {
  await renderAppOn(PLAN_START_DATE, { program }, TABLET_PORTRAIT);
  expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Today');
});

describe('the day', () => {
  it('says why today’s session matters', async () => {
    await renderAppOn(PLAN_START_DATE, { program });
    expect(screen.getByText(firstSession.purpose)).toBeVisible();
  });

  it('shows the progress toward the goal', async () => {
    await renderAppOn(PLAN_START_DATE, { program });
    expect(screen.getByText('0 of 40 runs · 10 weeks')).toBeVisible();
  });

  it('shows the target per mile when the units are miles', async () => {
    await renderAppOn(PLAN_START_DATE, { program, settings: { units: 'mi' } });
    expect(screen.getByText('10:04–10:52')).toBeVisible();
  });

  it('labels paces as an estimate without a 5K time', async () => {
    const trialProgram = createProgram({ fiveKSeconds: null });
    await renderAppOn(findSessionOfKind(trialProgram, 'easy').date, {
      program: trialProgram,
      fiveKSeconds: null,
    });
    expect(screen.getByText('Estimate /km')).toBeVisible();
  });

  it('shows the run of a session that is done', async () => {
    await renderAppOn(PLAN_START_DATE, {
      program,
      runs: [createRun({ sessionId: firstSession.id })],
    });
    expect(screen.getByText('5.00 km')).toBeVisible();
  });

  it('shows the next session on a rest day', async () => {
    await renderAppOn(restDate, { program });
    expect(screen.getByText('Next up')).toBeVisible();
  });

  it('shows the result after race day', async () => {
    const run = createRun({
      sessionId: race.id,
      kind: 'race',
      segments: [{ distanceM: 10_000, durationS: 3150 }],
    });
    await renderAppOn(addDays(race.date, 1), { program, runs: [run] });
    expect(screen.getByText('52:30')).toBeVisible();
  });

  it('offers a new goal after a race that was not recorded', async () => {
    await renderAppOn(addDays(race.date, 1), { program });
    await pressButton('Set a new goal');
    expect(screen.getByText('What’s your goal?')).toBeVisible();
  });
});

describe('a planned session', () => {
  const missedText = 'You missed Monday’s run';

  it('becomes missed at midnight while the app is open', async () => {
    const { clock } = await renderAppOn(PLAN_START_DATE, { program });
    clock.setNow('2027-01-05T00:00:00-05:00');
    await runAndSettle(clock.emitMinute);
    expect(screen.getByText(missedText)).toBeVisible();
  });

  it('becomes missed when the app resumes in a time zone past midnight', async () => {
    const { clock, system } = await renderAppOn(PLAN_START_DATE, { program });
    clock.setNow('2027-01-05T01:00:00+13:00');
    await runAndSettle(system.enterForeground);
    expect(screen.getByText(missedText)).toBeVisible();
  });

  it('is still planned at 20:00 in New York, when the UTC date has changed', async () => {
    const services = createTestServices({ now: '2027-02-24T20:00:00-05:00' });
    await renderSeededApp({ program: createProgram({ startDate: '2027-02-24' }) }, services);
    expect(screen.getByLabelText('Wednesday, February 24 · Easy run · Planned')).toBeVisible();
  });
});

describe('after 14 days without a run', () => {
  const returnDate = addDays(PLAN_START_DATE, 14);

  it('offers a rebuild until it is answered, also after a restart', async () => {
    const services = await renderAppOn(returnDate, { program });
    await renderApp(services);
    expect(screen.getByText('Welcome back')).toBeVisible();
  });

  it.each(['Rebuild my plan', 'Keep my plan'])('remembers the answer "%s"', async (answer) => {
    const services = await renderAppOn(returnDate, { program });
    await pressButton(answer);
    await renderApp(services);
    expect(screen.queryByText('Welcome back')).toBeNull();
  });
});
