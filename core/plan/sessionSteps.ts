import { type WorkoutStep } from '@/core/workout/schema';
import { type Step } from './schema';

export function createSessionSteps(sessionId: string, steps: WorkoutStep[]): Step[] {
  return steps.map((step, order) => ({ sessionId, order, ...step }));
}
