import { mean, range } from 'd3-array';
import clamp from 'lodash/clamp';
import { getDriftDirection } from '@/core/cues/drift';
import { getSecondsPerUnit } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { getAveragePace } from '@/core/pace/averagePace';
import { type PaceRange } from '@/core/pace/paceZones';
import { type DistanceSample, type RunDetails, type StepResult } from '@/core/runs/schema';
import { getStepTarget } from '@/core/workout/targets';
import { getSmoothedPace } from './smoothedPace';
import { getDistanceAtTimeM, getStepEndS } from './timeline';

const CHECK_INTERVAL_S = 3;

export interface TargetBand {
  start: DistanceSample;
  end: DistanceSample;
  target: PaceRange;
}

/** Lists the run steps that had a target. The pace of a warm-up or cool-down is only advice. */
export function listTargetBands({ stepResults, samples }: RunDetails): TargetBand[] {
  return stepResults.flatMap((result) => {
    const target = getStepTarget(result.step);
    if (result.step.type !== 'run' || !target) return [];
    const [start, end] = [result.startS, getStepEndS(result)].map((elapsedS) => ({
      elapsedS,
      distanceM: getDistanceAtTimeM(samples, elapsedS),
    }));
    return { start, end, target };
  });
}

/**
 * Returns the fraction of the time in target bands that was within the watch's drift margin of the
 * target, or null when the run had no target.
 */
export function getOnTargetFraction(run: RunDetails): number | null {
  const checks = listTargetBands(run).flatMap(({ start, end, target }) =>
    range(start.elapsedS + CHECK_INTERVAL_S / 2, end.elapsedS, CHECK_INTERVAL_S).map((elapsedS) => {
      const pace = getSmoothedPace(run, elapsedS);
      return pace !== null && getDriftDirection(pace, target) === null;
    }),
  );
  return mean(checks, Number) ?? null;
}

/**
 * Returns the seconds per kilometer or mile by which a step was slower (positive) or faster
 * (negative) than its target range, or null without a target or a pace. It compares rounded paces,
 * so that it agrees with the numbers on the screen.
 */
export function getTargetDeviationS(result: StepResult, units: Units): number | null {
  const target = getStepTarget(result.step);
  const pace = getAveragePace(result);
  if (!target || pace === null) return null;
  const [paceS, minS, maxS] = [pace, target.paceMin, target.paceMax].map((value) =>
    Math.round(getSecondsPerUnit(value, units)),
  );
  return paceS - clamp(paceS, minS, maxS);
}
