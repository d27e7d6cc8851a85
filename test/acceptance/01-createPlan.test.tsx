import { screen, within } from '@testing-library/react-native';
import range from 'lodash/range';
import { addDays } from '@/core/calendar/calendarDate';
import { formatDate } from '@/core/format/date';
import { selectPlanWeeks } from '@/store/training/planSelectors';
import { createServicesOn } from '@/test/support/createTestServices';
import {
  chooseGoal,
  chooseRaceDate,
  finishGoalSetup,
  skipOnboarding,
  typeFiveKTime,
} from '@/test/support/goalSetup';
import { readStoredState } from '@/test/support/launchStore';
import { openTab, pressButton, pressControl, renderApp } from '@/test/support/renderApp';

const MONDAY = '2027-01-11';
const START_DAYS = range(7).map((dayIndex) => {
  const today = addDays(MONDAY, dayIndex);
  return { today, weekday: formatDate(today, 'weekday') };
});

async function setUpTenWeekPlan(today) {
  const services = await renderApp(createServicesOn(today));
  await skipOnboarding();
  await chooseGoal('10K');
  await chooseRaceDate(addDays(today, 70));
  await pressControl('radio', '4');
  await pressButton('Continue');
  typeFiveKTime('25:00');
  await pressButton('Continue');
  await finishGoalSetup();
  return services;
}

describe.each(START_DAYS)('a 10K ten weeks from a $weekday', ({ today }) => {
  it('shows the first session on Today', async () => {
    await setUpTenWeekPlan(today);
    expect(screen.getByHintText('See every step')).toHaveTextContent(/Easy run.*Week 1/);
  });

  it('stores 10 weeks of 4 sessions', async () => {
    const state = await readStoredState(await setUpTenWeekPlan(today));
    const sessionCounts = selectPlanWeeks(state).map((week) => week.sessions.length);
    expect(sessionCounts).toEqual(Array(10).fill(4));
  });
});

it('lists 10 weeks of 4 sessions in Plan', async () => {
  await setUpTenWeekPlan(MONDAY);
  await openTab('Plan');
  const sessionCounts = [];
  for (const weekIndex of screen.getAllByLabelText(/^Week \d+,/).keys()) {
    await pressButton(new RegExp(`^Week ${weekIndex + 1},`));
    const week = within(screen.getByLabelText(`Week ${weekIndex + 1}`));
    sessionCounts.push(week.getAllByRole('button').length);
  }
  expect(sessionCounts).toEqual(Array(10).fill(4));
});
