import { startPlayback } from '@/dev/watch/simulator/startPlayback';

const DAY_MS = 86_400_000;

/** `getSpeed` receives the number of seconds reported so far. */
function startTestPlayback(getSpeed: (secondCount: number) => number) {
  const reportedEpochsMs: number[] = [];
  let offsetMs = 0;
  const clock = {
    getEpochMs: () => Date.now() + offsetMs,
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
  startPlayback({
    clock,
    getSpeed: () => getSpeed(reportedEpochsMs.length),
    onSecond: (epochMs) => reportedEpochsMs.push(epochMs),
  });
  return { clock, reportedEpochsMs };
}

beforeEach(() => jest.setSystemTime(0));

it('reports 60 seconds in one real second at speed 60', () => {
  const { reportedEpochsMs } = startTestPlayback(() => 60);

  jest.advanceTimersByTime(1000);

  expect(reportedEpochsMs).toHaveLength(60);
});

it('slows down within the frame in which the speed drops', () => {
  const { reportedEpochsMs } = startTestPlayback((secondCount) => (secondCount < 3 ? 300 : 1));

  jest.advanceTimersByTime(100);

  expect(reportedEpochsMs).toEqual([1000, 2000, 3000]);
});

it.each([DAY_MS, -DAY_MS])('jumps over a clock change of %i ms', (changeMs) => {
  const { clock, reportedEpochsMs } = startTestPlayback(() => 1);

  clock.advanceTime(changeMs);
  jest.advanceTimersByTime(100);

  expect(reportedEpochsMs).toEqual([changeMs + 100]);
});
