import { type Workout, type WorkoutStep } from '@/core/workout/schema';

/** The tempo range of a 25:00 runner: 5:18-5:30 /km. */
export const TEMPO_TARGET = { paceMin: 318, paceMax: 330 };

export function createStep(measure, amount, overrides: Partial<WorkoutStep> = {}): WorkoutStep {
  return { type: 'run', measure, amount, paceMin: null, paceMax: null, ...overrides };
}

export function createTempoWorkout(durationS = 1200): Workout {
  return { kind: 'tempo', steps: [createStep('time', durationS, TEMPO_TARGET)] };
}
