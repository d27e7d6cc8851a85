import noop from 'lodash/noop';
import { withTimeout } from '@/services/withTimeout';

it('rejects a call that takes 15 s', async () => {
  const onRejected = jest.fn();
  withTimeout(new Promise(noop)).catch(onRejected);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalled();
});

it('accepts an answer that follows the expired timers of a suspended app', async () => {
  let resolveCall;
  const result = withTimeout(new Promise((resolve) => (resolveCall = resolve)));
  jest.runOnlyPendingTimers();
  resolveCall('answer');
  expect(await result).toBe('answer');
});
