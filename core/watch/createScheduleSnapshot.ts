import times from 'lodash/times';
import { addDays, type CalendarDate } from '@/core/calendar/calendarDate';
import { formatSpokenDistance, formatSpokenDuration } from '@/core/cues/spokenQuantities';
import { formatDate } from '@/core/format/date';
import { getDistanceQuantity } from '@/core/format/distance';
import { roundEstimatedDurationS } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { formatQuantity } from '@/core/format/units';
import { getDaySchedule } from '@/core/plan/daySchedule';
import { getRestDayPurpose } from '@/core/plan/restPurpose';
import { type Session } from '@/core/plan/schema';
import { getFiveKSeconds, type TrainingData } from '@/core/sync/trainingData';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { estimateWorkout } from '@/core/workout/estimates';
import { getText } from '@/i18n';
import { type ScheduleSnapshot, type SnapshotEntry } from './protocol/snapshot';
import { type Card } from './protocol/views';
import {
  createDoneCard,
  createEmptyCard,
  createRestCard,
  createWorkoutCard,
  type EmptyReason,
} from './views/dayCards';

const SNAPSHOT_DAY_COUNT = 42;

function createWorkoutEntry(session: Session, trainingData: TrainingData): SnapshotEntry {
  const { units } = trainingData.settings;
  const fiveKSeconds = getFiveKSeconds(trainingData);
  const { icon, tint, title, profile, accessibilityLabel } = createWorkoutCard(
    session,
    fiveKSeconds,
    units,
  );
  const { distanceM, durationS } = estimateWorkout(session, fiveKSeconds);
  const distance = getDistanceQuantity(distanceM, units);
  const distanceText = formatQuantity(distance);
  const overline = joinDetails(getText('format.today'), distanceText).toUpperCase();
  return {
    icon,
    tint,
    circularText: distance.value,
    cornerText: distanceText,
    inlineText: joinDetails(title, distanceText),
    rectangular: { overline, title, detail: null, profile },
    accessibilityLabel,
    siriAnswer: getText('watch.siri.workout', {
      kind: getText(`workout.kind.${session.kind}`),
      distance: formatSpokenDistance(distanceM, units),
      duration: formatSpokenDuration(roundEstimatedDurationS(durationS)),
      purpose: session.purpose,
    }),
    isRelevant: true,
  };
}

/** Returns the entry of a day that has nothing to run. */
function createMessageEntry(card: Card, shortText: string, siriAnswer: string): SnapshotEntry {
  const { icon, tint, title, detail, profile, accessibilityLabel } = card;
  return {
    icon,
    tint,
    circularText: shortText,
    cornerText: shortText,
    inlineText: title,
    rectangular: { overline: getText('format.today').toUpperCase(), title, detail, profile },
    accessibilityLabel,
    siriAnswer,
    isRelevant: false,
  };
}

function createEmptyEntry(reason: EmptyReason): SnapshotEntry {
  return createMessageEntry(
    createEmptyCard(reason),
    getText('watch.complication.empty'),
    getText(`watch.siri.${reason}`),
  );
}

function createEntry(trainingData: TrainingData, date: CalendarDate): SnapshotEntry {
  const { program, settings } = trainingData;
  if (!program) return createEmptyEntry('noPlan');
  const schedule = getDaySchedule(program.plan, date);
  if (schedule.type === 'finished') return createEmptyEntry('finished');
  if (schedule.type === 'rest') {
    return createMessageEntry(
      createRestCard(schedule.nextSession, date, settings.units),
      getText('watch.complication.rest'),
      getText('watch.siri.rest', {
        purpose: getRestDayPurpose(program, date),
        date: formatDate(schedule.nextSession.date, 'weekdayMonthDay'),
      }),
    );
  }
  if (schedule.session.status !== 'done') return createWorkoutEntry(schedule.session, trainingData);
  return createMessageEntry(
    createDoneCard(getWorkoutName(schedule.session, settings.units)),
    getText('watch.complication.done'),
    getText('watch.siri.done'),
  );
}

/** Returns what the widget and Siri present from `today` on, while the app is not running. */
export function createScheduleSnapshot(
  trainingData: TrainingData,
  today: CalendarDate,
): ScheduleSnapshot {
  const dates = times(SNAPSHOT_DAY_COUNT, (dayIndex) => addDays(today, dayIndex));
  return {
    entriesByDate: Object.fromEntries(dates.map((date) => [date, createEntry(trainingData, date)])),
    fallbackEntry: createEmptyEntry(trainingData.program ? 'outdated' : 'noPlan'),
  };
}
