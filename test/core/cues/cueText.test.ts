import { type Cue } from '@/core/cues/cue';
import { getCueText } from '@/core/cues/cueText';
import { getSampleCueText, listWorkoutCues } from '@/core/cues/previewCues';
import {
  formatSpokenDistance,
  formatSpokenDuration,
  formatSpokenMeasuredDistance,
  formatSpokenPace,
} from '@/core/cues/spokenQuantities';
import { createQuickStartWorkout } from '@/core/workout/quickStart';
import { createStep } from '@/test/support/workouts';

const INTERVALS = createQuickStartWorkout('intervals', 1500);

describe('spoken quantities', () => {
  it.each([
    [0, '0 seconds'],
    [61, '1 minute 1 second'],
    [300, '5 minutes'],
    [359.5, '6 minutes'],
    [4200, '1 hour 10 minutes'],
  ])('words %d s as "%s"', (durationS, expected) => {
    expect(formatSpokenDuration(durationS)).toBe(expected);
  });

  it.each([
    [800, 'km', '800 meters'],
    [800, 'mi', '800 meters'],
    [1000, 'km', '1 kilometer'],
    [1609, 'mi', '1 mile'],
    [6500, 'km', '6.5 kilometers'],
    [5000, 'mi', '3.1 miles'],
  ] as const)('words %d m in %s as "%s"', (distanceM, units, expected) => {
    expect(formatSpokenDistance(distanceM, units)).toBe(expected);
  });

  it('words a measured distance under a kilometer in meters', () => {
    expect(formatSpokenMeasuredDistance(800.4, 'km')).toBe('800 meters');
  });

  it('converts 5:30 /km to 8:51 /mi', () => {
    expect(formatSpokenPace(330, 'mi')).toBe('8 minutes 51 seconds per mile');
  });
});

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

  it('words the break of a run and walk as a walk of 90 seconds', () => {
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

  it('sends a racer on to the finish line', () => {
    const steps = [createStep('distance', 42_195)];
    expect(getCueText({ type: 'finish' }, { kind: 'race', steps }, 'mi')).toBe(
      'That’s the race distance. End your run after the finish line.',
    );
  });
});

describe('cue previews', () => {
  it('lists the cue of each step with its index', () => {
    const cues = listWorkoutCues(createQuickStartWorkout('fartlek', 1500), 'km');

    expect(cues).toHaveLength(9);
    expect(cues[3]).toEqual({ stepIndex: 3, text: 'Repeat 2 of 4. Surge for 3 minutes.' });
  });

  it('words the sample of a setting in the runner’s units', () => {
    expect(getSampleCueText('split', 'mi')).toBe(
      'You’ve covered 3 miles. Split pace 8 minutes 51 seconds per mile. Heart rate 152.',
    );
  });
});
