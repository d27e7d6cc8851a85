import { range } from 'd3-array';
import { createTempoWorkout } from '@/test/support/workouts';
import { createFaultyWatch } from './faultyWatch';

function openSummary() {
  const watch = createFaultyWatch(() => {});
  watch.startWorkout(createTempoWorkout());
  watch.runFor(12, 300);
  ['End', 'End run'].forEach(watch.pressButton);
  return watch;
}

describe.each(range(1, 9))('an app that is killed after effect %d', (effectCount) => {
  const crash = { effectCount, truncatedFraction: 0.5, downtimeS: 0 };

  /** Presses the button, and then waits for the autosave of a restored Summary. */
  function pressWithCrash(watch, title) {
    watch.performWithCrash(() => watch.pressButton(title), crash);
    watch.advanceClock(300);
    watch.standFor(1);
  }

  it('of Save sends the whole run', () => {
    const watch = openSummary();
    pressWithCrash(watch, 'Save');
    expect(watch.listSentRuns().at(-1)).toMatchObject({ durationS: 12, avgPaceS: 300 });
  });

  it('of a confirmed Discard sends nothing', () => {
    const watch = openSummary();
    watch.pressButton('Discard');
    watch.standFor(1);
    pressWithCrash(watch, 'Discard');
    expect(watch.listSentRuns()).toEqual([]);
  });
});
