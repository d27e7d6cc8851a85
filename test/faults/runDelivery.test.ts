import fc from 'fast-check';
import { createFaultyPhone } from './faultyPhone';
import { createFaultyWatch } from './faultyWatch';

const RUN_DURATION_S = 12;
/** A run that is saved from its log alone lacks at most one checkpoint and one sample interval. */
const MAX_LOST_S = 8;

const crashArbitrary = fc.record({
  effectCount: fc.integer({ min: 1, max: 8 }),
  truncatedFraction: fc.constantFrom(0, 0, 0.01, 0.5, 1),
  downtimeS: fc.constantFrom(0, 600),
});

const deliveryArbitrary = fc.record({
  messageIndex: fc.nat(),
  outcome: fc.constantFrom('delivered', 'dropped', 'repeated'),
  phoneCallCount: fc.option(fc.nat(25), { nil: Infinity }),
  watchCrash: fc.option(crashArbitrary),
});

type Delivery = typeof deliveryArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const runArbitrary = fc.record({
  isDiscarded: fc.constantFrom(false, false, false, true),
  /** By the index of the runner's action: a tap or one second of running. */
  crashes: fc.dictionary(fc.nat(RUN_DURATION_S + 5).map(String), crashArbitrary, {
    maxKeys: 12,
    size: 'max',
  }),
  deliveries: fc.array(deliveryArbitrary),
});

async function createDevices() {
  const messages: { receiver: 'phone' | 'watch'; text: string }[] = [];
  const watch = createFaultyWatch((text) => messages.push({ receiver: 'phone', text }));
  const phone = await createFaultyPhone((text) => messages.push({ receiver: 'watch', text }));
  return { watch, phone, messages };
}

type Devices = Awaited<ReturnType<typeof createDevices>>;

/** Returns the button that leads toward the end of the run, or null to run or wait for a second. */
function chooseButton(view, runS, isDiscarded) {
  if (view.type === 'live') return runS < RUN_DURATION_S ? null : 'End';
  if (view.type === 'summary') return isDiscarded ? 'Discard' : 'Save';
  const titles = { recovery: 'Resume', endConfirmation: 'End run', discardConfirmation: 'Discard' };
  return titles[view.state] ?? null;
}

/** Runs once, reacting to whatever the watch shows. Returns the runs that must reach the phone. */
function recordRun({ watch }: Devices, { isDiscarded, crashes }) {
  ['Easy run', 'Start'].forEach(watch.pressButton);
  watch.waitUntilLive();
  const start = watch.getNow();
  let runS = 0;
  let isDiscardConfirmed = false;
  for (let actionIndex = 0; watch.getView().type !== 'home'; actionIndex += 1) {
    const view = watch.getView();
    const title = chooseButton(view, runS, isDiscarded);
    isDiscardConfirmed = view.type === 'prompt' && view.state === 'discardConfirmation';
    // An immediate confirmation would be ignored as a double tap.
    if (isDiscardConfirmed) watch.advanceClock(1);
    if (title === null) runS += 1;
    const performAction = () => (title === null ? watch.runFor(1, 300) : watch.pressButton(title));
    watch.performWithCrash(performAction, crashes[actionIndex]);
  }
  return isDiscardConfirmed ? [] : [{ start, runS }];
}

async function deliverMessage(
  { watch, phone, messages }: Devices,
  {
    messageIndex = 0,
    outcome = 'delivered',
    phoneCallCount = Infinity,
    watchCrash = null,
  }: Partial<Delivery> = {},
) {
  if (messages.length === 0) return;
  const [message] = messages.splice(messageIndex % messages.length, 1);
  const { receiver, text } = message;
  if (outcome === 'dropped') return;
  if (outcome === 'repeated') messages.push(message);
  if (receiver === 'phone') await phone.receiveMessage(text, phoneCallCount);
  else
    watch.performWithCrash(() => watch.dispatchEvent({ type: 'phoneMessage', text }), watchCrash);
}

async function deliverAllMessages(devices: Devices) {
  devices.watch.dispatchEvent({ type: 'phoneReachable' });
  while (devices.messages.length > 0) await deliverMessage(devices);
}

describe('with killed apps, truncated writes and dropped, repeated and reordered messages', () => {
  it('moves each run that was not discarded from the watch to the phone exactly once', async () => {
    const scenarioArbitrary = fc.array(runArbitrary, { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const devices = await createDevices();
      const expectedRuns: { start: string; runS: number }[] = [];
      for (const run of scenario) {
        expectedRuns.push(...recordRun(devices, run));
        for (const delivery of run.deliveries) await deliverMessage(devices, delivery);
      }
      await deliverAllMessages(devices);
      const storedRuns = await devices.phone.listRuns();
      devices.phone.stopApp();

      expect(storedRuns.map((run) => run?.start)).toEqual(expectedRuns.map(({ start }) => start));
      expectedRuns.forEach(({ runS }, index) => {
        expect(storedRuns[index]?.durationS).toBeGreaterThanOrEqual(runS - MAX_LOST_S);
      });
      expect(devices.watch.getViewOfType('home').notices).toEqual([]);
    });
    await fc.assert(property, { numRuns: 20 });
  });
});
