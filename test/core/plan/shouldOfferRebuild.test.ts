import { shouldOfferRebuild } from '@/core/plan/shouldOfferRebuild';
import { completeSessionsBefore, createProgram } from '@/test/support/plans';

describe('shouldOfferRebuild', () => {
  const program = createProgram();
  const input = {
    plan: program.plan,
    today: '2027-02-01',
    lastRunDate: null,
    lastAnswerDate: null,
  };

  it.each([
    ['14 days after the last run', { lastRunDate: '2027-01-18' }],
    ['14 days into a plan with no run', { today: '2027-01-18' }],
    ['14 days after the last answer', { lastAnswerDate: '2027-01-18' }],
  ])('offers %s', (_name, overrides) => {
    expect(shouldOfferRebuild({ ...input, ...overrides })).toBe(true);
  });

  it.each([
    ['13 days after the last run', { lastRunDate: '2027-01-19' }],
    ['for a break before the plan began', { today: '2027-01-05', lastRunDate: '2026-10-01' }],
    ['right after a rebuild or a dismissal', { lastAnswerDate: '2027-01-31' }],
    ['after a session marked as done', completeSessionsBefore(program, '2027-01-25')],
    ['when only the race is left', { today: '2027-03-15' }],
  ])('does not offer %s', (_name, overrides) => {
    expect(shouldOfferRebuild({ ...input, ...overrides })).toBe(false);
  });
});
