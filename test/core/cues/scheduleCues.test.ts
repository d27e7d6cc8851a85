import { createDefaultSettings } from '@/core/settings/schema';
import { launchWorkout } from '@/test/support/launchWatch';
import { createStep, createTempoWorkout, TEMPO_TARGET } from '@/test/support/workouts';

const ALL_CUES = createDefaultSettings('km').cues;
const NO_CUES = {
  stepChange: false,
  stepWarning: false,
  halfway: false,
  split: false,
  drift: false,
};

/** Runs `steps` at 5:00 /km and returns the cues that match `pattern`. */
function listCues(steps, durationS, pattern) {
  const watch = launchWorkout({ kind: 'intervals', steps });
  watch.runFor(durationS, 300);
  return watch.finishRun().cues.filter(({ text }) => pattern.test(text));
}

/** Produces every type of cue. */
function runWithCueSettings(cues) {
  const steps = [createStep('time', 400, TEMPO_TARGET), createStep('time', 60)];
  const watch = launchWorkout({ kind: 'tempo', steps }, { training: { settings: { cues } } });
  watch.runFor(40, 360);
  watch.runFor(60, 324);
  watch.runFor(40, 280);
  watch.runFor(330, 324);
  watch.pressButton('Pause');
  return watch;
}

describe('the step warning', () => {
  it('comes 10 s before the end of a timed step', () => {
    expect(
      listCues([createStep('time', 60), createStep('time', 300)], 70, /in 10 seconds/),
    ).toEqual([{ elapsedS: 50, text: 'Run in 10 seconds.' }]);
  });

  it('comes 100 m before the end of a distance step', () => {
    const [cue] = listCues([createStep('distance', 405)], 130, /100 meters to go/);
    expect(cue.elapsedS).toBe(92);
  });

  it('is omitted when a GPS gap delays the step’s own cue until just before it', () => {
    const steps = [createStep('distance', 100), createStep('distance', 200)];
    const watch = launchWorkout({ kind: 'intervals', steps });
    watch.runFor(25, 300);
    watch.runFor(32, 300, { location: null, pedometerDistanceM: null });
    watch.runFor(20, 300, { pedometerDistanceM: null });
    expect(watch.listSpokenTexts().at(-1)).toMatch(/^Repeat 2 of 2/);
  });

  it('is omitted for steps under 30 s or 200 m', () => {
    const steps = [createStep('time', 29), createStep('distance', 199)];
    expect(listCues(steps, 100, /10 seconds|100 meters/)).toEqual([]);
  });
});

describe('the halfway cue', () => {
  it('comes at half the distance when every step is a distance', () => {
    const steps = [createStep('distance', 200), createStep('distance', 1010, TEMPO_TARGET)];
    expect(listCues(steps, 300, /halfway/)).toMatchObject([{ elapsedS: 182 }]);
  });

  it('comes at half the estimated time otherwise', () => {
    // The distance step is estimated at 162 s.
    const steps = [createStep('time', 238), createStep('distance', 500, TEMPO_TARGET)];
    expect(listCues(steps, 300, /halfway/)).toMatchObject([{ elapsedS: 200 }]);
  });

  it('is not announced when the runner skips past it', () => {
    const watch = launchWorkout({
      kind: 'tempo',
      steps: [createStep('time', 600), createStep('time', 60)],
    });
    watch.pressButton('Next step');
    watch.runFor(70, 300);
    expect(watch.listSpokenTexts(/halfway/)).toEqual([]);
  });
});

describe('cues that collide', () => {
  it('joins a split to the step warning that follows within 10 s', () => {
    expect(listCues([createStep('time', 315)], 330, /Split/)).toEqual([
      {
        elapsedS: 305,
        text: expect.stringMatching(/^10 seconds to go\. You’ve covered 1 kilometer\./),
      },
    ]);
  });

  it('delays a split until 10 s after a step change', () => {
    const steps = [createStep('time', 297), createStep('time', 900)];
    expect(listCues(steps, 330, /Split/)).toMatchObject([{ elapsedS: 307 }]);
  });

  it('speaks three splits in a workout that ends at exactly 3,000 m', () => {
    expect(listCues([createStep('distance', 3000)], 905, /Split/)).toHaveLength(3);
  });

  it('speaks a queued split when the runner ends the run', () => {
    const [cue] = listCues([createStep('time', 297), createStep('time', 900)], 303, /Split/);
    expect(cue.text).toMatch(/^Run paused\. You’ve covered 1 kilometer\./);
  });

  it('replies to a tap at once', () => {
    const watch = launchWorkout(createTempoWorkout());
    watch.pressButton('Speak stats');
    expect(watch.listSpokenTexts().at(-1)).toMatch(/^Current step: Run\. Distance 0 meters\./);
  });
});

describe('cue settings', () => {
  const CUE_PATTERNS = {
    stepChange: /Repeat \d of 2|Workout complete/,
    stepWarning: /in 10 seconds|to go/,
    halfway: /halfway/,
    split: /Split pace/,
    drift: /Speed up|Ease off|Back on pace/,
  };

  it.each(Object.keys(CUE_PATTERNS))('silences only %s when that setting is off', (setting) => {
    const speech = runWithCueSettings({ ...ALL_CUES, [setting]: false })
      .listSpokenTexts()
      .join(' ');
    const silentSettings = Object.keys(CUE_PATTERNS).filter(
      (key) => !CUE_PATTERNS[key].test(speech),
    );
    expect(silentSettings).toEqual([setting]);
  });

  it('says nothing, not even on a pause, when every setting is off', () => {
    expect(runWithCueSettings(NO_CUES).listSpokenTexts()).toEqual([]);
  });

  it('plays a distinct haptic for each step and drift cue with the voice off', () => {
    const haptics = runWithCueSettings(NO_CUES)
      .listEffects('playHaptic')
      .map(({ haptic }) => haptic);
    const afterCountdown = haptics.slice(3);
    expect(afterCountdown).toEqual([
      'notification',
      'directionUp',
      'click',
      'directionDown',
      'click',
      'notification',
      'success',
      'stop',
    ]);
  });
});
