import takeWhile from 'lodash/takeWhile';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { countUtf8Bytes } from '@/core/format/countUtf8Bytes';
import { packTrainingData, type SyncDocument } from './syncDocument';
import { type TrainingData } from './trainingData';

/** WatchConnectivity refuses a context over 262,144 bytes. The rest is for the message's fields. */
const MAX_DOCUMENT_BYTES = 260_000;

function countJsonBytes(value: unknown): number {
  return countUtf8Bytes(JSON.stringify(value));
}

/** Packs `trainingData`. A plan that is too large keeps as many sessions from `today` on as fit. */
export function createWatchDocument(trainingData: TrainingData, today: CalendarDate): SyncDocument {
  const document = packTrainingData(trainingData);
  if (document.program === null || countJsonBytes(document) <= MAX_DOCUMENT_BYTES) return document;

  const { goal, plan } = document.program;
  let byteCount = countJsonBytes({
    ...document,
    program: { goal, plan: { ...plan, sessions: [] } },
  });
  const upcomingSessions = plan.sessions.filter(({ date }) => date >= today);
  const sessions = takeWhile(upcomingSessions, (session) => {
    byteCount += countJsonBytes(session) + ','.length;
    return byteCount <= MAX_DOCUMENT_BYTES;
  });
  return { ...document, program: { goal, plan: { ...plan, sessions } } };
}
