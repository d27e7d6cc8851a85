import { screen } from '@testing-library/react-native';
import { createProgram, PLAN_START_DATE } from '@/test/support/plans';
import { pressButton, renderAppOn } from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';

describe('a Quick Start run on a training day', () => {
  const data = { program: createProgram(), runs: [createRun()] };

  it('can be counted as that day’s session', async () => {
    await renderAppOn('2027-01-10', data);
    await pressButton('Count as today’s run');
    expect(screen.getByText('Done for today')).toBeVisible();
  });

  it('is not mentioned on the next day', async () => {
    await renderAppOn('2027-01-11', data);
    expect(screen.queryByText('You ran 5.00 km today')).toBeNull();
  });
});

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
