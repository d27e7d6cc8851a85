import * as z from 'zod/mini';
import { parseRecordedRun, type RecordedRow } from '@/dev/simulation/parseRecordedRun';
import { type Observable } from '@/dev/state/observable';
import { createStoredObservable } from '@/dev/state/storage';
import { type WatchApp } from './createWatchApp';
import { type ReportInput, type SensorSource } from './SensorSource';

/** The recording shares the 5 MB of `localStorage` with the watch's files. */
const MAX_RECORDING_LENGTH = 2_000_000;

const recordingSchema = z.object({ name: z.string(), text: z.string() });

type Recording = z.infer<typeof recordingSchema>;

export interface ReplaySource extends SensorSource {
  recording: Observable<Recording | null>;
  /** Uses the CSV file `recording` for the next run. Throws when the file is not valid. */
  loadRecording(recording: Recording): void;
  removeRecording(): void;
}

function parseRecording({ text }: Recording): RecordedRow[] {
  if (text.length > MAX_RECORDING_LENGTH) {
    throw new RangeError(
      `Expected at most ${MAX_RECORDING_LENGTH} characters, found ${text.length}`,
    );
  }
  return parseRecordedRun(text);
}

/** Plays a recorded run from the start of a workout, with its pauses, and then taps End. */
export function createReplaySource(app: WatchApp): ReplaySource {
  const recording = createStoredObservable('recording', z.nullable(recordingSchema), null);
  const positionSchema = z.object({ elapsedS: z.number(), rowIndex: z.int() });
  const position = createStoredObservable('replay', positionSchema, { elapsedS: 0, rowIndex: 0 });
  const storedRecording = recording.getValue();
  let rows = storedRecording ? parseRecording(storedRecording) : [];

  /** A pause in the recording is played through. A pause that the user taps holds the replay. */
  function isInProgress(): boolean {
    const view = app.view.getValue();
    if (view.type !== 'live') return false;
    if (view.state !== 'paused') return true;
    const playedRows = rows.slice(0, position.getValue().rowIndex);
    return playedRows.findLast((row) => row.event !== null)?.event === 'pause';
  }

  function playSecond(reportInput: ReportInput): void {
    const elapsedS = position.getValue().elapsedS + 1;
    let { rowIndex } = position.getValue();
    for (; rowIndex < rows.length && rows[rowIndex].elapsedS <= elapsedS; rowIndex += 1) {
      const row = rows[rowIndex];
      reportInput(row, elapsedS - row.elapsedS);
      if (row.event) app.sendAction(row.event);
    }
    position.setValue({ elapsedS, rowIndex });
    if (rowIndex === rows.length) app.sendAction('end');
  }

  app.view.addListener((view) => {
    if (view.type === 'summary') recording.setValue(null);
  });

  return {
    recording,
    isInProgress,
    advanceSecond(reportInput) {
      const view = app.view.getValue();
      if (view.type === 'prompt' && view.state === 'findingGps') app.sendAction('skip');
      if (isInProgress()) playSecond(reportInput);
    },
    loadRecording(nextRecording) {
      rows = parseRecording(nextRecording);
      position.setValue({ elapsedS: 0, rowIndex: 0 });
      recording.setValue(nextRecording);
    },
    removeRecording: () => recording.setValue(null),
  };
}
