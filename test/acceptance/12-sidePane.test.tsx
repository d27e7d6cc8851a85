import { screen } from '@testing-library/react-native';
import { createProgram, findSessionOfKind, PLAN_START_DATE } from '@/test/support/plans';
import {
  renderAppOn,
  resizeWindow,
  TABLET_LANDSCAPE,
  TABLET_PORTRAIT,
} from '@/test/support/renderApp';
import { openSession, querySessionRow } from '@/test/support/sessionRows';

const program = createProgram();
const longRun = findSessionOfKind(program, 'long');

describe('tapping a plan day on a tablet in landscape', () => {
  beforeEach(async () => {
    await renderAppOn(PLAN_START_DATE, { program }, TABLET_LANDSCAPE);
    await openSession(longRun);
  });

  it('opens its detail', () => {
    expect(screen.getByText(longRun.purpose)).toBeVisible();
  });

  it('keeps the list visible', () => {
    expect(querySessionRow(PLAN_START_DATE)).toBeVisible();
  });

  it('keeps the selection across a rotation', async () => {
    await resizeWindow(TABLET_PORTRAIT);
    await resizeWindow(TABLET_LANDSCAPE);
    expect(screen.getByText(longRun.purpose)).toBeVisible();
  });
});
