import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver read `text` each time it changes. iOS does not support `aria-live`. */
export function useChangeAnnouncement(text: string | null): void {
  const previousText = useRef(text);
  useEffect(() => {
    if (text !== null && text !== previousText.current)
      AccessibilityInfo.announceForAccessibility(text);
    previousText.current = text;
  }, [text]);
}
