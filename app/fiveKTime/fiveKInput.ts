import { formatMinutesAndSeconds } from '@/core/format/duration';
import { parseFiveKTime } from '@/core/pace/parseFiveKTime';
import { type FiveKTime } from '@/core/pace/schema';

/** The text of the 5K time field, and where that text came from. */
export interface FiveKInput {
  text: string;
  source: FiveKTime['source'];
}

export function createFiveKInput(time: FiveKTime | null): FiveKInput {
  return time
    ? { text: formatMinutesAndSeconds(time.fiveKSeconds), source: time.source }
    : { text: '', source: 'typed' };
}

export function parseFiveKInput({ text, source }: FiveKInput): FiveKTime | null {
  const result = parseFiveKTime(text);
  return result.success ? { fiveKSeconds: result.fiveKSeconds, source } : null;
}
