import { launchWatch } from '@/test/support/launchWatch';

const ON_TARGET_PACE_SECONDS_PER_KM = 324;
const DRIFT_CUE_PATTERN = /Speed up|Ease off|Back on pace/;

/** The watch has its paces from an earlier sync. No message reaches it from here on. */
function startTempoStepInFlightMode() {
  const watch = launchWatch();
  watch.relaunchApp();
  watch.pressButton('Tempo');
  watch.pressButton('Start');
  watch.waitUntilLive();
  watch.runFor(600, 390);
  watch.runFor(60, ON_TARGET_PACE_SECONDS_PER_KM);
  return watch;
}

describe.each([
  { deviation: 'for 30 s', durationS: 30, pace: 345 },
  { deviation: 'by 30 s/km', durationS: 60, pace: 360 },
])('a tempo run that is too slow $deviation', ({ durationS, pace }) => {
  it('speaks "speed up"', () => {
    const watch = startTempoStepInFlightMode();

    watch.runFor(durationS, pace);

    expect(watch.listSpokenTexts(DRIFT_CUE_PATTERN)).toEqual([
      expect.stringMatching(/^Speed up\./),
    ]);
  });

  it('speaks "back on pace" once when the pace returns', () => {
    const watch = startTempoStepInFlightMode();
    watch.runFor(durationS, pace);

    watch.runFor(180, ON_TARGET_PACE_SECONDS_PER_KM);

    expect(watch.listSpokenTexts(DRIFT_CUE_PATTERN).slice(1)).toEqual(['Back on pace.']);
  });
});
