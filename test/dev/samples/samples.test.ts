import times from 'lodash/times';
import { addDays } from '@/core/calendar/calendarDate';
import { getDaySchedule } from '@/core/plan/daySchedule';
import { generateProgram } from '@/core/plan/generateProgram';
import { createLocalTimestamp } from '@/dev/samples/createLocalTimestamp';
import { SAMPLES } from '@/dev/samples/samples';
import { createGoalAnswers } from '@/dev/samples/storeHistory';
import { createIdGenerator } from '@/test/support/ids';

const ONE_DATE_PER_WEEKDAY = times(7, (dayIndex) => addDays('2027-03-11', dayIndex));

/** Returns the kind of the session on `today`, or else the type of that day. */
function getSampleDayKind(sampleName: string, today: string) {
  const { history } = SAMPLES[sampleName];
  if (!history) throw new Error(`The sample ${sampleName} has no history`);
  const { plan } = generateProgram({
    answers: createGoalAnswers(history, today),
    fiveKSeconds: history.fiveKSeconds,
    now: createLocalTimestamp(addDays(today, -history.daysSinceStart), 0),
    createId: createIdGenerator(1),
  });
  const schedule = getDaySchedule(plan, today);
  return schedule.type === 'session' ? schedule.session.kind : schedule.type;
}

it.each([
  ['firstDay', /easy/],
  ['firstTimer', /trial/],
  ['midPlan', /intervals|tempo/],
  ['restDay', /rest/],
  ['raceDay', /race/],
  ['planFinished', /finished/],
])('opens the sample %s on a %s day, on every weekday', (sampleName, expectedKind) => {
  for (const today of ONE_DATE_PER_WEEKDAY) {
    expect(getSampleDayKind(sampleName, today)).toMatch(expectedKind);
  }
});
