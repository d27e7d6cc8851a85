import { type Cue } from '@/core/cues/cue';
import { getCueText } from '@/core/cues/cueText';
import { createQuickStartWorkout } from '@/core/workout/quickStart';
import { createStep } from '@/test/support/workouts';

const INTERVALS = createQuickStartWorkout('intervals', 1500);

describe('getCueText', () => {
  it.each<[string, Cue]>([
    [
      'Repeat 2 of 4. Run for 800 meters. Aim for 4 minutes 51 seconds to 5 minutes 6 seconds per kilometer.',
      { type: 'stepChange', stepIndex: 3 },
    ],
    ['Recover for 2 minutes.', { type: 'stepChange', stepIndex: 2 }],
    ['Run in 10 seconds.', { type: 'stepWarning', endingStepIndex: 0 }],
    ['Recover in 100 meters.', { type: 'stepWarning', endingStepIndex: 1 }],
    ['10 seconds to go.', { type: 'stepWarning', endingStepIndex: 8 }],
    [
      'You’ve covered 1 kilometer. Split pace 5 minutes 30 seconds per kilometer. Heart rate 152.',
      { type: 'split', splitNumber: 1, durationS: 330.4, heartRateBpm: 152 },
    ],
    [
      'You’ve covered 2 kilometers. Split pace 5 minutes per kilometer.',
      { type: 'split', splitNumber: 2, durationS: 299.5, heartRateBpm: null },
    ],
    [
      'Ease off. You’re at 4 minutes 30 seconds per kilometer.',
      { type: 'easeOff', paceSecondsPerKm: 270 },
    ],
    [
      'Current step: Run 1 of 4. Pace 4 minutes 58 seconds per kilometer. Distance 3.09 kilometers. Heart rate 168.',
      { type: 'stats', stepIndex: 1, paceSecondsPerKm: 298, distanceM: 3099, heartRateBpm: 168 },
    ],
    [
      'Workout complete. Distance 7 kilometers.',
      { type: 'stats', stepIndex: 9, paceSecondsPerKm: null, distanceM: 7000, heartRateBpm: null },
    ],
  ])('says "%s"', (expected, cue) => {
    expect(getCueText(cue, INTERVALS, 'km')).toBe(expected);
  });

  it('formats the break of a run and walk as a walk of 90 seconds', () => {
    const steps = [createStep('time', 90, { type: 'recover' })];
    expect(getCueText({ type: 'stepChange', stepIndex: 0 }, { kind: 'easy', steps }, 'km')).toBe(
      'Walk for 90 seconds.',
    );
  });

  it('allows walking in a new runner’s trial', () => {
    const steps = [createStep('distance', 5000)];
    expect(getCueText({ type: 'stepChange', stepIndex: 0 }, { kind: 'trial', steps }, 'km')).toBe(
      'Run for 5 kilometers. Keep it comfortable, and walk whenever you need to.',
    );
  });

  it('tells a racer to end the run after the finish line', () => {
    const steps = [createStep('distance', 42_195)];
    expect(getCueText({ type: 'finish' }, { kind: 'race', steps }, 'mi')).toBe(
      'That’s the race distance. End your run after the finish line.',
    );
  });
});
