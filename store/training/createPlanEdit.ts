import { type Plan, type Program } from '@/core/plan/schema';
import { type TrainingEdit } from './trainingStorage';

/** The edit changes nothing when there is no plan, or when `editPlan` returns the same object. */
export function createPlanEdit(editPlan: (program: Program) => Plan): TrainingEdit {
  return (training) => {
    const { program } = training;
    if (program === null) return training;
    const plan = editPlan(program);
    return plan === program.plan ? training : { ...training, program: { ...program, plan } };
  };
}
