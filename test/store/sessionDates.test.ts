import { selectProgram } from '@/store/training/trainingSlice';
import { launchSeededStore } from '@/test/support/launchStore';
import { createProgram, findSessionOn } from '@/test/support/plans';
import { createRun } from '@/test/support/runs';

it('records a session that was run a day early on the date of the run', async () => {
  const program = createProgram();
  const { id } = findSessionOn(program, '2027-01-10');
  const run = createRun({ sessionId: id, start: '2027-01-09T07:00:00.000-05:00' });

  const { store } = await launchSeededStore({ program, runs: [run] });

  const session = findSessionOn(selectProgram(store.getState()), '2027-01-09');
  expect(session).toMatchObject({ id, status: 'done' });
});
