import set from 'lodash/set';
import { parsePlanFile, PLAN_FILE_LIMITS } from '@/core/planFile/parsePlanFile';
import {
  createLargePlanFile,
  createPlanFileJson,
  createSessionRow,
  createStepRow,
  parseValidPlanFile,
} from '@/test/support/planFiles';

const VALID_TEXT = JSON.stringify(createPlanFileJson());

function createTextWith(path, value) {
  return JSON.stringify(set(createPlanFileJson(), path, value));
}

describe('a valid file', () => {
  it('gives the goal without the sender’s id', () => {
    expect(parseValidPlanFile().goal).toEqual({
      type: '10k',
      raceDate: '2027-01-24',
      daysPerWeek: 3,
      longRunDay: 0,
    });
  });

  it('gives each session its steps in numeric order, without ids or paces', () => {
    expect(parseValidPlanFile().sessions[1]).toEqual({
      date: '2027-01-14',
      kind: 'tempo',
      purpose: 'Build the base.',
      steps: [
        { type: 'warmup', measure: 'time', amount: 600 },
        { type: 'run', measure: 'distance', amount: 3000 },
        { type: 'cooldown', measure: 'time', amount: 300 },
      ],
    });
  });

  const { format, goal, sessions, steps } = createPlanFileJson();
  it.each([
    ['a byte order mark', `\uFEFF${VALID_TEXT}`],
    ['tabs and CRLF', JSON.stringify(createPlanFileJson(), null, '\t').replaceAll('\n', '\r\n')],
    ['another key order', JSON.stringify({ steps, sessions, goal, format })],
    ['reversed sessions', createTextWith('sessions', sessions.toReversed())],
    ['reversed steps', createTextWith('steps', steps.toReversed())],
    ['an unknown field', createTextWith('sessions[0].shoes', { brand: 'any' })],
    ['a status', createTextWith('sessions[0].status', 'missed')],
    ['an invalid pace', createTextWith('steps[0].paceMin', 'fast')],
    [
      'capitals in enum values',
      VALID_TEXT.replace(/"(10k|tempo|run|time|plan-v1)"/g, (value) => value.toUpperCase()),
    ],
    ['numeric ids', VALID_TEXT.replace(/"s(\d)"/g, '$1')],
    ['an id that names an object property', VALID_TEXT.replaceAll('"s1"', '"__proto__"')],
    ['a UTC midnight', createTextWith('goal.raceDate', '2027-01-24T00:00:00.000Z')],
    [
      'a late evening with an offset',
      createTextWith('sessions[0].date', '2027-01-12T23:30:00-08:00'),
    ],
    ['a date-time without an offset', createTextWith('sessions[0].date', '2027-01-12T07:00')],
    ['exactly the maximum size', VALID_TEXT.padEnd(PLAN_FILE_LIMITS.sizeBytes)],
  ])('reads the same with %s', (_name, text) => {
    expect(parseValidPlanFile(text)).toEqual(parseValidPlanFile());
  });

  it('keeps text in any script', () => {
    const purpose = 'ゆっくり走る, ركض, Läufer 🏃 <b>"%{goal}"</b>';
    const plan = parseValidPlanFile(createTextWith('sessions[0].purpose', purpose));
    expect(plan.sessions[0].purpose).toBe(purpose);
  });

  it('shortens a purpose to 1,000 characters', () => {
    const plan = parseValidPlanFile(createTextWith('sessions[0].purpose', 'a'.repeat(5000)));
    expect(plan.sessions[0].purpose).toHaveLength(1000);
  });

  it('ignores the race date of a habit', () => {
    expect(parseValidPlanFile(createTextWith('goal.type', 'habit')).goal.raceDate).toBeNull();
  });

  it('can have 1,000 sessions', () => {
    expect(parseValidPlanFile(createLargePlanFile(1000, 1)).sessions).toHaveLength(1000);
  });

  it('can have 200 steps in a session', () => {
    expect(parseValidPlanFile(createLargePlanFile(1, 200)).sessions[0].steps).toHaveLength(200);
  });
});

describe('a refused file', () => {
  it('is incomplete when it is truncated at any length', () => {
    for (let length = 0; length < VALID_TEXT.length; length += 1) {
      expect(parsePlanFile(VALID_TEXT.slice(0, length))).toEqual({
        success: false,
        error: 'incomplete',
      });
    }
  });

  it.each([
    ['no goal', createTextWith('goal', undefined)],
    ['no sessions', createLargePlanFile(0, 0)],
    [
      'a session without steps',
      createTextWith('sessions[3]', createSessionRow('s4', '2027-01-20')),
    ],
    ['a step without a session', createTextWith('steps[5]', createStepRow('s4', 1))],
    ['a repeated session id', createTextWith('sessions[3]', createSessionRow('s1', '2027-01-20'))],
    ['a repeated step order', createTextWith('steps[2].order', 1)],
    ['an unknown kind', createTextWith('sessions[0].kind', 'swim')],
    ['7 days a week', createTextWith('goal.daysPerWeek', 7)],
    ['a race without a date', createTextWith('goal.raceDate', null)],
    ['a race before the first session', createTextWith('goal.raceDate', '2027-01-11')],
    ['February 30', createTextWith('sessions[0].date', '2027-02-30')],
    ['an impossible time of day', createTextWith('sessions[0].date', '2027-01-12T25:00:00Z')],
    ['an ambiguous date', createTextWith('sessions[0].date', '01/02/2027')],
    ['the year 9999', createTextWith('goal.raceDate', '9999-12-31')],
    ['an amount of zero', createTextWith('steps[0].amount', 0)],
    ['a negative amount', createTextWith('steps[0].amount', -400)],
    ['an infinite amount', VALID_TEXT.replace('5000', '1e999')],
    ['a step over 1,000 km', createTextWith('steps[0].amount', 1_000_001)],
  ])('is incomplete with %s', (_name, text) => {
    expect(parsePlanFile(text)).toEqual({ success: false, error: 'incomplete' });
  });

  it.each([
    ['binary data', '\u0089PNG\r\n\u001A\n\u0000'],
    ['rich text', '{\\rtf1\\ansi Run 5 km}'],
    ['other JSON', '{"name":"recipe"}'],
    ['a JSON null', 'null'],
    ['deeply nested arrays', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['another format', createTextWith('format', 'workout-v1')],
  ])('is not a plan when it is %s', (_name, text) => {
    expect(parsePlanFile(text)).toEqual({ success: false, error: 'notAPlan' });
  });

  it.each(['plan-v2', 'plan-v10'])('needs a newer app for %s, whatever its shape', (format) => {
    expect(parsePlanFile(JSON.stringify({ format }))).toEqual({
      success: false,
      error: 'newerVersion',
    });
  });

  it.each([
    ['one byte too many', VALID_TEXT.padEnd(PLAN_FILE_LIMITS.sizeBytes + 1)],
    ['2.1 MB in 700,000 characters', createTextWith('note', '走'.repeat(700_000))],
    ['1,001 sessions', createLargePlanFile(1001, 1)],
    ['201 steps in a session', createLargePlanFile(1, 201)],
    ['a race 50 years after its start', createTextWith('goal.raceDate', '2077-01-24')],
  ])('is too large with %s', (_name, text) => {
    expect(parsePlanFile(text)).toEqual({ success: false, error: 'tooLarge' });
  });
});
