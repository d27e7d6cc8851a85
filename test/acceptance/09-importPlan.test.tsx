import { screen } from '@testing-library/react-native';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { readStoredState } from '@/test/support/launchStore';
import { createProgram, findSessionOfKind } from '@/test/support/plans';
import { pressButton, renderSeededApp, runAndSettle } from '@/test/support/renderApp';

it('previews a received plan and installs it with the recipient’s own paces', async () => {
  const senderProgram = createProgram({
    goal: { type: 'half' },
    fiveKSeconds: 1200,
    startDate: '2027-01-11',
    daysToRace: 84,
  });
  const services = await renderSeededApp({ program: createProgram(), fiveKSeconds: 1500 });

  await runAndSettle(() =>
    services.files.openFile('Half.pacenote', serializePlanFile(senderProgram)),
  );
  expect(await screen.findByRole('heading', { name: 'Half marathon in 12 weeks' })).toBeVisible();
  await pressButton('Replace my plan');

  const { program } = (await readStoredState(services)).training;
  expect(program).toMatchObject({ goal: { type: 'half' }, plan: { sharedFrom: 'Half.pacenote' } });
  expect(findSessionOfKind(program, 'easy').steps[0]).toMatchObject({ paceMin: 375, paceMax: 405 });
  expect(screen.queryByRole('button', { name: 'Replace my plan' })).toBeNull();
});
