import { completeSession } from '@/core/plan/editSession';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { createIdGenerator } from '@/test/support/ids';
import { parseValidPlanFile } from '@/test/support/planFiles';
import { createProgram } from '@/test/support/plans';
import { YEAR_PLAN_OPTIONS } from '@/test/support/trainingData';

const program = createProgram({ goal: { createdAt: '2027-01-04T07:00:00-05:00' } });
const [firstSession] = program.plan.sessions;

it('exports the goal without the longest run and the time zone', () => {
  expect(JSON.parse(serializePlanFile(program)).goal).toEqual({
    id: program.goal.id,
    type: '10k',
    raceDate: '2027-03-15',
    daysPerWeek: 4,
    longRunDay: 0,
    createdAt: '2027-01-04T12:00:00.000Z',
  });
});

it('exports a done session as planned, without its run', () => {
  const { id, planId, date, kind, purpose } = firstSession;
  const plan = completeSession(program.plan, id, createIdGenerator()());
  const { sessions } = JSON.parse(serializePlanFile({ ...program, plan }));
  expect(sessions[0]).toEqual({ id, planId, date, kind, purpose, status: 'planned', runId: null });
});

it('exports steps without paces', () => {
  const steps = program.plan.sessions.flatMap((session) => session.steps);
  expect(JSON.parse(serializePlanFile(program)).steps).toEqual(
    steps.map((step) => ({ ...step, paceMin: null, paceMax: null })),
  );
});

it.each(YEAR_PLAN_OPTIONS)('exports a year for %s that opens unchanged', (_name, options) => {
  const yearProgram = createProgram(options);
  const { sessions } = parseValidPlanFile(serializePlanFile(yearProgram));
  expect(yearProgram.plan.sessions).toMatchObject(sessions);
});
