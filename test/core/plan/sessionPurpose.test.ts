import uniq from 'lodash/uniq';
import { purpose } from '@/i18n/en/purpose';
import { createProgram, findSessionOfKind, findSessionOn } from '@/test/support/plans';

const program = createProgram();

describe('the "why today" text', () => {
  const sentences = Object.values(purpose)
    .flatMap((entry) => (typeof entry === 'string' ? entry : Object.values(entry)))
    .map((sentence) => sentence.replace('%{goal}', 'half marathon'));

  it('differs for each kind in each phase', () => {
    expect(sentences).toEqual(uniq(sentences));
  });

  it('is at most 120 characters long', () => {
    expect(sentences.filter((sentence) => sentence.length > 120)).toEqual([]);
  });

  it('names no unit of distance', () => {
    expect(sentences.filter((sentence) => /\b(km|mi\b|mile|kilomet)/.test(sentence))).toEqual([]);
  });

  it('names the goal on race day', () => {
    expect(findSessionOfKind(program, 'race').purpose).toContain('the 10K you trained for');
  });

  it('tells a 45:00 runner to keep the walking breaks on race day', () => {
    const runWalkProgram = createProgram({ fiveKSeconds: 2700, goal: { type: '5k' } });
    expect(findSessionOfKind(runWalkProgram, 'race').purpose).toContain('walking breaks');
  });

  it('explains the shorter long run of a cutback week', () => {
    expect(findSessionOn(program, '2027-01-31').purpose).toBe(purpose.long.cutback);
  });
});
