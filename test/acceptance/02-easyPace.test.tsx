import { screen } from '@testing-library/react-native';
import { createProgram, findSessionOfKind, PLAN_START_DATE } from '@/test/support/plans';
import { renderAppOn } from '@/test/support/renderApp';
import { openSession } from '@/test/support/sessionRows';

it('shows 6:15-6:45 /km for an easy session of a 25:00 runner', async () => {
  const program = createProgram({ fiveKSeconds: 1500 });
  await renderAppOn(PLAN_START_DATE, { program });
  await openSession(findSessionOfKind(program, 'easy'));
  expect(screen.getByText('6:15–6:45 /km')).toBeVisible();
});
