import uniq from 'lodash/uniq';
import { getRestDayPurpose } from '@/core/plan/restPurpose';
import { purpose } from '@/i18n/en/purpose';
import {
  completeSessionsBefore,
  createProgram,
  findSessionOfKind,
  findSessionOn,
} from '@/test/support/plans';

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

  it('explains the shorter long run of a cutback week', () => {
    expect(findSessionOn(program, '2027-01-31').purpose).toBe(purpose.long.cutback);
  });
});

describe('getRestDayPurpose', () => {
  it.each([
    ['2027-01-05', 'base'],
    ['2027-02-04', 'build'],
    ['2027-01-09', 'beforeLong'],
    ['2027-01-11', 'afterLong'],
    ['2027-03-14', 'beforeRace'],
  ])('on %s gives the %s text', (today, key) => {
    expect(getRestDayPurpose(completeSessionsBefore(program, today), today)).toBe(
      purpose.rest[key],
    );
  });

  it('does not speak of recovering from a long run that was missed', () => {
    expect(getRestDayPurpose(program, '2027-01-11')).toBe(purpose.rest.base);
  });
});
