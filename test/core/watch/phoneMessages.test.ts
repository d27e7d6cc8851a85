import { launchWatch, launchWorkout } from '@/test/support/launchWatch';
import { createTempoWorkout } from '@/test/support/workouts';

const EARLIER_TIMESTAMP = '2027-01-04T05:00:00-05:00';

describe('a workout request', () => {
  function receiveStaleRequest() {
    const watch = launchWatch();
    watch.receiveWorkoutRequest(createTempoWorkout(), null, EARLIER_TIMESTAMP);
    return watch;
  }

  it('starts without a tap when it is fresh', () => {
    const watch = launchWatch();
    watch.receiveWorkoutRequest(createTempoWorkout());
    expect(watch.getViewOfType('prompt').state).toBe('findingGps');
  });

  it('waits for a tap when it is stale, also across a restart', () => {
    const watch = receiveStaleRequest();
    watch.relaunchApp();
    expect(watch.getView()).toMatchObject({
      state: 'phoneRequest',
      card: { title: '20 min tempo' },
    });
  });

  it('does not return when it is delivered again after Not now', () => {
    const watch = receiveStaleRequest();
    watch.pressButton('Not now');
    watch.receiveWorkoutRequest(createTempoWorkout(), null, EARLIER_TIMESTAMP);
    expect(watch.getViewOfType('home').state).toBe('noPlan');
  });

  it('is accepted after the clock was set back', () => {
    const watch = receiveStaleRequest();
    watch.advanceClock(-24 * 3600);
    watch.receiveWorkoutRequest(createTempoWorkout());
    expect(watch.getViewOfType('prompt').state).toBe('findingGps');
  });

  it('expires at midnight', () => {
    const watch = receiveStaleRequest();
    watch.advanceClock(17 * 3600);
    watch.standFor(1);
    expect(watch.getViewOfType('home').state).toBe('noPlan');
  });

  it('replaces a workout that is still waiting for GPS', () => {
    const watch = launchWatch();
    watch.receiveWorkoutRequest(createTempoWorkout());
    watch.advanceClock(2);
    watch.startWorkout({ ...createTempoWorkout(), kind: 'easy' });
    expect(watch.finishRun().kind).toBe('easy');
  });

  it('does not interrupt a run', () => {
    const watch = launchWorkout();
    watch.runFor(30, 324);
    watch.receiveWorkoutRequest({ ...createTempoWorkout(), kind: 'easy' });
    watch.runFor(30, 324);
    expect(watch.finishRun()).toMatchObject({ kind: 'tempo', durationS: 60 });
  });
});
