import { screen } from '@testing-library/react-native';
import { formatDate } from '@/core/format/date';
import { createTestServices } from './createTestServices';
import { openTab, pressButton, renderSeededApp } from './renderApp';

export function createServicesOn(date) {
  return createTestServices({ now: `${date}T06:00:00-05:00` });
}

/** Launches the app on the morning of `date`, with the stored `data` that `seedDatabase` accepts. */
export function renderAppOn(date, data, windowSize?) {
  return renderSeededApp(data, createServicesOn(date), windowSize);
}

function getRowPattern(date) {
  return new RegExp(`^${formatDate(date, 'weekdayMonthDay')} ·`);
}

/** Returns the row of the Plan tab for the session on `date`, or null. */
export function querySessionRow(date) {
  return screen.queryByLabelText(getRowPattern(date));
}

export async function openSession({ date }) {
  await openTab('Plan');
  await pressButton(getRowPattern(date));
}
