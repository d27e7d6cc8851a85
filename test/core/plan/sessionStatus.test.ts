import { getSessionStatus } from '@/core/plan/sessionStatus';

describe('getSessionStatus', () => {
  it.each([
    ['planned', '2027-01-04', 'planned'],
    ['planned', '2027-01-05', 'missed'],
    ['skipped', '2027-01-05', 'skipped'],
    ['done', '2027-01-05', 'done'],
  ] as const)('reports a %s session of January 4 on %s as %s', (status, today, expected) => {
    expect(getSessionStatus({ status, date: '2027-01-04' }, today)).toBe(expected);
  });
});
