import { fiveKSecondsSchema } from './schema';

export type FiveKTimeResult =
  { success: true; fiveKSeconds: number } | { success: false; error: 'format' | 'range' };

// Seconds need two digits, because "25.5" could mean 25:05, 25:30 or 25:50.
const TIME_PATTERNS = [
  /^(?<minutes>\d{1,2})$/,
  /^(?<minutes>\d{1,2})[:.,\s]*(?<seconds>[0-5]\d)$/,
  /^(?<hours>0?\d)[:.,\s]+(?<minutes>[0-5]\d)[:.,\s]+(?<seconds>[0-5]\d)$/,
];

/** Accepts `25:00`, `25.00`, `25,00`, `25 00`, `2500`, `25` and `0:25:00`. */
export function parseFiveKTime(text: string): FiveKTimeResult {
  const normalizedText = text.normalize('NFKC').trim();
  const match = TIME_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!match?.groups) return { success: false, error: 'format' };

  const { hours = '0', minutes, seconds = '0' } = match.groups;
  const fiveKSeconds = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
  return fiveKSecondsSchema.safeParse(fiveKSeconds).success
    ? { success: true, fiveKSeconds }
    : { success: false, error: 'range' };
}
