import times from 'lodash/times';
import { MESSAGE_VERSION, serializeMessage } from '@/core/watch/messages';
import { launchWatch } from '@/test/support/launchWatch';
import { createTempoWorkout } from '@/test/support/workouts';

function saveRuns(runCount) {
  const watch = launchWatch();
  const runs = times(runCount, () => {
    watch.startWorkout(createTempoWorkout());
    watch.runFor(20, 324);
    return watch.finishRun();
  });
  return { watch, runs, listResentRuns: () => watch.listSentRuns().slice(runCount) };
}

function acknowledgeRun(watch, runId) {
  const text = serializeMessage({ version: MESSAGE_VERSION, type: 'runAcknowledged', runId });
  watch.dispatchEvent({ type: 'phoneMessage', text });
}

describe('the outbox', () => {
  it('shows how many runs wait for the phone', () => {
    expect(saveRuns(2).watch.getViewOfType('home').notices[0].text).toMatch(
      /^2 runs are saved here/,
    );
  });

  it('sends each of three queued runs once, unchanged, after a restart', () => {
    const { watch, runs, listResentRuns } = saveRuns(3);
    watch.relaunchApp();
    watch.standFor(10);
    expect(listResentRuns()).toEqual(runs);
  });

  it('sends again when the phone becomes reachable', () => {
    const { watch, runs, listResentRuns } = saveRuns(1);
    watch.dispatchEvent({ type: 'phoneReachable' });
    expect(listResentRuns()).toEqual(runs);
  });

  it('sends again after 5 minutes without an acknowledgement', () => {
    const { watch, runs, listResentRuns } = saveRuns(1);
    watch.standFor(310);
    expect(listResentRuns()).toEqual(runs);
  });

  it('sends nothing during a run', () => {
    const { watch, listResentRuns } = saveRuns(1);
    watch.startWorkout(createTempoWorkout());
    watch.dispatchEvent({ type: 'phoneReachable' });
    expect(listResentRuns()).toEqual([]);
  });

  it('deletes only the run that the phone acknowledges', () => {
    const { watch, runs, listResentRuns } = saveRuns(2);
    acknowledgeRun(watch, runs[0].id);
    watch.relaunchApp();
    expect(listResentRuns()).toEqual([runs[1]]);
  });

  it('sends the totals of a recent run whose log is unreadable', () => {
    const { watch, runs, listResentRuns } = saveRuns(1);
    const [{ id, distanceM }] = runs;
    watch.files.set(`${id}.run`, 'damaged');
    watch.relaunchApp();
    expect(listResentRuns()).toMatchObject([{ id, distanceM, durationS: 20 }]);
  });

  it('keeps the unreadable log of an unknown run on disk', () => {
    const { watch } = saveRuns(1);
    watch.files.set('unknown.run', 'damaged');
    watch.relaunchApp();
    expect(watch.files.has('unknown.run')).toBe(true);
  });

  it('sends the other runs when the log of an unknown run is unreadable', () => {
    const { watch, runs, listResentRuns } = saveRuns(1);
    watch.files.set('unknown.run', 'damaged');
    watch.relaunchApp();
    expect(listResentRuns()).toEqual(runs);
  });
});
