import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import { addDays } from '@/core/calendar/calendarDate';
import { createRunRecord } from '@/core/runs/createRunRecord';
import { type Pause, type RunRecord, type StepResult } from '@/core/runs/schema';
import { type Position } from '@/core/tracking/geodesy';
import { type WorkoutStep } from '@/core/workout/schema';
import { createLoopRoute } from '@/dev/simulation/loopRoute';
import { translatePosition } from '@/dev/simulation/offset';
import { createIdGenerator } from './ids';
import { createStep } from './workouts';

const SAMPLE_INTERVAL_S = 3;

const createRunId = createIdGenerator(77);

/** A part of a run at constant speed. */
interface SegmentOptions {
  distanceM: number;
  /** Defaults to 5:00 /km. */
  paceSecondsPerKm?: number;
  /** Replaces the pace. With a `distanceM` of 0 the runner stands. */
  durationS?: number;
  heartRateBpm?: number;
  /** The runner moves along the route, and the watch records only a pause. */
  isPaused?: boolean;
  hasGps?: boolean;
  /** Records the segment as the result of a step with these fields. */
  step?: Partial<WorkoutStep>;
}

interface RunOptions extends Partial<RunRecord> {
  segments?: SegmentOptions[];
  hasRoute?: boolean;
  hasHeartRate?: boolean;
  origin?: Position;
  routeSeed?: number;
}

function recordSegments(segments: SegmentOptions[]) {
  const readings = [
    { elapsedS: 0, distanceM: 0, routeM: 0, heartRateBpm: null as number | null, hasGps: true },
  ];
  const pauses: Pause[] = [];
  const stepResults: StepResult[] = [];
  let pausedM = 0;
  for (const segment of segments) {
    const { distanceM, paceSecondsPerKm = 300, heartRateBpm = 150, hasGps = true } = segment;
    const durationS = segment.durationS ?? (distanceM * paceSecondsPerKm) / 1000;
    const start = readings[readings.length - 1];
    if (segment.isPaused) {
      pauses.push({ elapsedS: start.elapsedS, durationS });
      pausedM += distanceM;
      continue;
    }
    for (const offsetS of [...range(SAMPLE_INTERVAL_S, durationS, SAMPLE_INTERVAL_S), durationS]) {
      const totalM = start.distanceM + distanceM * (offsetS / durationS);
      const elapsedS = start.elapsedS + offsetS;
      readings.push({
        elapsedS,
        distanceM: totalM,
        routeM: totalM + pausedM,
        heartRateBpm,
        hasGps,
      });
    }
    if (segment.step) {
      const step = createStep('distance', distanceM, segment.step);
      stepResults.push({ step, startS: start.elapsedS, durationS, distanceM, isComplete: true });
    }
  }
  return { readings, pauses, stepResults };
}

/**
 * Returns an easy 5 km at 6:00 /km on Sunday, January 10, 2027, with a route and heart rate.
 * Any `RunRecord` field in `options` replaces the generated one.
 */
export function createRun({
  segments = [{ distanceM: 5000, paceSecondsPerKm: 360 }],
  hasRoute = true,
  hasHeartRate = true,
  origin = { lat: 40.78, lon: -73.96 },
  routeSeed = 1,
  ...overrides
}: RunOptions = {}): RunRecord {
  const { readings, pauses, stepResults } = recordSegments(segments);
  const getOffset = createLoopRoute(randomLcg(routeSeed));
  const run = createRunRecord({
    id: createRunId(),
    sessionId: null,
    kind: 'easy',
    start: '2027-01-10T07:00:00.000-05:00',
    effort: 4,
    healthId: null,
    samples: readings.map(({ elapsedS, distanceM, heartRateBpm }) => ({
      elapsedS,
      distanceM,
      heartRateBpm: hasHeartRate ? heartRateBpm : null,
    })),
    route: readings
      .filter(({ hasGps }) => hasRoute && hasGps)
      .map(({ elapsedS, routeM }) => ({
        ...translatePosition(origin, getOffset(routeM)),
        t: elapsedS,
      })),
    pauses,
    stepResults,
    cues: [],
  });
  return { ...run, ...overrides };
}

/** Returns a warm-up and a completed 5 km trial step of `durationS`. */
export function createTrialRun(durationS: number, options = {}) {
  const segments = [
    { distanceM: 1000, paceSecondsPerKm: 400, step: { type: 'warmup' as const } },
    { distanceM: 5000, durationS, step: {} },
  ];
  return createRun({ kind: 'trial', segments, ...options });
}

/** Returns a run at 07:00 in New York on `date`. */
export function createRunOn(date: string, distanceM = 1000, options = {}) {
  return createRun({ start: `${date}T07:00:00.000-05:00`, segments: [{ distanceM }], ...options });
}

/** Returns one 1 km run for each of `runCount` days up to January 10, 2027, newest first. */
export function createDailyRuns(runCount: number) {
  return range(runCount).map((index) => createRunOn(addDays('2027-01-10', -index)));
}
