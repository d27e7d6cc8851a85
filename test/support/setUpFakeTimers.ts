// Each test starts at the same instant with no pending timer, and time passes only when the test
// advances it. `waitUntilIdle` needs the real task queues.
beforeEach(() => {
  jest.useFakeTimers({
    now: Date.parse('2027-01-11T06:00:00-05:00'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
