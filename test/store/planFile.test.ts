import { PLAN_FILE_LIMITS } from '@/core/planFile/parsePlanFile';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { importPlan, readPlanFile, sharePlan } from '@/store/planFile/planFileThunks';
import { createTestServices } from '@/test/support/createTestServices';
import { launchStore, seedDatabase, waitUntilIdle } from '@/test/support/launchStore';
import { createLargePlanFile, parseValidPlanFile } from '@/test/support/planFiles';
import { createProgram } from '@/test/support/plans';

const program = createProgram();

async function launchWithPlan() {
  const services = createTestServices();
  await seedDatabase(services, { program });
  return launchStore(services);
}

async function readBinaryFile(sizeBytes) {
  const file = {
    name: 'Photo',
    sizeBytes,
    readText: jest.fn().mockRejectedValue(new Error('The encoding is unknown')),
    deleteCopy: jest.fn().mockResolvedValue(undefined),
  };
  const { store } = await launchStore();
  return { file, result: await store.dispatch(readPlanFile(file)) };
}

it('shares the plan under the name of its goal', async () => {
  const { store, services } = await launchWithPlan();
  await store.dispatch(sharePlan());
  expect(services.files.sharedFiles).toEqual([
    { name: '10K plan', type: 'plan', text: serializePlanFile(program) },
  ]);
});

it('reports a plan that cannot be shared', async () => {
  const { store, services } = await launchWithPlan();
  jest.spyOn(services.files, 'shareFile').mockRejectedValue(new Error('Disk full'));
  await store.dispatch(sharePlan());
  expect(store.getState().toast.message).toMatch(/couldn’t be shared/);
});

it('refuses an oversized file without reading it', async () => {
  const { file, result } = await readBinaryFile(PLAN_FILE_LIMITS.sizeBytes + 1);
  expect(result).toEqual({ success: false, error: 'tooLarge' });
  expect(file.readText).not.toHaveBeenCalled();
});

it('refuses a file that is not text', async () => {
  const { result } = await readBinaryFile(100);
  expect(result).toEqual({ success: false, error: 'notAPlan' });
});

it('deletes its copy of a refused file', async () => {
  const { file } = await readBinaryFile(PLAN_FILE_LIMITS.sizeBytes + 1);
  expect(file.deleteCopy).toHaveBeenCalled();
});

describe('an imported plan at the file limits', () => {
  let app;
  const contexts = [];

  beforeAll(async () => {
    app = await launchWithPlan();
    app.services.watchLink.subscribeToDeliveries((text) => contexts.push(text));
    const sharedPlan = parseValidPlanFile(createLargePlanFile(1000, 25));
    await app.store.dispatch(
      importPlan({ sharedPlan, sharedFrom: 'Large', timing: 'startToday' }, null),
    );
    await waitUntilIdle();
  });

  it('reaches the watch in a context within the size limit', () => {
    expect(Buffer.byteLength(contexts[0])).toBeLessThanOrEqual(262_144);
  });

  it('is reported as too large for iCloud', () => {
    expect(app.store.getState().sync.status).toBe('quotaExceeded');
  });
});
