// Measures a plan as docs/training-rules.md describes, without the generator's code or constants.

import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

const DAY_MS = 86_400_000;

export const FIFTEEN_MINUTES_S = 900;

function countDays(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

function measureStep(step, fiveKSeconds) {
  const seconds = fiveKSeconds ?? 2100;
  const easyPace = (Math.round((seconds * 125) / 500) + Math.round((seconds * 135) / 500)) / 2;
  const pace = step.paceMin === null ? easyPace : (step.paceMin + step.paceMax) / 2;
  return step.measure === 'time'
    ? { type: step.type, durationS: step.amount, distanceM: (step.amount / pace) * 1000 }
    : { type: step.type, durationS: (step.amount * pace) / 1000, distanceM: step.amount };
}

function listWeekDays({ goal, plan }) {
  const days = range(countDays(plan.startDate, plan.endDate) + 1);
  if (goal.type === 'habit') return chunk(days, 7);
  const leftoverCount = days.length % 7;
  const firstCount = leftoverCount < 4 ? leftoverCount + 7 : leftoverCount;
  return [days.slice(0, firstCount), ...chunk(days.slice(firstCount), 7)];
}

function getTaperPercents(goalType, weekCount) {
  const marathon = weekCount < 6 ? [55, 25] : [75, 55, 25];
  return { habit: [], '5k': [40], '10k': [40], half: [75, 40], marathon }[goalType];
}

/** Adds the distances, durations and weeks that the rules refer to. */
export function measureProgram({ goal, plan }, fiveKSeconds) {
  const startWeekday = new Date(plan.startDate).getUTCDay();
  const sessions = plan.sessions.map((session) => {
    const steps = session.steps.map((step) => measureStep(step, fiveKSeconds));
    return {
      ...session,
      steps,
      day: countDays(plan.startDate, session.date),
      distanceM: sumBy(steps, 'distanceM'),
      durationS: sumBy(steps, 'durationS'),
      isExempt: session.kind === 'trial' || session.kind === 'race',
    };
  });
  const weekDays = listWeekDays({ goal, plan });
  const taperPercents = getTaperPercents(goal.type, weekDays.length);
  const weeks = weekDays.map((days, index) => {
    const weekSessions = sessions.filter(({ day }) => day >= days[0] && day <= days.at(-1));
    const longRuns = weekSessions.filter(({ kind }) => kind === 'long');
    return {
      index,
      days,
      longRunDays: days.filter((day) => (startWeekday + day) % 7 === goal.longRunDay),
      sessions: weekSessions,
      longRuns,
      distanceM: sumBy(weekSessions, (run) => (run.kind === 'race' ? 0 : run.distanceM)),
      trainingM: sumBy(weekSessions, (run) => (run.isExempt ? 0 : run.distanceM)),
      isFull: weekSessions.length === goal.daysPerWeek && longRuns.length > 0,
      isRaceWeek: goal.type !== 'habit' && index === weekDays.length - 1,
      hasShortestSession: weekSessions.some(({ durationS }) => durationS === FIFTEEN_MINUTES_S),
      taperPercent: taperPercents[index - weekDays.length + taperPercents.length] ?? null,
    };
  });
  return { goal, sessions, weeks };
}
