import { type ReactElement, useState } from 'react';
import { usePreview, useToday } from '@/dev/page/usePreview';
import { ControlRow } from './inputs/ControlRow';

export function SiriRow(): ReactElement {
  const { scenario, services } = usePreview();
  const today = useToday();
  const [answer, setAnswer] = useState<string | null>(null);

  function askSiri(): void {
    const text = services.siri.getAnswer(today);
    setAnswer(text);
    if (text !== null && scenario.voice.getValue()) services.speech.speakText(text);
  }

  return (
    <ControlRow
      label="Ask Siri for today’s run"
      detail={answer === null ? undefined : `“${answer}”`}
      icon="mic"
      onPress={askSiri}
    />
  );
}
