export interface Speech {
  /** Speaks `text` after any queued text, and resolves when it finishes or is stopped. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): Promise<void>;
}
