import { updatePlanPaces } from '@/core/plan/updatePaces';
import { completeSessionsBefore, createProgram, findSessionOn } from '@/test/support/plans';

const TODAY = '2027-01-13';
const program = createProgram();

describe('updatePlanPaces', () => {
  it.each([TODAY, '2027-03-13'])('retargets the planned session on %s', (date) => {
    const plan = updatePlanPaces(program.plan, 1440, TODAY);
    expect(findSessionOn({ plan }, date).steps).toMatchObject([{ paceMin: 360, paceMax: 389 }]);
  });

  it('keeps a missed session as the same object', () => {
    expect(updatePlanPaces(program.plan, 1440, TODAY).sessions[0]).toBe(program.plan.sessions[0]);
  });

  it('keeps the session that was done today', () => {
    const completedProgram = completeSessionsBefore(program, '2027-01-14');
    const plan = updatePlanPaces(completedProgram.plan, 1440, TODAY);
    expect(findSessionOn({ plan }, TODAY)).toBe(findSessionOn(completedProgram, TODAY));
  });

  it('returns the same plan for the same 5K time', () => {
    expect(updatePlanPaces(program.plan, 1500, TODAY)).toBe(program.plan);
  });
});
