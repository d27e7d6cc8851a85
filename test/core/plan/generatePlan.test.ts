import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { addDays } from '@/core/calendar/calendarDate';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { isRunWalk } from '@/core/workout/steps';
import { createProgram, findSessionOfKind, PLAN_START_DATE } from '@/test/support/plans';
import { measureProgram } from './measureProgram';

const MARATHON = {
  goal: { type: 'marathon', longestRecentRunM: 13_000 },
  daysToRace: 126,
} as const;

function filterByKind<Item extends { kind: string }>(sessions: Item[], kind): Item[] {
  return sessions.filter((session) => session.kind === kind);
}

function listWorkDurationsS(program, kind) {
  return measureProgram(program, 1500)
    .sessions.filter((session) => session.kind === kind)
    .map(({ steps }) =>
      sumBy(
        steps.filter(({ type }) => type === 'run'),
        'durationS',
      ),
    );
}

describe('weeks and phases', () => {
  it.each(range(7))('gives 10 weeks of 4 for a race 70 days after weekday offset %i', (offset) => {
    const { plan } = createProgram({ startDate: addDays(PLAN_START_DATE, offset) });
    expect(Object.values(countBy(plan.sessions, 'weekIndex'))).toEqual(Array(10).fill(4));
  });

  it('passes through base, build, peak and taper in order', () => {
    const phases = createProgram().plan.sessions.map(({ phase }) => phase);
    const changes = phases.filter((phase, index) => phase !== phases[index - 1]);
    expect(changes).toEqual(['base', 'build', 'peak', 'taper']);
  });

  it('plans one block of four weeks for a habit', () => {
    expect(createProgram({ goal: { type: 'habit' } }).plan.endDate).toBe('2027-01-31');
  });
});

describe('the first session', () => {
  it('is an easy run today when the 5K time is known', () => {
    expect(createProgram().plan.sessions[0]).toMatchObject({ date: PLAN_START_DATE, kind: 'easy' });
  });

  it('is a time trial today when there is no 5K time', () => {
    const [session] = createProgram({ fiveKSeconds: null }).plan.sessions;
    expect(session).toMatchObject({ date: PLAN_START_DATE, kind: 'trial' });
  });

  it('may end early for a runner who has not covered 5 km', () => {
    const { plan } = createProgram({ fiveKSeconds: null, goal: { longestRecentRunM: 4999 } });
    expect(plan.sessions[0].purpose).toMatch(/Run and walk.*fine to stop/);
  });
});

describe('a new runner', () => {
  const program = createProgram({
    goal: { longestRecentRunM: 0 },
    fiveKSeconds: 2100,
    daysToRace: 168,
  });

  it.each([
    [2400, 10_000, true],
    [2399, 2999, true],
    [2399, 3000, false],
  ])('with %i s and %i m starts with walks: %s', (fiveKSeconds, longestRecentRunM, expected) => {
    const { plan } = createProgram({ fiveKSeconds, goal: { longestRecentRunM } });
    expect(isRunWalk(plan.sessions[0])).toBe(expected);
  });

  it('runs for longer between walks as the weeks pass', () => {
    const runMinutes = program.plan.sessions
      .filter(isRunWalk)
      .map(({ steps }) => steps[0].amount / 60);
    expect(uniq(runMinutes)).toEqual([1, 2, 3, 5, 7, 9]);
  });

  it('runs without walks before the first fartlek', () => {
    const { date } = findSessionOfKind(program, 'fartlek');
    const lastWeekDate = addDays(date, -7);
    expect(
      program.plan.sessions.filter(isRunWalk).filter((run) => run.date > lastWeekDate),
    ).toEqual([]);
  });

  it('meets fartlek, then tempo, then intervals', () => {
    const kinds = uniq(program.plan.sessions.map(({ kind }) => kind));
    expect(kinds).toEqual(['easy', 'long', 'trial', 'fartlek', 'tempo', 'intervals', 'race']);
  });

  it('keeps the walks throughout when the easy zone is near walking speed', () => {
    const { plan } = createProgram({ fiveKSeconds: 3000, daysToRace: 168 });
    expect(uniq(filterByKind(plan.sessions, 'long').map(isRunWalk))).toEqual([true]);
  });
});

describe('hard sessions', () => {
  const marathon = createProgram(MARATHON);

  it.each([
    ['tempo', 480, 720],
    ['intervals', 384, 576],
  ])('start %s with %i to %i s of work, about half of its limit', (kind, minS, maxS) => {
    const [firstDurationS] = listWorkDurationsS(marathon, kind);
    expect(firstDurationS).toBeGreaterThan(minS);
    expect(firstDurationS).toBeLessThan(maxS);
  });

  it.each([
    ['tempo', 1080],
    ['intervals', 864],
  ])('build %s to over %i s of work, near its limit', (kind, minS) => {
    expect(Math.max(...listWorkDurationsS(marathon, kind))).toBeGreaterThan(minS);
  });

  it('never repeat a tempo session before the marathon taper', () => {
    const names = filterByKind(marathon.plan.sessions, 'tempo')
      .filter(({ phase }) => phase !== 'taper')
      .map((session) => getWorkoutName(session, 'km'));
    expect(names.length).toBeGreaterThan(1);
    expect(names).toEqual(uniq(names));
  });

  it('favor tempo for a marathon', () => {
    const counts = countBy(marathon.plan.sessions, 'kind');
    expect(counts.tempo).toBeGreaterThan(counts.intervals);
  });

  it('favor intervals for a 5K', () => {
    const counts = countBy(createProgram({ goal: { type: '5k' } }).plan.sessions, 'kind');
    expect(counts.intervals).toBeGreaterThan(counts.tempo);
  });
});

describe('a race a year away', () => {
  const { sessions } = createProgram({ ...MARATHON, daysToRace: 364 }).plan;

  it('holds the long run near two-thirds of its limit before the final build', () => {
    const distancesM = filterByKind(sessions, 'long')
      .filter(({ weekIndex }) => weekIndex >= 12 && weekIndex < 32 && weekIndex % 4 !== 3)
      .map(({ steps }) => steps[0].amount);
    expect(sortBy(uniq(distancesM))).toEqual([20_000, 21_000, 22_000]);
  });

  it('has a time trial every eighth week of the base', () => {
    expect(filterByKind(sessions, 'trial').map(({ weekIndex }) => weekIndex)).toEqual([
      8, 16, 24, 32,
    ]);
  });
});

describe('invalid input', () => {
  it.each([
    [{ goal: { daysPerWeek: 7 } }, 'goal.daysPerWeek must be an integer from 3 to 6, received 7'],
    [{ goal: { longRunDay: -1 } }, 'goal.longRunDay must be an integer from 0 to 6, received -1'],
    [
      { goal: { longestRecentRunM: NaN } },
      'goal.longestRecentRunM must be a finite number of at least 0, received NaN',
    ],
    [
      { fiveKSeconds: 899 },
      'fiveKSeconds must be null or an integer from 900 to 3600, received 899',
    ],
    [{ startDate: '2027-02-30' }, 'startDate must be a YYYY-MM-DD date, received 2027-02-30'],
  ])('rejects %j', (options, message) => {
    expect(() => createProgram(options)).toThrow(new RangeError(message));
  });

  it.each(['2027-01-31', '2028-01-04', '2027-04-31', null])('rejects race date %s', (raceDate) => {
    expect(() => createProgram({ goal: { raceDate } })).toThrow(
      `goal.raceDate must be a date from 2027-02-01 to 2028-01-03, received ${raceDate}`,
    );
  });
});
