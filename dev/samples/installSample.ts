import { packTrainingData } from '@/core/sync/syncDocument';
import { createFakePlanSync } from '@/dev/fakes/createFakePlanSync';
import { type PhoneServices } from '@/dev/phone/loadPhoneServices';
import { createDatabase } from '@/services/database/createDatabase';
import { openNativeConnection } from '@/services/database/nativeConnection';
import { type Sample, type TrainingHistory } from './samples';
import { storeHistory } from './storeHistory';

async function storeOnAnotherPhone(
  history: TrainingHistory,
  services: PhoneServices,
): Promise<void> {
  const database = createDatabase(() => openNativeConnection(':memory:'));
  const training = await storeHistory(history, { ...services, database });
  const planSync = createFakePlanSync(services.planSync.cloud);
  await planSync.pushPlan(JSON.stringify(packTrainingData(training)));
}

export async function installSample(
  { history, isFromAnotherPhone }: Sample,
  services: PhoneServices,
): Promise<void> {
  if (!history) return;
  if (isFromAnotherPhone) await storeOnAnotherPhone(history, services);
  else await storeHistory(history, services);
}
