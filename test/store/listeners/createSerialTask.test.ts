import { createSerialTask } from '@/store/listeners/createSerialTask';
import { waitUntilIdle } from '@/test/support/launchStore';

it('runs once more for all requests made during a run', async () => {
  let finishFirstRun;
  const task = jest.fn().mockReturnValueOnce(new Promise((resolve) => (finishFirstRun = resolve)));
  const requestRun = createSerialTask(task, jest.fn());
  requestRun();
  await waitUntilIdle();
  requestRun();
  requestRun();
  finishFirstRun();
  await waitUntilIdle();
  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failure', async () => {
  const task = jest.fn().mockRejectedValue(new Error('failure'));
  const requestRun = createSerialTask(task, jest.fn());
  requestRun();
  await waitUntilIdle();
  requestRun();
  await waitUntilIdle();
  expect(task).toHaveBeenCalledTimes(2);
});
