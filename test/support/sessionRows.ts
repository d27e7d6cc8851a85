import { screen } from '@testing-library/react-native';
import { formatDate } from '@/core/format/date';
import { openTab, pressButton } from './renderApp';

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
