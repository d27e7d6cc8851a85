import { addDays } from '@/core/calendar/calendarDate';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import { openTab, renderAppOn } from '@/test/support/renderApp';
import { querySessionRow } from '@/test/support/sessionRows';

// The race is on a Sunday, so each week ends with its Sunday long run.
const program = createProgram({ daysToRace: 69 });

it.each([
  ['the current week', PLAN_START_DATE],
  ['the previous week', '2027-01-10'],
])('shows yesterday’s planned session in %s as missed', async (_week, sessionDate) => {
  await renderAppOn(addDays(sessionDate, 1), { program });
  await openTab('Plan');
  expect(querySessionRow(sessionDate)).toHaveTextContent(/Missed/);
});
