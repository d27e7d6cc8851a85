import { screen } from '@testing-library/react-native';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import { pressButton, renderAppOn } from '@/test/support/renderApp';

describe('without a 5K time', () => {
  const data = { program: createProgram({ fiveKSeconds: null }), fiveKSeconds: null };

  it('leads to the 5K time after the trial was missed', async () => {
    await renderAppOn('2027-01-12', data);
    await pressButton(/Your paces are an estimate/);
    expect(screen.getByText('Your recent 5K')).toBeVisible();
  });

  it('asks for no time on the day of the trial', async () => {
    await renderAppOn(PLAN_START_DATE, data);
    expect(screen.queryByText('Your paces are an estimate')).toBeNull();
  });
});
