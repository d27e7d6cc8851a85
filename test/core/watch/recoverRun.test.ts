import { launchWorkout } from '@/test/support/launchWatch';
import { createTempoWorkout } from '@/test/support/workouts';

function launchAndRun(durationS, options = {}) {
  const watch = launchWorkout(createTempoWorkout(3600), options);
  watch.runFor(durationS, 324);
  return watch;
}

function relaunchAfter(watch, downtimeS) {
  watch.advanceClock(downtimeS);
  watch.relaunchApp();
}

function findLogFileName(watch) {
  return [...watch.files.keys()].find((fileName) => fileName.endsWith('.run'));
}

describe('an app that is killed mid-run', () => {
  it('recovers at least 39:55 of 40:00 from its checkpoint alone', () => {
    const watch = launchAndRun(2400);
    watch.files.delete('journal.jsonl');
    relaunchAfter(watch, 600);
    expect(watch.finishRun().durationS).toBeGreaterThanOrEqual(2395);
  });

  it('recovers the seconds since the checkpoint from the journal', () => {
    const watch = launchAndRun(64);
    relaunchAfter(watch, 600);
    expect(watch.getView()).toMatchObject({ state: 'recovery', message: '0.19 km · 1:04' });
  });

  it('continues by itself after a short interruption', () => {
    const watch = launchAndRun(64);
    relaunchAfter(watch, 6);
    watch.runFor(30, 324);
    expect(watch.finishRun()).toMatchObject({ durationS: 100, pauses: [] });
  });

  it('counts the distance of a short interruption at the next fix', () => {
    const watch = launchWorkout();
    watch.runFor(30, 250);
    watch.runFor(30, 250, { location: null, pedometerDistanceM: null });
    relaunchAfter(watch, 0);
    watch.dispatchEvent({ type: 'pedometer', distanceM: 2 });
    watch.runFor(40, 250, { pedometerDistanceM: null });
    expect(watch.finishRun().distanceM).toBeCloseTo(400, 0);
  });

  it('stores a long interruption as a pause when the runner resumes', () => {
    const watch = launchAndRun(64);
    relaunchAfter(watch, 600);
    watch.pressButton('Resume');
    watch.runFor(36, 324);
    expect(watch.finishRun()).toMatchObject({
      durationS: 100,
      pauses: [{ elapsedS: 64, durationS: 600 }],
    });
  });

  it('keeps the run when the recovery prompt is dismissed', () => {
    const watch = launchAndRun(64);
    relaunchAfter(watch, 600);
    watch.pressButton('Not now');
    relaunchAfter(watch, 600);
    expect(watch.finishRun().durationS).toBe(64);
  });

  it('repeats no cue', () => {
    const watch = launchAndRun(326);
    relaunchAfter(watch, 0);
    watch.runFor(30, 324);
    expect(watch.listSpokenTexts()).toEqual([
      expect.stringMatching(/^Run for/),
      expect.stringMatching(/^You’ve covered 1 kilometer/),
    ]);
  });

  it('counts the restarted pedometer from zero', () => {
    const watch = launchWorkout();
    watch.runFor(52, 250, { location: null });
    relaunchAfter(watch, 0);
    watch.runFor(48, 250, { location: null });
    expect(watch.finishRun().distanceM).toBe(400);
  });

  it('writes a checkpoint whose size does not grow with the run', () => {
    const earlyLength = launchAndRun(60).files.get('checkpoint.json').length;
    const lateLength = launchAndRun(1500).files.get('checkpoint.json').length;
    expect(lateLength).toBeLessThan(earlyLength * 1.1);
  });
});

describe('an app that is killed after the run', () => {
  it('returns to the Summary', () => {
    const watch = launchAndRun(64);
    ['End', 'End run'].forEach(watch.pressButton);
    const summary = watch.getViewOfType('summary');
    relaunchAfter(watch, 600);
    expect(watch.getView()).toEqual(summary);
  });

  it('sends a run whose Health save was still pending, with its chosen effort', () => {
    const watch = launchAndRun(64, { unansweredEffects: ['saveHealthWorkout'] });
    ['End', 'End run', 'Raise effort', 'Save'].forEach(watch.pressButton);
    relaunchAfter(watch, 1);
    expect(watch.listSentRuns()).toMatchObject([{ durationS: 64, effort: 6, healthId: null }]);
  });
});

describe('damage', () => {
  it.each(['', '{"version":1,"scr', '{"version":2}', '{"version":1,"screen":{"run":{}}}'])(
    'to the checkpoint (%j) saves the run from its log',
    (text) => {
      const watch = launchAndRun(64);
      watch.files.set('checkpoint.json', text);
      relaunchAfter(watch, 1);
      expect(watch.listSentRuns()[0].durationS).toBeGreaterThanOrEqual(56);
    },
  );

  it('to one line of the log loses no other line', () => {
    const watch = launchAndRun(64);
    const fileName = findLogFileName(watch);
    watch.files.set(fileName, watch.files.get(fileName)!.slice(0, -20));
    watch.runFor(36, 324);
    expect(watch.finishRun().samples.length).toBeGreaterThanOrEqual(
      launchAndRun(100).finishRun().samples.length - 2,
    );
  });

  it('to the whole log keeps the run’s totals', () => {
    const watch = launchAndRun(64);
    ['End', 'End run'].forEach(watch.pressButton);
    watch.files.set(findLogFileName(watch), 'damaged');
    relaunchAfter(watch, 1);
    watch.pressButton('Save');
    relaunchAfter(watch, 1);
    expect(watch.listSentRuns()[1]).toMatchObject({ durationS: 64, avgPaceS: 324 });
  });

  it.each(['document.json', 'history.json', 'journal.jsonl'])(
    'to %s does not stop the run',
    (fileName) => {
      const watch = launchAndRun(64);
      watch.files.set(fileName, '{"dam');
      relaunchAfter(watch, 1);
      expect(watch.finishRun().durationS).toBe(65);
    },
  );
});

describe('a malformed event', () => {
  const malformedEvent = { type: 'fileRead' };

  it('is logged', () => {
    const watch = launchAndRun(64);
    watch.dispatchEvent(malformedEvent);
    expect(watch.listEffects('logError')).toMatchObject([
      { message: expect.stringContaining('"fileRead" event') },
    ]);
  });

  it('does not stop the run', () => {
    const watch = launchAndRun(64);
    watch.dispatchEvent(malformedEvent);
    watch.runFor(36, 324);
    expect(watch.finishRun().durationS).toBe(100);
  });
});
