export interface Speech {
  /** Speaks `text` after any queued text, and resolves when the speech ends. */
  speakText(text: string): Promise<'finished' | 'stopped'>;
  stopSpeaking(): Promise<void>;
}
