import { formatWorkoutOutline } from '@/core/workout/formatWorkoutOutline';
import { createTimeStep, joinWithRecoveries } from '@/core/workout/steps';
import { applyTargets } from '@/core/workout/targets';

function formatOutline(kind, durationsS) {
  const runSteps = durationsS.map((durationS) => createTimeStep('run', durationS));
  const steps = applyTargets({ kind, steps: joinWithRecoveries(runSteps, 60) }, null);
  return formatWorkoutOutline({ kind, steps }, 'km');
}

describe('formatWorkoutOutline', () => {
  it('omits the shorter last run of a run and walk', () => {
    expect(formatOutline('easy', [180, 180, 60])).toBe('3 min runs · 1 min walks');
  });

  it('names the shared unit of a range once', () => {
    expect(formatOutline('fartlek', [60, 120])).toBe('1–2 min surges · 1 min jogs');
  });

  it('names both units of a range when they differ', () => {
    expect(formatOutline('fartlek', [30, 120])).toBe('30 s–2 min surges · 1 min jogs');
  });
});
