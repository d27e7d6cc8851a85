import { type PreviewClock } from '@/dev/state/createPreviewClock';

const FRAME_INTERVAL_MS = 100;
const SECOND_MS = 1000;
/** A hidden tab gets one frame a minute and catches up. A larger gap is a change of date. */
const MAX_CATCH_UP_MS = 120_000;

interface PlaybackOptions {
  clock: Pick<PreviewClock, 'getEpochMs' | 'advanceTime'>;
  getSpeed(): number;
  onSecond(epochMs: number): void;
}

/** Runs `clock` at the playback speed, and reports each of its seconds. */
export function startPlayback({ clock, getSpeed, onSecond }: PlaybackOptions): void {
  let lastSecondEpochMs = clock.getEpochMs();

  function reportElapsedSeconds(): void {
    const nowEpochMs = clock.getEpochMs();
    if (Math.abs(nowEpochMs - lastSecondEpochMs) > MAX_CATCH_UP_MS) {
      lastSecondEpochMs = nowEpochMs - SECOND_MS;
    }
    while (lastSecondEpochMs + SECOND_MS <= nowEpochMs) {
      lastSecondEpochMs += SECOND_MS;
      onSecond(lastSecondEpochMs);
    }
  }

  function playFrame(): void {
    reportElapsedSeconds();
    // Real time has supplied one interval. The speed is read anew, because a second can change it.
    for (let intervalCount = 1; intervalCount < getSpeed(); intervalCount += 1) {
      clock.advanceTime(FRAME_INTERVAL_MS);
      reportElapsedSeconds();
    }
  }

  setInterval(playFrame, FRAME_INTERVAL_MS);
}
