import { type SensorInput } from '@/dev/watch/host/createFakeSensors';

/** `ageS` is how long ago `input` was measured. */
export type ReportInput = (input: SensorInput, ageS: number) => void;

/** What the watch's sensors measure: a simulated runner or a recorded run. */
export interface SensorSource {
  /** The playback speed applies only while this is true, so that prompts wait in real time. */
  isInProgress(): boolean;
  advanceSecond(reportInput: ReportInput): void;
}
