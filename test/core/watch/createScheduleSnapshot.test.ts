import { createSessionSteps } from '@/core/plan/sessionSteps';
import { createScheduleSnapshot } from '@/core/watch/createScheduleSnapshot';
import { createQuickStartWorkout } from '@/core/workout/quickStart';
import { createWatchTrainingData } from '@/test/support/createWatchTrainingData';
import { createProgram } from '@/test/support/plans';

const TODAY = '2027-01-04';
const SESSION_DATE = '2027-01-06';

/** Returns the snapshot of a plan whose only session is 4 × 800 m. */
function createSnapshot(sessionOverrides = {}) {
  const { goal, plan } = createProgram();
  const { kind, steps } = createQuickStartWorkout('intervals', 1500);
  const session = {
    ...plan.sessions[0],
    kind,
    steps: createSessionSteps(plan.sessions[0].id, steps),
    date: SESSION_DATE,
    purpose: 'It builds speed.',
    ...sessionOverrides,
  };
  const program = { goal, plan: { ...plan, sessions: [session] } };
  return createScheduleSnapshot(createWatchTrainingData({ program }), TODAY);
}

describe('createScheduleSnapshot', () => {
  it('gives a session’s name and distance for each complication family', () => {
    expect(createSnapshot().entriesByDate[SESSION_DATE]).toMatchObject({
      circularText: '7.2',
      cornerText: '7.2 km',
      inlineText: '4 × 800 m · 7.2 km',
      rectangular: { overline: 'TODAY · 7.2 KM', title: '4 × 800 m' },
      isRelevant: true,
    });
  });

  it('has Siri give the session and why it matters', () => {
    expect(createSnapshot().entriesByDate[SESSION_DATE].siriAnswer).toBe(
      'Intervals today: about 7.2 kilometers in 42 minutes. It builds speed.',
    );
  });

  it('has Siri round a session of a few seconds up to 1 minute', () => {
    const steps = [{ type: 'run', measure: 'time', amount: 20, paceMin: null, paceMax: null }];
    const { siriAnswer } = createSnapshot({ steps }).entriesByDate[SESSION_DATE];
    expect(siriAnswer).toContain('in 1 minute.');
  });

  it('names the next run on a rest day', () => {
    expect(createSnapshot().entriesByDate[TODAY]).toMatchObject({
      circularText: 'Rest',
      rectangular: { detail: 'Wed, Jan 6: 4 × 800 m' },
      siriAnswer: expect.stringMatching(/^Today is a rest day\. .+ Wednesday, January 6\.$/),
    });
  });

  it('does not suggest a session that is done', () => {
    const entry = createSnapshot({ status: 'done' }).entriesByDate[SESSION_DATE];
    expect(entry).toMatchObject({ circularText: 'Done', isRelevant: false });
  });

  it('says that the plan is complete after its last session', () => {
    expect(createSnapshot().entriesByDate['2027-01-07'].inlineText).toBe('Plan complete');
  });

  it('covers six weeks', () => {
    expect(Object.keys(createSnapshot().entriesByDate).at(-1)).toBe('2027-02-14');
  });

  it('asks the runner to open the app on a date that it does not cover', () => {
    expect(createSnapshot().fallbackEntry.siriAnswer).toBe('Open Pacenote to see today’s run.');
  });

  it('asks for a goal on any date when there is no plan', () => {
    const { entriesByDate, fallbackEntry } = createScheduleSnapshot(
      createWatchTrainingData(),
      TODAY,
    );
    expect([entriesByDate[TODAY].inlineText, fallbackEntry.inlineText]).toEqual([
      'No plan yet',
      'No plan yet',
    ]);
  });
});
