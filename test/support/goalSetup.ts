import { fireEvent, screen } from '@testing-library/react-native';
import { formatDate } from '@/core/format/date';
import { pressButton, pressControl } from './renderApp';

export async function skipOnboarding() {
  await pressButton('Get started');
  await pressButton('Not now');
  await pressButton('Not now');
}

export async function chooseGoal(name) {
  await pressControl('radio', new RegExp(`^${name}`));
  await pressButton('Continue');
}

export async function chooseRaceDate(raceDate, direction = 'Next month') {
  const month = formatDate(raceDate, 'monthYear');
  for (let pageCount = 0; pageCount < 12 && !screen.queryByText(month); pageCount += 1) {
    await pressButton(direction);
  }
  await pressControl('radio', formatDate(raceDate, 'weekdayMonthDay'));
  await pressButton('Continue');
}

export function typeFiveKTime(text) {
  fireEvent.changeText(screen.getByLabelText('5K time'), text);
}

/** Accepts the default longest run and the previewed plan. */
export async function finishGoalSetup() {
  await pressButton('Build my plan');
  await pressButton('Start my plan');
}
