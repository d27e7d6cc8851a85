import { formatMeasuredDistanceValue } from '@/core/format/distance';
import { formatDuration } from '@/core/format/duration';
import { formatPaceValue } from '@/core/format/pace';
import { type Units } from '@/core/format/units';
import { type Metric } from '@/core/watch/protocol/views';
import { isTrackDistance } from '@/core/workout/describeStep';
import { type WorkoutStep } from '@/core/workout/schema';
import { getText } from '@/i18n';

// Metrics are rebuilt for every sensor event, so their fixed words are translated once.

const LABELS = {
  pace: getText('watch.metric.pace'),
  distance: getText('watch.metric.distance'),
  elapsed: getText('watch.metric.elapsed'),
  heartRate: getText('watch.metric.heartRate'),
  noHeartRate: getText('watch.metric.noHeartRate'),
  unknown: getText('watch.metric.unknown'),
  remaining: getText('watch.live.remaining'),
  extra: getText('watch.live.extra'),
};

const DISTANCE_UNITS = {
  m: { symbol: getText('format.unit.m'), name: getText('watch.metric.distanceUnit.m') },
  km: { symbol: getText('format.unit.km'), name: getText('watch.metric.distanceUnit.km') },
  mi: { symbol: getText('format.unit.mi'), name: getText('watch.metric.distanceUnit.mi') },
};

const PACE_UNITS = {
  km: { symbol: getText('format.paceUnit.km'), name: getText('watch.metric.paceUnit.km') },
  mi: { symbol: getText('format.paceUnit.mi'), name: getText('watch.metric.paceUnit.mi') },
};

const NO_PACE = getText('format.noPace');

/** Ticks arrive slightly before or after a whole second, which would repeat and skip seconds. */
const TICK_TOLERANCE_S = 0.1;

export function formatElapsedTime(elapsedS: number): string {
  return formatDuration(Math.floor(elapsedS + TICK_TOLERANCE_S));
}

export function createPaceMetric(paceSecondsPerKm: number | null, units: Units): Metric {
  const { symbol, name } = PACE_UNITS[units];
  if (paceSecondsPerKm === null) {
    return {
      value: NO_PACE,
      unit: symbol,
      accessibilityLabel: `${LABELS.pace}, ${LABELS.unknown}`,
    };
  }
  const value = formatPaceValue(paceSecondsPerKm, units);
  return { value, unit: symbol, accessibilityLabel: `${LABELS.pace}, ${value} ${name}` };
}

export function createDistanceMetric(distanceM: number, units: Units): Metric {
  const { symbol, name } = DISTANCE_UNITS[units];
  const value = formatMeasuredDistanceValue(distanceM, units);
  return { value, unit: symbol, accessibilityLabel: `${LABELS.distance}, ${value} ${name}` };
}

export function createElapsedMetric(elapsedS: number): Metric {
  const value = formatElapsedTime(elapsedS);
  return { value, unit: '', accessibilityLabel: `${LABELS.elapsed}, ${value}` };
}

export function createHeartRateMetric(bpm: number | null): Metric {
  return {
    value: bpm === null ? LABELS.noHeartRate : String(bpm),
    unit: '',
    accessibilityLabel: `${LABELS.heartRate}, ${bpm ?? LABELS.unknown}`,
  };
}

/** Formats as "4:10 to go", "320 m to go" or "6.48 km to go". */
export function createRemainingMetric(step: WorkoutStep, amount: number, units: Units): Metric {
  if (step.measure === 'time') {
    const value = formatDuration(Math.ceil(amount - TICK_TOLERANCE_S));
    return { value, unit: LABELS.remaining, accessibilityLabel: `${value} ${LABELS.remaining}` };
  }
  const isInMeters = isTrackDistance(step.amount);
  const { symbol, name } = DISTANCE_UNITS[isInMeters ? 'm' : units];
  const value = isInMeters ? String(Math.ceil(amount)) : formatMeasuredDistanceValue(amount, units);
  return {
    value,
    unit: `${symbol} ${LABELS.remaining}`,
    accessibilityLabel: `${value} ${name} ${LABELS.remaining}`,
  };
}

/** The time that the runner has continued after the last step. */
export function createExtraTimeMetric(durationS: number): Metric {
  const value = formatElapsedTime(durationS);
  return { value, unit: LABELS.extra, accessibilityLabel: `${value} ${LABELS.extra}` };
}
