import { getSampleCueText, listWorkoutCues } from '@/core/cues/previewCues';
import { createQuickStartWorkout } from '@/core/workout/quickStart';

describe('cue previews', () => {
  it('lists the cue of each step with its index', () => {
    const cues = listWorkoutCues(createQuickStartWorkout('fartlek', 1500), 'km');

    expect(cues).toHaveLength(9);
    expect(cues[3]).toEqual({ stepIndex: 3, text: 'Repeat 2 of 4. Surge for 3 minutes.' });
  });

  it('formats the sample of a setting in the runner’s units', () => {
    expect(getSampleCueText('split', 'mi')).toBe(
      'You’ve covered 3 miles. Split pace 8 minutes 51 seconds per mile. Heart rate 152.',
    );
  });
});
