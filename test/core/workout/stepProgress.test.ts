import { advanceSteps, INITIAL_STEP_PROGRESS, skipStep } from '@/core/workout/stepProgress';
import { createStep } from '@/test/support/workouts';

const PREVIOUS_SAMPLE = { elapsedS: 58, distanceM: 194 };
const CURRENT_SAMPLE = { elapsedS: 62, distanceM: 206 };

describe('advanceSteps', () => {
  it.each([createStep('time', 60), createStep('distance', 200)])(
    'interpolates the end of a $measure step between two samples',
    (step) => {
      const { progress } = advanceSteps(
        [step],
        INITIAL_STEP_PROGRESS,
        PREVIOUS_SAMPLE,
        CURRENT_SAMPLE,
      );
      expect(progress).toEqual({ stepIndex: 1, stepStart: { elapsedS: 60, distanceM: 200 } });
    },
  );

  it('completes every step that ends within one GPS gap', () => {
    const steps = [createStep('distance', 200), createStep('time', 30), createStep('time', 600)];
    const { results } = advanceSteps(steps, INITIAL_STEP_PROGRESS, PREVIOUS_SAMPLE, {
      elapsedS: 158,
      distanceM: 494,
    });
    expect(results).toMatchObject([
      { startS: 0, durationS: 60, distanceM: 200 },
      { startS: 60, durationS: 30, distanceM: 90 },
    ]);
  });
});

describe('skipStep', () => {
  it('records the part that was run as incomplete', () => {
    const { results } = skipStep([createStep('time', 600)], INITIAL_STEP_PROGRESS, CURRENT_SAMPLE);
    expect(results).toMatchObject([{ durationS: 62, distanceM: 206, isComplete: false }]);
  });
});
