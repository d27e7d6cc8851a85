import { getDriftTarget } from '@/core/cues/drift';
import { createProgram, findSessionOfKind } from '@/test/support/plans';

describe('the 5K race of a 45:00 runner', () => {
  const program = createProgram({ fiveKSeconds: 2700, goal: { type: '5k' } });
  const race = findSessionOfKind(program, 'race');

  it('raises no drift cue', () => {
    expect(getDriftTarget(race, race.steps[0], 2700)).toBeNull();
  });

  it('tells the runner to keep the walking breaks', () => {
    expect(race.purpose).toContain('walking breaks');
  });
});
