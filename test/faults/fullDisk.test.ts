import { sum } from 'd3-array';
import { launchWatch } from '@/test/support/launchWatch';
import { createTempoWorkout } from '@/test/support/workouts';

/** Runs 400 m in 100 s. After `writableS` every write is lost, as the host only logs the error. */
function runUntilDiskIsFull(writableS) {
  const watch = launchWatch();
  const fillDisk = () => jest.spyOn(watch.files, 'set').mockReturnValue(watch.files);
  if (writableS === 0) fillDisk();
  watch.startWorkout(createTempoWorkout());
  watch.runFor(writableS, 250);
  fillDisk();
  watch.runFor(100 - writableS, 250);
  return watch;
}

describe.each([0, 40])('a disk that is full after %d s of a run', (writableS) => {
  const totals = { durationS: 100, distanceM: expect.closeTo(400, 0) };

  it('leaves the totals that the phone receives intact', () => {
    expect(runUntilDiskIsFull(writableS).finishRun()).toMatchObject(totals);
  });

  it('leaves the totals intact when the run is sent again', () => {
    const watch = runUntilDiskIsFull(writableS);
    watch.finishRun();
    watch.dispatchEvent({ type: 'phoneReachable' });
    expect(watch.listSentRuns()[1]).toMatchObject(totals);
  });

  it('leaves the distance in Health intact', () => {
    const watch = runUntilDiskIsFull(writableS);
    watch.finishRun();
    const [{ workout }] = watch.listEffects('saveHealthWorkout');
    expect(sum(workout.distanceSamples, ({ distanceM }) => distanceM)).toBeCloseTo(400, 0);
  });
});
