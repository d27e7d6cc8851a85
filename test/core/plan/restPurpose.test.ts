import { getRestDayPurpose } from '@/core/plan/restPurpose';
import { purpose } from '@/i18n/en/purpose';
import { completeSessionsBefore, createProgram } from '@/test/support/plans';

const program = createProgram();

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

  it('does not mention recovering from a long run that was missed', () => {
    expect(getRestDayPurpose(program, '2027-01-11')).toBe(purpose.rest.base);
  });
});
