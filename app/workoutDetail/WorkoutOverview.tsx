import { type ReactElement } from 'react';
import { type Stat, StatRow } from '@/components/StatRow';
import { IntensityChart } from '@/components/workout/IntensityChart';
import { getDistanceQuantity } from '@/core/format/distance';
import { getDurationQuantity } from '@/core/format/duration';
import { getPaceRangeQuantity } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { estimateWorkout } from '@/core/workout/estimates';
import { getIntensityProfile } from '@/core/workout/intensityProfile';
import { type Workout } from '@/core/workout/schema';
import { getWorkoutTarget } from '@/core/workout/targets';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectFiveKSeconds, selectUnits } from '@/store/training/trainingSlice';

function getPaceStat(workout: Workout, fiveKSeconds: number | null, units: Units): Stat {
  const target = getWorkoutTarget(workout, fiveKSeconds);
  if (target === null) {
    return {
      value: getText('workoutDetail.byFeel'),
      label: getText('workoutDetail.byFeelLabel'),
    };
  }
  const { value, unit } = getPaceRangeQuantity(target.range, units);
  const targetType = target.isAverage ? 'average' : 'target';
  const paceType = fiveKSeconds === null ? 'estimate' : targetType;
  return { value, label: getText(`workoutDetail.pace.${paceType}`, { unit }) };
}

interface WorkoutOverviewProps {
  workout: Workout;
  chartHeight: number;
}

/** The intensity chart of a workout, above its distance, time and pace. */
export function WorkoutOverview({ workout, chartHeight }: WorkoutOverviewProps): ReactElement {
  const fiveKSeconds = useAppSelector(selectFiveKSeconds);
  const units = useAppSelector(selectUnits);
  const { distanceM, durationS } = estimateWorkout(workout, fiveKSeconds);
  return (
    <>
      <IntensityChart
        kind={workout.kind}
        bars={getIntensityProfile(workout, fiveKSeconds)}
        maxHeight={chartHeight}
        label={getText('workoutDetail.chart', { count: workout.steps.length })}
      />
      <StatRow
        stats={[
          { label: getText('workoutDetail.distance'), ...getDistanceQuantity(distanceM, units) },
          { label: getText('workoutDetail.time'), ...getDurationQuantity(durationS) },
          getPaceStat(workout, fiveKSeconds, units),
        ]}
      />
    </>
  );
}
