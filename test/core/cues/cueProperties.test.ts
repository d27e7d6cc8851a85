import { pairs } from 'd3-array';
import fc from 'fast-check';
import { listWorkoutCues } from '@/core/cues/previewCues';
import { formatSpokenDuration } from '@/core/cues/spokenQuantities';
import { METERS_PER_UNIT, UNITS } from '@/core/format/units';
import { computeSplits } from '@/core/runs/computeSplits';
import { launchWorkout } from '@/test/support/launchWatch';
import { createStep, TEMPO_TARGET } from '@/test/support/workouts';

const stepArbitrary = fc
  .tuple(
    fc.oneof(
      fc.tuple(fc.constant('time'), fc.integer({ min: 25, max: 300 })),
      fc.tuple(
        fc.constant('distance'),
        fc.integer({ min: 1, max: 10 }).map((count) => count * 100),
      ),
    ),
    fc.constantFrom(TEMPO_TARGET, { type: 'recover' as const }, { type: 'warmup' as const }),
  )
  .map(([[measure, amount], overrides]) => createStep(measure, amount, overrides));

const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 12 }),
  units: fc.constantFrom(...UNITS),
  runner: fc.record({
    seed: fc.nat(),
    noiseProfile: fc.constantFrom('openSky', 'city'),
    hasSpeedChannel: fc.boolean(),
  }),
  segments: fc.array(
    fc.record({
      durationS: fc.integer({ min: 20, max: 300 }),
      pace: fc.constantFrom(220, 280, 324, 360, 500, Infinity),
    }),
    { minLength: 5, maxLength: 8 },
  ),
});

// Simulating a run is slow, so every property is checked on the same sample of runs.
const simulations = fc.sample(scenarioArbitrary, 20).map(({ steps, units, runner, segments }) => {
  const workout = { kind: 'intervals' as const, steps };
  const watch = launchWorkout(workout, { runner, training: { settings: { units } } });
  for (const { durationS, pace } of segments) watch.runFor(durationS, pace);
  return { run: watch.finishRun(), workout, units };
});

/** Returns when each step that the run reached was announced. */
function listStepCueTimesS({ run, workout, units }: (typeof simulations)[number]) {
  const stepCues = listWorkoutCues(workout, units);
  return run.stepResults.map(
    ({ startS }, stepIndex) =>
      run.cues.find(
        ({ elapsedS, text }) => elapsedS >= startS && text.startsWith(stepCues[stepIndex].text),
      )?.elapsedS,
  );
}

function listSpokenSplits({ run }) {
  const speech = run.cues.map(({ text }) => text).join(' ');
  return [...speech.matchAll(/(\d+) \w+\. Split pace (.+?) per/g)].map(([, splitNumber, pace]) => ({
    splitNumber: Number(splitNumber),
    pace,
  }));
}

function listStoredSplits({ run, units }) {
  return computeSplits(run.samples, METERS_PER_UNIT[units])
    .filter(({ distanceM }) => distanceM === METERS_PER_UNIT[units])
    .map(({ durationS }, index) => ({
      splitNumber: index + 1,
      pace: formatSpokenDuration(durationS),
    }));
}

describe('on random workouts and noisy runs', () => {
  it('starts cues at least 10 s apart', () => {
    for (const { run } of simulations) {
      const withoutEndReply = run.cues.slice(0, -1);
      const closeCuePairs = pairs(withoutEndReply).filter(
        ([before, after]) => after.elapsedS - before.elapsedS < 10,
      );
      expect(closeCuePairs).toEqual([]);
    }
  });

  it('speaks each stored split once, with its stored time', () => {
    const spokenSplits = simulations.map(listSpokenSplits);
    expect(spokenSplits.flat()).not.toHaveLength(0);
    expect(spokenSplits).toEqual(simulations.map(listStoredSplits));
  });

  it('announces the step after a timed step within a second', () => {
    for (const simulation of simulations) {
      const { stepResults } = simulation.run;
      listStepCueTimesS(simulation).forEach((cueS, stepIndex) => {
        if (stepResults[stepIndex - 1]?.step.measure === 'distance') return;
        expect(cueS).toBe(Math.ceil(stepResults[stepIndex].startS));
      });
    }
  });

  it('announces every step by the first route point after its start', () => {
    for (const simulation of simulations) {
      const { stepResults, route, durationS } = simulation.run;
      listStepCueTimesS(simulation).forEach((cueS, stepIndex) => {
        const nextPoint = route.find(({ t }) => t >= stepResults[stepIndex].startS);
        expect(cueS).toBeLessThanOrEqual(nextPoint?.t ?? durationS);
      });
    }
  });

  it('stores each completed step with exactly its planned amount', () => {
    const completedSteps = simulations
      .flatMap(({ run }) => run.stepResults)
      .filter(({ isComplete }) => isComplete);
    expect(completedSteps).not.toHaveLength(0);
    for (const { step, durationS, distanceM } of completedSteps) {
      expect(step.measure === 'time' ? durationS : distanceM).toBeCloseTo(step.amount, 6);
    }
  });
});
