import { type Plan, type Program } from '@/core/plan/schema';
import { type TrainingEdit } from './trainingStorage';

/** Returns an edit that replaces the plan. It changes nothing without a plan, or with the same. */
export function createPlanEdit(editPlan: (program: Program) => Plan): TrainingEdit {
  return (training) => {
    const { program } = training;
    if (program === null) return training;
    const plan = editPlan(program);
    return plan === program.plan ? training : { ...training, program: { ...program, plan } };
  };
}
