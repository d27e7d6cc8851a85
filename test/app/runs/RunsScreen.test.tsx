import { fireEvent, screen } from '@testing-library/react-native';
import {
  openTab,
  pressButton,
  renderSeededApp,
  runAndSettle,
  TABLET_LANDSCAPE,
} from '@/test/support/renderApp';
import { createDailyRuns, createRunOn } from '@/test/support/runs';

const runs = [
  createRunOn('2027-01-11', 5100, { effort: 3 }),
  createRunOn('2026-12-30', 9000, { kind: 'long', hasRoute: false }),
];

async function openRuns(data, windowSize?) {
  const services = await renderSeededApp(data, undefined, windowSize);
  await openTab('Runs');
  return services;
}

it('says "No runs yet" without a run', async () => {
  await openRuns({});
  expect(screen.getByText('No runs yet')).toBeOnTheScreen();
});

it.each([
  ['km', '5.10 km · Easy run', 'Mon, Jan 11 · 25:30 · 5:00 /km', '2 runs · 14 km'],
  ['mi', '3.16 mi · Easy run', 'Mon, Jan 11 · 25:30 · 8:03 /mi', '2 runs · 9 mi'],
])('shows a run and the total in %s', async (units, ...expectedTexts) => {
  await openRuns({ runs, settings: { units } });
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

it('names the year of a month only when it is not this year', async () => {
  await openRuns({ runs });
  expect(screen.getByRole('heading', { name: 'January' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
});

it('describes the weekly chart to VoiceOver', async () => {
  await openRuns({ runs });
  expect(screen.getByRole('img', { name: /last 12 weeks.*9 km, 0 km, 5 km$/ })).toBeOnTheScreen();
});

it('loads the last page at the end of the list', async () => {
  await openRuns({ runs: createDailyRuns(31) });
  const footer = screen.getByLabelText('Loading');
  await runAndSettle(() => fireEvent(footer, 'endReached'));
  expect(screen.queryByLabelText('Loading')).toBeNull();
});

describe('in a wide window', () => {
  it('starts with the newest run in the pane', async () => {
    await openRuns({ runs }, TABLET_LANDSCAPE);
    expect(screen.getByRole('img', { name: /Route map/ })).toBeOnTheScreen();
  });

  it('opens a run beside the list', async () => {
    await openRuns({ runs }, TABLET_LANDSCAPE);
    await pressButton(/^Long run,/);
    expect(screen.getByText('Route not recorded')).toBeOnTheScreen();
    expect(screen.getByText('5.10 km · Easy run')).toBeOnTheScreen();
  });

  it('returns to the newest run after the selected one is deleted', async () => {
    await openRuns({ runs }, TABLET_LANDSCAPE);
    await pressButton(/^Long run,/);
    await pressButton('More actions');
    await pressButton(/Delete run/);
    await pressButton('Delete');
    expect(screen.queryByText('December 2026')).toBeNull();
    expect(screen.getByRole('img', { name: /Route map/ })).toBeOnTheScreen();
  });
});
