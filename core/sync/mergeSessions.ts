import countBy from 'lodash/countBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getEpochMs, type Timestamp } from '@/core/calendar/timestamp';
import { type Session } from '@/core/plan/schema';
import { advanceTimestamp, getEditEpochMs } from './editTimes';
import { orderByPrecedence } from './precedence';

/** One device's copy of a session. */
export interface SessionVersion {
  session: Session;
  editTime: Timestamp | undefined;
}

type VersionPair = [winner: SessionVersion, loser: SessionVersion];

const SESSION_CRITERIA = [
  ({ session }: SessionVersion): boolean => session.status === 'done',
  ({ session }: SessionVersion): boolean => session.runId !== null,
  ({ editTime }: SessionVersion): number => getEditEpochMs(editTime),
];

function getSessionId({ session }: SessionVersion): string {
  return session.id;
}

function getSessionDate({ session }: SessionVersion): CalendarDate {
  return session.date;
}

/** The id breaks a tie, so that every device sorts the pairs alike. */
function comparePairs([left]: VersionPair, [right]: VersionPair): number {
  const [first] = orderByPrecedence(left, right, [...SESSION_CRITERIA, getSessionId]);
  return first === left ? -1 : 1;
}

/** Sorts by descending precedence. A session that only one device has is paired with itself. */
function pairVersions(primary: SessionVersion[], secondary: SessionVersion[]): VersionPair[] {
  const secondaryById = keyBy(secondary, getSessionId);
  return unionBy(primary, secondary, getSessionId)
    .map((version) =>
      orderByPrecedence(version, secondaryById[version.session.id] ?? version, SESSION_CRITERIA),
    )
    .sort(comparePairs);
}

function listSharedDates(versions: SessionVersion[]): CalendarDate[] {
  const sessionCounts = countBy(versions, getSessionDate);
  return Object.keys(sessionCounts).filter((date) => sessionCounts[date] > 1);
}

/** Returns the session to its date on the other device, or skips it if that date is occupied. */
function revertMove(
  [winner, loser]: VersionPair,
  occupiedDates: Set<CalendarDate>,
): SessionVersion {
  const session: Session = occupiedDates.has(loser.session.date)
    ? { ...winner.session, status: 'skipped' }
    : { ...loser.session, status: winner.session.status };
  // The later time makes the result win over the move on a device that has not merged yet.
  const { editTime } = winner;
  return { session, editTime: editTime && advanceTimestamp(editTime, getEpochMs(editTime)) };
}

/**
 * Picks one version of each session, in date order: a done one, else the later edit, else
 * `primary`. When that puts two sessions on one date, the same precedence decides which one stays.
 */
export function mergeSessions(
  primary: SessionVersion[],
  secondary: SessionVersion[],
): SessionVersion[] {
  // Sessions that already share a date on one device are not in conflict.
  const sharedDates = new Set([primary, secondary].flatMap(listSharedDates));
  const occupiedDates = new Set<CalendarDate>();
  const versions: SessionVersion[] = [];
  const conflicts: VersionPair[] = [];

  function addVersion(version: SessionVersion): void {
    versions.push(version);
    occupiedDates.add(version.session.date);
  }

  for (const [winner, loser] of pairVersions(primary, secondary)) {
    const { date, status } = winner.session;
    const isInConflict = status !== 'done' && occupiedDates.has(date) && !sharedDates.has(date);
    if (isInConflict) conflicts.push([winner, loser]);
    else addVersion(winner);
  }
  for (const pair of conflicts) addVersion(revertMove(pair, occupiedDates));
  return sortBy(versions, [getSessionDate, getSessionId]);
}
