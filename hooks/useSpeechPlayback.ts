import { useEffect, useState } from 'react';
import { withTimeout } from '@/services/withTimeout';
import { attemptAction } from '@/store/toast/attemptAction';
import { useAppDispatch } from './useAppStore';
import { useServices } from './useServices';

/** iOS reports no error for a text that it fails to speak. */
const SPEECH_TIMEOUT_MS = 30_000;

interface SpeechPlayback {
  /** The index of the text that is being spoken, or null while silent. */
  activeIndex: number | null;
  activeText: string | null;
  /** Speaks `texts` in order, in place of any current playback. */
  startPlayback(texts: string[]): void;
  stopPlayback(): void;
}

/** Playback stops when the calling component unmounts. */
export function useSpeechPlayback(): SpeechPlayback {
  const dispatch = useAppDispatch();
  const { speech, system } = useServices();
  const [playback, setPlayback] = useState<{ texts: string[]; index: number } | null>(null);

  useEffect(() => {
    if (playback === null) return undefined;
    const { texts, index } = playback;
    let isSpeaking = true;
    const speakActiveText = (): Promise<void> =>
      withTimeout(speech.speakText(texts[index]), SPEECH_TIMEOUT_MS);
    dispatch(attemptAction(speakActiveText, 'common.speechFailed')).then((isSpoken) => {
      if (!isSpeaking) return;
      // A text that timed out is still queued, so the cleanup has to stop it.
      isSpeaking = !isSpoken;
      setPlayback(isSpoken && index + 1 < texts.length ? { texts, index: index + 1 } : null);
    });
    return () => {
      if (isSpeaking) speech.stopSpeaking().catch(system.logError);
      isSpeaking = false;
    };
  }, [playback, dispatch, speech, system]);

  return {
    activeIndex: playback?.index ?? null,
    activeText: playback && playback.texts[playback.index],
    startPlayback: (texts) => setPlayback({ texts, index: 0 }),
    stopPlayback: () => setPlayback(null),
  };
}
