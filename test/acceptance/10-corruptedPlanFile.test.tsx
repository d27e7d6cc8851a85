import { screen } from '@testing-library/react-native';
import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import { readStoredState } from '@/test/support/launchStore';
import { createProgram } from '@/test/support/plans';
import { renderSeededApp, runAndSettle } from '@/test/support/renderApp';

const program = createProgram();
const truncatedText = serializePlanFile(createProgram({ goal: { type: '5k' } })).slice(0, 5000);

describe('opening a corrupted plan file', () => {
  let services;

  beforeEach(async () => {
    services = await renderSeededApp({ program });
    await runAndSettle(() => services.files.openFile('5K plan.pacenote', truncatedText));
  });

  it('shows the error message', () => {
    expect(screen.getByText('This plan file can’t be read')).toBeVisible();
  });

  it('leaves the existing plan unchanged', async () => {
    const { training } = await readStoredState(services);
    expect(training.program).toEqual(program);
  });
});
