import { getDriftTarget, INITIAL_DRIFT_STATE, trackDrift } from '@/core/cues/drift';
import { type Workout } from '@/core/workout/schema';
import { createSimulatedRunner } from '@/dev/simulation/simulatedRunner';
import { launchWatch, launchWorkout } from '@/test/support/launchWatch';
import { createProgram, findSessionOfKind } from '@/test/support/plans';
import { createStep, createTempoWorkout, TEMPO_TARGET } from '@/test/support/workouts';

const ON_TARGET_PACE_SECONDS_PER_KM = 324;
const SLOW_PACE_SECONDS_PER_KM = 360;
const CORRECTION_PATTERN = /Speed up|Ease off/;

function listCorrectionTimesS(watch) {
  return watch
    .finishRun()
    .cues.flatMap(({ text, elapsedS }) => (CORRECTION_PATTERN.test(text) ? elapsedS : []));
}

/** Runs at `pace` for `durationS` with a receiver that reports `locationOverrides`. */
function runWithReceiver(durationS, pace, locationOverrides) {
  const watch = launchWatch();
  const runner = createSimulatedRunner({ seed: 1, noiseProfile: 'none' });
  const rows = Array.from({ length: durationS }, () => {
    const second = runner.advanceSecond(1000 / pace);
    const location = { ...second.location!, ...locationOverrides };
    return { ...second, location, deviceDistanceM: null, event: null };
  });
  watch.replayRecording(createTempoWorkout(), rows);
  return watch;
}

describe('drift cues', () => {
  it.each([
    [336, 'Speed up. You’re at 5 minutes 36 seconds per kilometer.'],
    [312, 'Ease off. You’re at 5 minutes 12 seconds per kilometer.'],
  ])('corrects %d s/km, which is just outside the margin', (pace, expected) => {
    const watch = launchWorkout();
    watch.runFor(30, pace);
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([expected]);
  });

  it.each([313, 335])('accepts %d s/km, which is inside the margin', (pace) => {
    const watch = launchWorkout();
    watch.runFor(120, pace);
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([]);
  });

  it('waits for 20 s of drift', () => {
    const watch = launchWorkout();
    watch.runFor(19, SLOW_PACE_SECONDS_PER_KM);
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([]);
  });

  it.each([
    ['tempo', 60],
    ['easy', 300],
    ['long', 300],
  ] as const)('repeats on a %s run every %d s', (kind, intervalS) => {
    const watch = launchWorkout({ ...createTempoWorkout(), kind });
    watch.runFor(340, SLOW_PACE_SECONDS_PER_KM);
    const [firstS, secondS] = listCorrectionTimesS(watch);
    expect(secondS - firstS).toBe(intervalS);
  });

  it('is silent at 5:33 after "speed up", because that is outside the range itself', () => {
    const watch = launchWorkout();
    watch.runFor(30, SLOW_PACE_SECONDS_PER_KM);
    watch.runFor(120, 333);
    expect(watch.listSpokenTexts().at(-1)).toMatch(/^Speed up/);
  });

  it('says "back on pace" once at 5:29', () => {
    const watch = launchWorkout();
    watch.runFor(30, SLOW_PACE_SECONDS_PER_KM);
    watch.runFor(60, 333);
    watch.runFor(120, 329);
    expect(watch.listSpokenTexts(/Back on pace/)).toHaveLength(1);
  });

  it.each([
    ['a stop', (watch) => watch.standFor(20)],
    ['a GPS gap', (watch) => watch.runFor(20, SLOW_PACE_SECONDS_PER_KM, { location: null })],
    ['a pause', (watch) => ['Pause', 'Resume'].forEach(watch.pressButton)],
    ['a step change', (watch) => watch.pressButton('Next step')],
  ])('restarts the timer after %s', (_name, interruptDrift) => {
    const step = createStep('time', 600, TEMPO_TARGET);
    const watch = launchWorkout({ kind: 'tempo', steps: [step, step] });
    watch.runFor(12, SLOW_PACE_SECONDS_PER_KM);
    interruptDrift(watch);
    watch.runFor(18, SLOW_PACE_SECONDS_PER_KM);
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([]);
  });

  it('counts 20 s from the start of a step that the runner enters too slowly', () => {
    const steps = [createStep('time', 30), createStep('time', 600, TEMPO_TARGET)];
    const watch = launchWorkout({ kind: 'tempo', steps });
    watch.runFor(60, SLOW_PACE_SECONDS_PER_KM);
    expect(listCorrectionTimesS(watch)).toEqual([50]);
  });

  it('does not count the pace of a recovery against the next repeat', () => {
    const recovery = createStep('time', 120, { type: 'recover' });
    const repeat = createStep('distance', 800, { paceMin: 291, paceMax: 306 });
    const watch = launchWorkout({ kind: 'intervals', steps: [recovery, repeat] });
    watch.runFor(120, 480);
    watch.runFor(240, 300);
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([]);
  });

  it('is silent in the last 15 s of a step', () => {
    const cues = { stepChange: true, stepWarning: false, halfway: false, split: true, drift: true };
    const watch = launchWorkout(createTempoWorkout(35), { training: { settings: { cues } } });
    watch.runFor(35, SLOW_PACE_SECONDS_PER_KM);
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([]);
  });

  it('drops a cue that became stale while another one was spoken', () => {
    const watch = launchWorkout();
    watch.runFor(19, SLOW_PACE_SECONDS_PER_KM);
    watch.pressButton('Speak stats');
    watch.runFor(9, SLOW_PACE_SECONDS_PER_KM);
    watch.pressButton('Speak stats');
    watch.runFor(60, 318);
    expect(watch.listSpokenTexts(/Speed up|Back on pace/)).toEqual([]);
  });

  it.each<[string, Workout]>([
    [
      'a warm-up',
      { kind: 'tempo', steps: [createStep('time', 600, { ...TEMPO_TARGET, type: 'warmup' })] },
    ],
    ['a step without a target', { kind: 'trial', steps: [createStep('distance', 5000)] }],
    [
      'a run and walk',
      {
        kind: 'easy',
        steps: [createStep('time', 600, TEMPO_TARGET), createStep('time', 60, { type: 'recover' })],
      },
    ],
  ])('is silent in %s', (_name, workout) => {
    const watch = launchWorkout(workout);
    watch.runFor(120, SLOW_PACE_SECONDS_PER_KM);
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([]);
  });

  it('is silent when the distance contradicts a speed channel that reads 5% low', () => {
    const watch = runWithReceiver(90, ON_TARGET_PACE_SECONDS_PER_KM, {
      speedMps: 950 / ON_TARGET_PACE_SECONDS_PER_KM,
    });
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([]);
  });

  it('waits longer before it corrects a small drift under poor reception', () => {
    const [cueS] = listCorrectionTimesS(runWithReceiver(120, 340, { horizontalAccuracyM: 10 }));
    expect(cueS).toBeGreaterThan(60);
  });

  it('corrects a large drift on time under poor reception', () => {
    const [cueS] = listCorrectionTimesS(runWithReceiver(30, 390, { horizontalAccuracyM: 10 }));
    expect(cueS).toBeLessThanOrEqual(22);
  });

  it('is not delayed by a split, which joins it instead', () => {
    const watch = launchWorkout();
    watch.runFor(305, ON_TARGET_PACE_SECONDS_PER_KM);
    watch.runFor(30, SLOW_PACE_SECONDS_PER_KM);
    expect(watch.listSpokenTexts().at(-1)).toMatch(/^Speed up\..+ 1 kilometer\./);
  });

  it('is silent while the 5K time is unknown', () => {
    const watch = launchWorkout(createTempoWorkout(), { training: { fiveKSeconds: null } });
    watch.runFor(120, SLOW_PACE_SECONDS_PER_KM);
    expect(watch.listSpokenTexts(CORRECTION_PATTERN)).toEqual([]);
  });
});

describe('trackDrift', () => {
  function getExcursionStartS(paces: number[]) {
    const readings = paces.map((paceSecondsPerKm, elapsedS) => ({
      elapsedS,
      measurement: { elapsedS, distanceM: 0 },
      paceSecondsPerKm,
      accuracyM: 1,
      target: TEMPO_TARGET,
    }));
    return readings.reduce(trackDrift, INITIAL_DRIFT_STATE).excursion?.startS;
  }

  it('keeps timing through 2 s of noise', () => {
    expect(
      getExcursionStartS([
        SLOW_PACE_SECONDS_PER_KM,
        ON_TARGET_PACE_SECONDS_PER_KM,
        300,
        SLOW_PACE_SECONDS_PER_KM,
      ]),
    ).toBe(0);
  });

  it('restarts after 10 s on target', () => {
    expect(
      getExcursionStartS([
        SLOW_PACE_SECONDS_PER_KM,
        ...Array(10).fill(ON_TARGET_PACE_SECONDS_PER_KM),
        SLOW_PACE_SECONDS_PER_KM,
      ]),
    ).toBe(11);
  });
});

describe('getDriftTarget', () => {
  it('is null for the 5K race of a 45:00 runner, who takes walking breaks', () => {
    const program = createProgram({ fiveKSeconds: 2700, goal: { type: '5k' } });
    const race = findSessionOfKind(program, 'race');
    expect(getDriftTarget(race, race.steps[0], 2700)).toBeNull();
  });
});
