import * as z from 'zod/mini';
import { type SpokenCue, spokenCueSchema } from '@/core/runs/schema';
import { getElapsedS } from '@/core/watch/run/activeRun';
import { browserSpeech } from '@/dev/fakes/browserSpeech';
import { type Observable } from '@/dev/state/observable';
import { type Scenario } from '@/dev/state/scenario';
import { createStoredObservable } from '@/dev/state/storage';
import { type WatchApp } from './createWatchApp';
import { readActiveRun } from './inspectRun';

/** Speaks the watch's cues through the browser, and returns those of the latest run. */
export function connectSpeech(app: WatchApp, { voice, speed }: Scenario): Observable<SpokenCue[]> {
  const cues = createStoredObservable('cues', z.array(spokenCueSchema), []);

  function speakCue(text: string): void {
    const run = readActiveRun(app.files);
    cues.setValue([...cues.getValue(), { elapsedS: run ? getElapsedS(run) : 0, text }]);
    // Fast playback produces cues faster than they can be spoken, so those that overlap are silent.
    const isOverlapping = speed.getValue() > 1 && speechSynthesis.speaking;
    if (voice.getValue() && !isOverlapping) browserSpeech.speakText(text);
  }

  app.subscribeToEffects((effect) => {
    if (effect.type === 'stopSpeech') browserSpeech.stopSpeaking();
    if (effect.type === 'speak') {
      speakCue(effect.text);
      app.dispatchEvent({ type: 'speechEnded', utteranceId: effect.utteranceId });
    }
  });
  app.view.addListener((view) => {
    if (view.type === 'countdown') cues.setValue([]);
  });
  voice.addListener(() => browserSpeech.stopSpeaking());
  return cues;
}
