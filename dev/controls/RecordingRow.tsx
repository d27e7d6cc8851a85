import { type ReactElement, useState } from 'react';
import { getErrorMessage } from 'react-error-boundary';
import { useIsWorkoutOpen, usePreview } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { ControlRow } from './inputs/ControlRow';
import { FileRow } from './inputs/FileRow';

const LABEL = 'Replay a recorded run';

export function RecordingRow(): ReactElement {
  const { replay } = usePreview().watch;
  const recording = useObservable(replay.recording);
  const isWorkoutOpen = useIsWorkoutOpen();
  const [errorText, setErrorText] = useState<string | null>(null);

  function loadRecording(name: string, text: string): void {
    try {
      replay.loadRecording({ name, text });
      setErrorText(null);
    } catch (error) {
      setErrorText(`${name} can’t be replayed. ${getErrorMessage(error)}.`);
    }
  }

  if (recording) {
    return (
      <ControlRow
        label={recording.name}
        detail={isWorkoutOpen ? 'Replaying' : 'Start any workout to replay it.'}
        icon="close-circle"
        aria-label={`Remove ${recording.name}`}
        onPress={replay.removeRecording}
      />
    );
  }
  if (isWorkoutOpen) return <ControlRow label={LABEL} detail="Available after this workout" />;
  return (
    <FileRow
      label={LABEL}
      detail={errorText ?? 'From a CSV file'}
      isDetailError={errorText !== null}
      onOpen={loadRecording}
    />
  );
}
