import { packTrainingData } from '@/core/sync/syncDocument';
import { createWatchEngine } from '@/core/watch/createWatchEngine';
import { effectSchema } from '@/core/watch/protocol/effects';
import { watchEventSchema } from '@/core/watch/protocol/events';
import { viewSchema } from '@/core/watch/protocol/views';
import { buildWatchEngine } from '@/plugins/buildWatchEngine';
import { createWatchTrainingData } from '@/test/support/createWatchTrainingData';
import { launchWatch } from '@/test/support/launchWatch';
import { createProgram } from '@/test/support/plans';
import { createQuickJsEngine, loadQuickJs } from '@/test/support/quickJs';
import { recordEvents } from '@/test/support/recordEvents';

/** Returns the events of a noisy interval run with a pause, a GPS gap and a crash. */
function recordWorkout() {
  const eventTexts: string[] = [];
  const watch = launchWatch({
    runner: { noiseProfile: 'city' },
    createEngine: recordEvents(eventTexts),
  });
  const document = packTrainingData(
    createWatchTrainingData({ program: createProgram(), editedAt: watch.getNow() }),
  );
  watch.dispatchEvent({ type: 'cloudDocument', text: JSON.stringify(document) });
  ['Intervals', 'Start'].forEach(watch.pressButton);
  watch.waitUntilLive();
  watch.pressButton('Next step');
  watch.runFor(60, 360);
  watch.runFor(300, 298);
  ['Speak stats', 'Pause', 'Resume'].forEach(watch.pressButton);
  watch.runFor(33, 298, { location: null });
  watch.advanceClock(120);
  watch.relaunchApp();
  watch.pressButton('Resume');
  watch.runFor(120, 260);
  ['End', 'End run', 'Discard', 'Keep run', 'Raise effort', 'Save'].forEach(watch.pressButton);
  watch.relaunchApp();
  return eventTexts;
}

/** The two runtimes' trigonometric functions can differ in the last bits of a result. */
function roundDecimals(json) {
  return json.replace(/-?\d+\.\d+(e-\d+)?/g, (number) => Number(Number(number).toFixed(4)));
}

describe('the production bundle in QuickJS', () => {
  const eventTexts = recordWorkout();
  let outputTexts: string[];

  beforeAll(async () => {
    outputTexts = eventTexts.map(
      createQuickJsEngine(await loadQuickJs(), buildWatchEngine()).dispatchJson,
    );
  });

  it('answers every event of a workout as the source does in Node', () => {
    const engine = createWatchEngine();
    eventTexts.forEach((eventText, index) => {
      const expected = JSON.stringify(engine.dispatchEvent(JSON.parse(eventText)));
      expect(roundDecimals(outputTexts[index])).toBe(roundDecimals(expected));
    });
  });

  it('logs no error', () => {
    expect(outputTexts.filter((text) => text.includes('logError'))).toEqual([]);
  });

  it('exchanges only values that match the protocol schemas', () => {
    const outputs = outputTexts.map((text) => JSON.parse(text));
    const results = [
      ...eventTexts.map((text) => watchEventSchema.safeParse(JSON.parse(text))),
      ...outputs.map(({ view }) => viewSchema.safeParse(view)),
      ...outputs.flatMap(({ effects }) => effects.map((effect) => effectSchema.safeParse(effect))),
    ];
    expect(results.filter(({ success }) => !success)).toEqual([]);
  });
});
