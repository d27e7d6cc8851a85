import { fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';
import { openRunDetail } from '@/test/support/openRunDetail';
import { runAndSettle } from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';

const LAYOUT = { width: 340, height: 200 };

const progressionRun = createRun({
  segments: [
    { distanceM: 1000, paceSecondsPerKm: 360, heartRateBpm: 140 },
    { distanceM: 1000, paceSecondsPerKm: 300, heartRateBpm: 162 },
  ],
});

async function openCharts(run) {
  await openRunDetail(run);
  for (const image of screen.getAllByRole('img')) {
    await runAndSettle(() => fireEvent(image, 'layout', { nativeEvent: { layout: LAYOUT } }));
  }
}

async function dragCursor(x) {
  const events = [
    { state: State.ACTIVE, x: 0 },
    { state: State.ACTIVE, x },
  ];
  await runAndSettle(() => fireGestureHandler(getByGestureTestId('chart-drag'), events));
}

function getImageQueries(name) {
  return within(screen.getByRole('img', { name }));
}

function listPathProps() {
  return screen.UNSAFE_getAllByType(Path).map((path) => path.props);
}

describe('the charts of Run Detail', () => {
  it.each([
    'Pace chart. Average 5 minutes 30 seconds per kilometer. Best 5 minutes per kilometer.',
    'Heart rate chart. Average 150, highest 162 beats per minute.',
  ])('have the spoken summary "%s"', async (name) => {
    await openCharts(progressionRun);

    expect(screen.getByRole('img', { name })).toBeVisible();
  });

  it('move one cursor across both charts and the route', async () => {
    await openCharts(progressionRun);

    await dragCursor(LAYOUT.width);

    expect(getImageQueries(/Pace chart/).getByText('5:00 /km')).toBeVisible();
    expect(getImageQueries(/Heart rate chart/).getByText('162 bpm')).toBeVisible();
    expect(screen.getAllByText('2.00 km · 11:00')).toHaveLength(2);
    expect(getImageQueries(/Route map/).getByTestId('cursor-dot')).toBeVisible();
  });

  it('render no path again when the cursor moves', async () => {
    await openCharts(progressionRun);
    const propsBeforeDrag = listPathProps();

    await dragCursor(200);

    expect(listPathProps().filter((props) => !propsBeforeDrag.includes(props))).toEqual([]);
  });

  it('hide the route cursor inside a GPS gap', async () => {
    const segments = [{ distanceM: 1000 }, { distanceM: 1000, hasGps: false }];
    await openCharts(createRun({ segments }));

    await dragCursor(LAYOUT.width);

    expect(getImageQueries(/Route map/).queryByTestId('cursor-dot')).toBeNull();
  });

  it.each([
    ['a 20-second run', { segments: [{ distanceM: 55, durationS: 20 }] }],
    ['a run that never moves', { segments: [{ distanceM: 0, durationS: 60 }] }],
    ['a route without samples', { samples: [] }],
  ])('draw finite coordinates for %s', async (_name, options) => {
    await openCharts(createRun(options));

    const pathData = listPathProps().map(({ d }) => d);
    expect(pathData.join()).not.toMatch(/NaN|Infinity/);
  });
});
