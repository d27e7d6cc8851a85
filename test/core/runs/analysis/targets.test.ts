import { getOnTargetFraction, getTargetDeviationS } from '@/core/runs/analysis/targets';
import { createRun } from '@/test/support/runs';
import { TEMPO_TARGET } from '@/test/support/workouts';

function createTempoSegment(paceSecondsPerKm, durationS = 600) {
  return { distanceM: (durationS * 1000) / paceSecondsPerKm, durationS, step: TEMPO_TARGET };
}

describe('getOnTargetFraction', () => {
  it('weights each step by its time', () => {
    const segments = [createTempoSegment(324, 900), createTempoSegment(360, 300)];

    expect(getOnTargetFraction(createRun({ segments }))).toBe(0.75);
  });

  it('allows the 5 s/km margin that the watch allows', () => {
    expect(getOnTargetFraction(createRun({ segments: [createTempoSegment(335)] }))).toBe(1);
  });

  it('does not count a recovery against the next repeat', () => {
    const recovery = { distanceM: 200, paceSecondsPerKm: 480, step: { type: 'recover' as const } };
    const segments = [createTempoSegment(324, 60), recovery, createTempoSegment(324, 60)];

    expect(getOnTargetFraction(createRun({ segments }))).toBe(1);
  });

  it('ignores the pace of the warm-up', () => {
    const warmup = { distanceM: 1000, step: { type: 'warmup' as const, ...TEMPO_TARGET } };

    expect(getOnTargetFraction(createRun({ segments: [warmup, createTempoSegment(324)] }))).toBe(1);
  });

  it('returns null for a run without a target', () => {
    expect(
      getOnTargetFraction(createRun({ segments: [{ distanceM: 5000, step: {} }] })),
    ).toBeNull();
  });
});

describe('getTargetDeviationS', () => {
  it.each([
    [310, 'km', -8],
    [324, 'km', 0],
    [330.4, 'km', 0],
    [340, 'km', 10],
    [340, 'mi', 16],
  ] as const)('compares %d s/km with 5:18-5:30 /km, per %s, as %d s', (pace, units, expectedS) => {
    const [result] = createRun({ segments: [createTempoSegment(pace)] }).stepResults;

    expect(getTargetDeviationS(result, units)).toBe(expectedS);
  });

  it('returns null for a step without distance', () => {
    const segments = [{ distanceM: 0, durationS: 60, step: TEMPO_TARGET }];

    expect(getTargetDeviationS(createRun({ segments }).stepResults[0], 'km')).toBeNull();
  });
});
