import { screen } from '@testing-library/react-native';
import { addDays } from '@/core/calendar/calendarDate';
import { formatDate } from '@/core/format/date';
import { createProgram, findSessionOfKind, PLAN_START_DATE } from '@/test/support/plans';
import { pressButton, pressControl, renderAppOn, runAndSettle } from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';
import { openSession, querySessionRow } from '@/test/support/sessionRows';

const program = createProgram();
const intervals = findSessionOfKind(program, 'intervals');
const nextLongRun = program.plan.sessions.find(
  ({ kind, date }) => kind === 'long' && date > intervals.date,
);

async function openIntervals(data = {}) {
  const services = await renderAppOn(intervals.date, { program, ...data });
  await openSession(intervals);
  return services;
}

async function chooseMoveDate(date) {
  await pressButton('Move');
  await pressControl('radio', new RegExp(`^${formatDate(date, 'weekdayMonthDay')}\\b`));
}

it('groups the repeats', async () => {
  await openIntervals();
  expect(screen.getByText('Repeat 4 times')).toBeVisible();
});

it('opens from a tapped reminder', async () => {
  const { notifier } = await renderAppOn(PLAN_START_DATE, { program });
  await runAndSettle(() => notifier.tapReminder(intervals.id));
  expect(screen.getByText(intervals.purpose)).toBeVisible();
});

describe('Skip', () => {
  it('marks the session as skipped', async () => {
    await openIntervals();
    await pressButton('Skip');
    await pressButton('Back');
    expect(querySessionRow(intervals.date)).toHaveTextContent(/Skipped/);
  });

  it('plays a haptic', async () => {
    const { haptics } = await openIntervals();
    await pressButton('Skip');
    expect(haptics.playedTypes).toEqual(['selection']);
  });

  it('can be undone', async () => {
    await openIntervals();
    await pressButton('Skip');
    await pressButton('Undo');
    await pressButton('Back');
    expect(querySessionRow(intervals.date)).toHaveAccessibleName(/Planned$/);
  });

  it('shows an error when it cannot be saved', async () => {
    const { database } = await openIntervals();
    jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));
    await pressButton('Skip');
    expect(screen.getByText(/^That change couldn’t be saved/)).toBeVisible();
  });
});

describe('Move', () => {
  const dayBeforeLongRun = addDays(nextLongRun.date, -1);

  it('puts the session on a free day', async () => {
    await openIntervals();
    await chooseMoveDate(dayBeforeLongRun);
    await pressButton(/^Move to/);
    await pressButton('Back');
    expect(querySessionRow(dayBeforeLongRun)).toHaveTextContent(/×/);
  });

  it('warns about adjacent hard days', async () => {
    await openIntervals();
    await chooseMoveDate(dayBeforeLongRun);
    expect(screen.getByText('Two hard days in a row')).toBeVisible();
  });

  it('swaps with the session on the chosen day', async () => {
    await openIntervals();
    await chooseMoveDate(nextLongRun.date);
    await pressButton('Swap the two runs');
    await pressButton('Back');
    expect(querySessionRow(intervals.date)).toHaveTextContent(/Long run/);
  });
});

describe('Mark as done', () => {
  it('completes the session without a run', async () => {
    await openIntervals();
    await pressButton('Mark as done');
    await pressButton(/I recorded it somewhere else/);
    expect(screen.getByText('Done')).toBeVisible();
  });

  it('links a Quick Start run', async () => {
    await openIntervals({ runs: [createRun()] });
    await pressButton('Mark as done');
    await pressButton(/5\.00 km/);
    await pressButton('Back');
    expect(querySessionRow(intervals.date)).toHaveTextContent(/5\.00 km/);
  });
});

describe('Listen', () => {
  it('speaks a cue for each step', async () => {
    const { speech } = await openIntervals();
    await pressButton('Listen');
    await screen.findByRole('button', { name: 'Listen' });
    expect(speech.spokenTexts).toHaveLength(intervals.steps.length);
  });

  it('stops when the runner leaves the screen', async () => {
    const { speech } = await openIntervals();
    jest.spyOn(speech, 'speakText').mockReturnValue(new Promise(() => {}));
    const stopSpeaking = jest.spyOn(speech, 'stopSpeaking');
    await pressButton('Listen');
    await pressButton('Back');
    expect(stopSpeaking).toHaveBeenCalledTimes(1);
  });
});
