// The training rules, written from their text in docs/training-rules.md. Nothing here uses the
// generator's code or constants. Each check returns a description of every violation.

import sumBy from 'lodash/sumBy';
import { FIFTEEN_MINUTES_S } from './measureProgram';

const TOLERANCE = 1e-6;
const HARD_KINDS = ['tempo', 'intervals', 'fartlek', 'trial', 'race'];

function exceedsLimit(value, limit) {
  return value > limit + TOLERANCE;
}

function describeSessions(sessions) {
  return sessions.map(({ date, kind, distanceM }) => `${date} ${kind}: ${Math.round(distanceM)} m`);
}

function describeWeeks(weeks) {
  return weeks.map(({ index, distanceM }) => `week ${index + 1}: ${Math.round(distanceM)} m`);
}

export function findWrongSessionCounts({ goal, weeks }) {
  return describeWeeks(
    weeks.filter(({ index, days, sessions }) => {
      const expectedCount = (goal.daysPerWeek * Math.min(days.length, 7)) / 7;
      const isMisnumbered = sessions.some(({ weekIndex }) => weekIndex !== index);
      return Math.abs(sessions.length - expectedCount) >= 1 || isMisnumbered;
    }),
  );
}

export function findMisplacedSessions({ goal, sessions }) {
  return describeSessions(
    sessions.filter(({ day, date, kind }, index) => {
      const isRaceExpected = goal.type !== 'habit' && index === sessions.length - 1;
      const isRaceWrong = isRaceExpected
        ? kind !== 'race' || date !== goal.raceDate
        : kind === 'race';
      return day <= (sessions[index - 1]?.day ?? -1) || isRaceWrong;
    }),
  );
}

export function findExcessRunIncreases({ goal, sessions }) {
  const runs = sessions.filter(({ isExempt }) => !isExempt);
  return describeSessions(
    runs.filter((run) => {
      const earlierRuns = runs.filter(
        ({ day, weekIndex }) => day >= run.day - 30 && weekIndex < run.weekIndex,
      );
      const longestM = Math.max(
        run.day < 30 ? Math.max(goal.longestRecentRunM, 2000) : 0,
        ...earlierRuns.map(({ distanceM }) => distanceM),
      );
      const limitM = Math.max(longestM * 1.1, longestM + 1000);
      return exceedsLimit(run.durationS, FIFTEEN_MINUTES_S) && exceedsLimit(run.distanceM, limitM);
    }),
  );
}

export function findExcessWeekIncreases({ weeks }) {
  return describeWeeks(
    weeks.filter((week) => {
      const fullWeeks = weeks.filter(({ index, isFull }) => index < week.index && isFull);
      const highestM = Math.max(...fullWeeks.map(({ distanceM }) => distanceM));
      const limitM = Math.max(highestM * 1.15, highestM + 3000);
      return fullWeeks.length > 0 && exceedsLimit(week.distanceM, limitM);
    }),
  );
}

export function findRunsOverLimit({ goal, sessions }) {
  const [maxKm, maxMinutes] = {
    '5k': [14, 90],
    habit: [14, 90],
    '10k': [16, 105],
    half: [22, 150],
    marathon: [32, 210],
  }[goal.type];
  return describeSessions(
    sessions.filter(
      ({ isExempt, distanceM, durationS }) =>
        !isExempt &&
        (exceedsLimit(distanceM, maxKm * 1000) || exceedsLimit(durationS, maxMinutes * 60)),
    ),
  );
}

export function findOversizedLongRuns({ goal, weeks }) {
  const share = { 3: 0.55, 4: 0.5, 5: 0.45, 6: 0.4 }[goal.daysPerWeek];
  return describeWeeks(
    weeks.filter(
      ({ isFull, longRuns, distanceM }) =>
        isFull && exceedsLimit(longRuns[0].distanceM, distanceM * share),
    ),
  );
}

export function findMisplacedLongRuns({ sessions, weeks }) {
  const firstAllowedDay = sessions[0].kind === 'trial' ? 2 : 1;
  return describeWeeks(
    weeks.filter(({ isRaceWeek, longRunDays, longRuns }) => {
      const expectedDays = longRunDays
        .slice(-1)
        .filter((day) => !isRaceWeek && day >= firstAllowedDay);
      return longRuns.map(({ day }) => day).join() !== expectedDays.join();
    }),
  );
}

export function findAdjacentHardDays({ sessions }) {
  const hardSessions = sessions.filter(({ kind }) => kind === 'long' || HARD_KINDS.includes(kind));
  return describeSessions(
    hardSessions.filter(({ day }, index) => index > 0 && day - hardSessions[index - 1].day < 2),
  );
}

export function findExcessHardDays({ goal, weeks }) {
  return describeWeeks(
    weeks.filter(({ sessions }) => {
      const hardDays = sessions.filter(({ kind }) => kind !== 'race' && HARD_KINDS.includes(kind));
      return hardDays.length > (goal.daysPerWeek <= 4 ? 1 : 2);
    }),
  );
}

export function findExcessWork({ weeks }) {
  const limits = {
    tempo: { share: 0.1, totalS: 1200, repeatS: Infinity },
    intervals: { share: 0.08, totalS: 960, repeatS: 300 },
  };
  return describeSessions(
    weeks.flatMap((week) =>
      week.sessions.filter(({ kind, steps }) => {
        if (!(kind in limits)) return false;
        const { share, totalS, repeatS } = limits[kind];
        const work = steps.filter(({ type }) => type === 'run');
        const exceedsTotal =
          exceedsLimit(sumBy(work, 'durationS'), totalS) &&
          exceedsLimit(sumBy(work, 'distanceM'), week.distanceM * share);
        return exceedsTotal || work.some(({ durationS }) => exceedsLimit(durationS, repeatS));
      }),
    ),
  );
}

/** Every fourth week is expected to cut back, unless the taper follows it directly. */
export function findMissingCutbacks({ weeks }) {
  return describeWeeks(
    weeks.filter((week, arrayIndex) => {
      const isNearTaper = week.taperPercent !== null || weeks[arrayIndex + 1]?.taperPercent;
      if (arrayIndex === 0 || week.index % 4 !== 3 || isNearTaper) return false;
      const share = week.distanceM / weeks[arrayIndex - 1].distanceM;
      return exceedsLimit(0.7, share) || (exceedsLimit(share, 0.85) && !week.hasShortestSession);
    }),
  );
}

export function findMalformedSessions({ sessions }) {
  return describeSessions(
    sessions.filter(
      ({ durationS, steps }) => exceedsLimit(FIFTEEN_MINUTES_S, durationS) || steps.length > 200,
    ),
  );
}

export function findWrongTaperWeeks({ weeks }) {
  const highestM = Math.max(...weeks.map(({ trainingM }) => trainingM));
  return describeWeeks(
    weeks.filter(({ taperPercent, trainingM, hasShortestSession, sessions }) => {
      if (sessions.some(({ phase }) => (phase === 'taper') !== (taperPercent !== null)))
        return true;
      if (taperPercent === null) return false;
      const excessPoints = (100 * trainingM) / highestM - taperPercent;
      return excessPoints < -10 || (excessPoints > 10 && !hasShortestSession);
    }),
  );
}

export function findRunsLongerThanLongRun({ weeks }) {
  return describeSessions(
    weeks.flatMap(({ sessions, longRuns: [longRun] }) =>
      sessions.filter(
        ({ isExempt, distanceM }) =>
          longRun && !isExempt && exceedsLimit(distanceM, longRun.distanceM),
      ),
    ),
  );
}
