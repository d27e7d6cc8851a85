import { getLocalDate } from '@/core/calendar/timestamp';
import { type FiveKTime } from '@/core/pace/schema';
import { rebuildPlan } from '@/core/plan/rebuildPlan';
import { getLongestRecentRunM } from '@/core/plan/recentTraining';
import { type Program } from '@/core/plan/schema';
import { updatePlanPaces } from '@/core/plan/updatePaces';
import { type Services } from '@/services/Services';
import { type TrainingEdit } from './trainingStorage';

/** Returns an edit that sets the 5K time and applies it to the planned sessions from today on. */
export function createPaceProfileEdit(
  { fiveKSeconds, source }: FiveKTime,
  { clock, system }: Services,
): TrainingEdit {
  const updatedAt = clock.getNow();
  const today = getLocalDate(updatedAt);

  function updateProgram(program: Program, isFirstTime: boolean): Program {
    const { goal, plan } = program;
    const isSizedForEstimate = isFirstTime && plan.sharedFrom === null;
    if (!isSizedForEstimate) return { goal, plan: updatePlanPaces(plan, fiveKSeconds, today) };
    const longestRecentRunM = getLongestRecentRunM(program, null, today);
    return rebuildPlan({
      program,
      fiveKSeconds,
      longestRecentRunM,
      today,
      createId: system.createId,
    });
  }

  return (training) => ({
    ...training,
    paceProfile: { fiveKSeconds, source, updatedAt },
    program: training.program && updateProgram(training.program, training.paceProfile === null),
  });
}
