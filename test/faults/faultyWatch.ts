import { type Effect } from '@/core/watch/protocol/effects';
import { launchWatch } from '@/test/support/launchWatch';

interface WatchCrash {
  /** The number of effects that are executed before the app is killed. */
  effectCount: number;
  /** How much of the last write is lost. */
  truncatedFraction: number;
  downtimeS: number;
}

class AppKilledError extends Error {}

/** A watch whose app can be killed between any two effects. */
export function createFaultyWatch(sendToPhone: (text: string) => void) {
  let remainingEffectCount = Infinity;
  let lastWrite: { fileName: string; text: string };

  function observeEffect(effect: Effect) {
    if (effect.type === 'writeFile' || effect.type === 'appendFile') lastWrite = effect;
    if (effect.type === 'sendFile' || effect.type === 'sendContext') sendToPhone(effect.text);
    remainingEffectCount -= 1;
    if (remainingEffectCount === 0) throw new AppKilledError();
  }

  const watch = launchWatch({ onEffect: observeEffect });

  function truncateLastWrite(fraction: number) {
    const fileText = watch.files.get(lastWrite.fileName);
    if (fileText === undefined) return;
    const keptLength = fileText.length - Math.round(fraction * lastWrite.text.length);
    watch.files.set(lastWrite.fileName, fileText.slice(0, keptLength));
    lastWrite = { ...lastWrite, text: '' };
  }

  return {
    ...watch,
    /** Performs `operation`. If it has enough effects for `crash`, the app dies and restarts. */
    performWithCrash(operation: () => void, crash: WatchCrash | null) {
      remainingEffectCount = crash?.effectCount ?? Infinity;
      try {
        operation();
      } catch (error) {
        if (!crash || !(error instanceof AppKilledError)) throw error;
        truncateLastWrite(crash.truncatedFraction);
        watch.advanceClock(crash.downtimeS);
        watch.relaunchApp();
      }
      remainingEffectCount = Infinity;
    },
  };
}
