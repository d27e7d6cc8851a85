import { screen } from '@testing-library/react-native';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { readStoredState } from '@/test/support/launchStore';
import { createProgram, findSessionOfKind } from '@/test/support/plans';
import { pressButton, renderSeededApp, runAndSettle } from '@/test/support/renderApp';

const senderProgram = createProgram({
  goal: { type: 'half' },
  fiveKSeconds: 1200,
  startDate: '2027-01-11',
  daysToRace: 84,
});

describe('the plan file of a 20:00 runner, opened by a 25:00 runner', () => {
  let services;

  beforeEach(async () => {
    services = await renderSeededApp({ program: createProgram(), fiveKSeconds: 1500 });
    await runAndSettle(() =>
      services.files.openFile('Half.pacenote', serializePlanFile(senderProgram)),
    );
  });

  it('opens the Import preview', () => {
    expect(screen.getByRole('heading', { name: 'Half marathon in 12 weeks' })).toBeVisible();
  });

  it('is installed by Replace', async () => {
    await pressButton('Replace my plan');
    const { training } = await readStoredState(services);
    expect(training.program).toMatchObject({
      goal: { type: 'half' },
      plan: { sharedFrom: 'Half.pacenote' },
    });
  });

  it('has the recipient’s own paces after Replace', async () => {
    await pressButton('Replace my plan');
    const { training } = await readStoredState(services);
    const [easyStep] = findSessionOfKind(training.program, 'easy').steps;
    expect(easyStep).toMatchObject({ paceMin: 375, paceMax: 405 });
  });

  it('closes its preview after Replace', async () => {
    await pressButton('Replace my plan');
    expect(screen.queryByRole('button', { name: 'Replace my plan' })).toBeNull();
  });
});
