import { skipSession } from '@/core/plan/editSession';
import { createFakeCloud, createFakePlanSync } from '@/dev/fakes/createFakePlanSync';
import { createPlanEdit } from '@/store/training/createPlanEdit';
import { commitTrainingEdit } from '@/store/training/trainingStorage';
import { createTestServices } from '@/test/support/createTestServices';
import { launchStore, seedDatabase, waitUntilIdle } from '@/test/support/launchStore';
import { createProgram } from '@/test/support/plans';

export const program = createProgram();

export async function launchDevice({ cloud = createFakeCloud(), hasPlan = true } = {}) {
  const services = { ...createTestServices(), planSync: createFakePlanSync(cloud) };
  if (hasPlan) await seedDatabase(services, { program });
  const { store, stopListeners } = await launchStore(services);
  return { store, services, stopListeners, cloud, planSync: services.planSync };
}

export async function commitEdit({ store }, edit) {
  await store.dispatch(commitTrainingEdit(edit));
  await waitUntilIdle();
}

export function skipFirstSession(device) {
  return commitEdit(
    device,
    createPlanEdit(({ plan }) => skipSession(plan, plan.sessions[0].id)),
  );
}

export async function setCondition({ planSync }, condition) {
  planSync.setCondition(condition);
  await waitUntilIdle();
}

export function getStatus({ store }) {
  return store.getState().sync.status;
}
