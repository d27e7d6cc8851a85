import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { launchWatch } from '@/test/support/launchWatch';
import { openRunDetail } from '@/test/support/openRunDetail';
import { pressButton } from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';
import { createStep, TEMPO_TARGET } from '@/test/support/workouts';

const RUN_START = '2027-01-10T07:00:00.000-05:00';

describe('a run recorded on the watch', () => {
  it('shows ten splits and three step rows for steps of 2, 6 and 2 km', async () => {
    const watch = launchWatch({ now: RUN_START });
    const steps = [2000, 6000, 2000].map((distanceM) => createStep('distance', distanceM));
    watch.startWorkout({ kind: 'tempo', steps });
    watch.runFor(3245, 324);

    await openRunDetail(watch.finishRun());

    expect(screen.getAllByRole('listitem', { name: /per kilometer/ })).toHaveLength(10);
    expect(screen.getAllByText(/^Run \d$/)).toHaveLength(3);
  });

  it('shows 2 km in two route segments when the runner moved during a pause', async () => {
    const watch = launchWatch({ now: RUN_START });
    watch.startWorkout({ kind: 'easy', steps: [createStep('time', 1800)] });
    watch.runFor(300, 299);
    watch.sendAction('pause');
    watch.runFor(60, 300);
    watch.sendAction('resume');
    watch.runFor(300, 299);

    await openRunDetail(watch.finishRun());

    expect(screen.getByRole('img', { name: /Route map of 2 kilometers in 2 parts/ })).toBeVisible();
  });
});

describe('Run Detail', () => {
  it.each([
    ['km', '5.00 km', '6:00 /km'],
    ['mi', '3.10 mi', '9:39 /mi'],
  ])('shows the totals in %s', async (units, expectedDistance, expectedPace) => {
    await openRunDetail(createRun(), { units });

    expect(screen.getByRole('heading', { name: expectedDistance })).toBeVisible();
    expect(screen.getByText(expectedPace)).toBeVisible();
  });

  it('lists mile splits and the remainder', async () => {
    await openRunDetail(createRun({ segments: [{ distanceM: 2000 }] }), { units: 'mi' });

    expect(screen.getAllByRole('listitem').map((row) => row.props['aria-label'])).toEqual([
      'Mile 1, 8 minutes 3 seconds per mile, 150 beats per minute',
      'Last 0.24 miles, 8 minutes 3 seconds per mile, 150 beats per minute',
    ]);
  });

  it('names the effort', async () => {
    await openRunDetail(createRun({ effort: 7 }));

    expect(screen.getByText('7 of 10 · Hard')).toBeVisible();
  });

  it.each([
    [324, 'On target', '100% on target'],
    [342, '12 s slow', '0% on target'],
    [310, '8 s fast', '0% on target'],
  ])(
    'compares %d s/km with its target as "%s"',
    async (paceSecondsPerKm, expectedStatus, expectedPercentage) => {
      const segments = [{ distanceM: 2000, paceSecondsPerKm, step: TEMPO_TARGET }];

      await openRunDetail(createRun({ segments }));

      expect(screen.getByText('Target 5:18–5:30')).toBeVisible();
      expect(screen.getByText(expectedStatus)).toBeVisible();
      expect(screen.getByText(expectedPercentage)).toBeVisible();
    },
  );

  it('expands the list of spoken cues, with their times', async () => {
    const cues = times(12, (index) => ({ elapsedS: index * 61, text: `Cue ${index + 1}` }));
    await openRunDetail(createRun({ cues }));
    expect(screen.queryByText('Cue 12')).toBeNull();

    await pressButton('Show all 12 cues');

    expect(screen.getByText('Cue 12')).toBeVisible();
    expect(screen.getByText('11:11')).toBeVisible();
  });

  it.each([
    ['Route not recorded', { hasRoute: false }],
    ['Heart rate not recorded', { hasHeartRate: false }],
    ['No charts or splits', { samples: [] }],
    ['This run ended before the first kilometer.', { segments: [{ distanceM: 60 }] }],
    ['Your watch didn’t measure any distance', { segments: [{ distanceM: 0, durationS: 600 }] }],
    [
      'Paused once for 1:00, not counted',
      { segments: [{ distanceM: 500 }, { distanceM: 200, isPaused: true }, { distanceM: 500 }] },
    ],
    [
      'No GPS for 5:00, so distance may be off',
      { segments: [{ distanceM: 1000 }, { distanceM: 1000, hasGps: false }] },
    ],
  ])('explains "%s"', async (expectedText, options) => {
    await openRunDetail(createRun(options));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('titles a run without distance by its time', async () => {
    await openRunDetail(createRun({ segments: [{ distanceM: 0, durationS: 1800 }] }));

    expect(screen.getByRole('heading', { name: '30 min' })).toBeVisible();
  });
});

it('counts a short timed step in meters', async () => {
  const step = { type: 'recover', measure: 'time', amount: 60 } as const;
  await openRunDetail(createRun({ segments: [{ distanceM: 140, durationS: 60, step }] }));

  expect(screen.getByText('140 m · 1:00')).toBeVisible();
});
