import { screen } from '@testing-library/react-native';
import { createProgram } from '@/test/support/plans';
import { pressButton, renderAppOn } from '@/test/support/renderApp';
import { createRun } from '@/test/support/runs';

describe('a Quick Start run on a training day', () => {
  const data = { program: createProgram(), runs: [createRun()] };

  it('is mentioned on that day', async () => {
    await renderAppOn('2027-01-10', data);
    expect(screen.getByText('You ran 5.00 km today')).toBeVisible();
  });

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
