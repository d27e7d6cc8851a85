import noop from 'lodash/noop';
import { nativeSpeech } from '@/services/speech/nativeSpeech';
import { type Speech } from '@/services/speech/Speech';

export const browserSpeech: Speech = {
  ...nativeSpeech,
  // A browser reports an error when an utterance is cancelled, and when it has no voice.
  speakText: (text) => nativeSpeech.speakText(text).catch(noop),
};
