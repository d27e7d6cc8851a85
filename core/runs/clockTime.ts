import sumBy from 'lodash/sumBy';
import { getEpochMs, MS_PER_SECOND } from '@/core/calendar/timestamp';
import { type RunRecord } from './schema';

/**
 * Converts a time within a run, which excludes pauses, to clock time. The instant of a pause
 * converts to the start of that pause.
 */
export function convertToEpochMs(
  { start, pauses }: Pick<RunRecord, 'start' | 'pauses'>,
  elapsedS: number,
): number {
  const pausedS = sumBy(pauses, (pause) => (pause.elapsedS < elapsedS ? pause.durationS : 0));
  return getEpochMs(start) + Math.round((elapsedS + pausedS) * MS_PER_SECOND);
}
