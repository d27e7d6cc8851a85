import { speak } from 'expo-speech';
import { nativeSpeech } from '@/services/speech/nativeSpeech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

it.each(['onDone', 'onStopped'])('resolves when the library calls %s', async (callbackName) => {
  jest.mocked(speak).mockImplementation((_text, options) => options[callbackName]());
  await expect(nativeSpeech.speakText('Halfway there.')).resolves.toBeUndefined();
});

it('rejects with the error of the library', async () => {
  jest.mocked(speak).mockImplementation((_text, options) => options.onError(new Error('no voice')));
  await expect(nativeSpeech.speakText('Halfway there.')).rejects.toThrow('no voice');
});
