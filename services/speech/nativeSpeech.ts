import { speak, stop } from 'expo-speech';
import { type Speech } from './Speech';

export const nativeSpeech: Speech = {
  speakText: (text) =>
    new Promise((resolve, reject) => {
      speak(text, {
        language: 'en-US',
        // The system's speech session ducks other audio and is audible in Silent Mode.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: stop,
};
