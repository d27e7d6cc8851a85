import { screen } from '@testing-library/react-native';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { readStoredState } from '@/test/support/launchStore';
import { createProgram } from '@/test/support/plans';
import { renderSeededApp, runAndSettle } from '@/test/support/renderApp';

it('refuses a corrupted plan file and keeps the existing plan', async () => {
  const program = createProgram();
  const corruptedText = serializePlanFile(createProgram({ goal: { type: '5k' } })).slice(0, 5000);
  const services = await renderSeededApp({ program });

  await runAndSettle(() => services.files.openFile('5K plan.pacenote', corruptedText));

  expect(await screen.findByText('This plan file can’t be read')).toBeVisible();
  const { training } = await readStoredState(services);
  expect(training.program).toEqual(program);
});
