import { findRecentMiss } from '@/core/plan/findRecentMiss';
import { completeSessionsBefore, createProgram } from '@/test/support/plans';

function findMissOn(today, firstMissedDate) {
  return findRecentMiss(completeSessionsBefore(createProgram(), firstMissedDate).plan, today);
}

describe('findRecentMiss', () => {
  it('finds yesterday’s missed session', () => {
    expect(findMissOn('2027-02-08', '2027-02-07')?.date).toBe('2027-02-07');
  });

  it('finds none after a long break', () => {
    expect(findMissOn('2027-02-08', '2027-01-20')).toBeNull();
  });

  it('finds none when only the race is left', () => {
    expect(findMissOn('2027-03-14', '2027-03-13')).toBeNull();
  });
});
