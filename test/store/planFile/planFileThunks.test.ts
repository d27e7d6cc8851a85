import { PLAN_FILE_LIMITS } from '@/core/planFile/parsePlanFile';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { importPlan, readPlanFile, sharePlan } from '@/store/planFile/planFileThunks';
import { launchSeededStore, launchStore, waitUntilIdle } from '@/test/support/launchStore';
import { createLargePlanFile, parseValidPlanFile } from '@/test/support/planFiles';
import { createProgram } from '@/test/support/plans';

const program = createProgram();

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
  const { store, services } = await launchSeededStore({ program });
  await store.dispatch(sharePlan());
  expect(services.files.sharedFiles).toEqual([
    { name: '10K plan', type: 'plan', text: serializePlanFile(program) },
  ]);
});

it('reports a plan that cannot be shared', async () => {
  const { store, services } = await launchSeededStore({ program });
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
  const sharedPlan = parseValidPlanFile(createLargePlanFile(1000, 25));

  async function importLargePlan(store) {
    await store.dispatch(
      importPlan({ sharedPlan, sharedFrom: 'Large', timing: 'startToday' }, null),
    );
    await waitUntilIdle();
  }

  it('reaches the watch in a context within the size limit', async () => {
    const { store, services } = await launchSeededStore({ program });
    const updateContext = jest.spyOn(services.watchLink, 'updateContext');
    await importLargePlan(store);
    expect(Buffer.byteLength(updateContext.mock.lastCall[0])).toBeLessThanOrEqual(262_144);
  });

  it('is reported as too large for iCloud', async () => {
    const { store } = await launchSeededStore({ program });
    await importLargePlan(store);
    expect(store.getState().sync.status).toBe('quotaExceeded');
  });
});
