import { type Page } from '@playwright/test';
import { type RunRecord } from '@/core/runs/schema';
import { MESSAGE_VERSION, serializeMessage } from '@/core/watch/messages';
import { type Preview } from '@/dev/startPreview';
import { PreviewPage } from '@/test/e2e/support/PreviewPage';

type Conditions = Partial<Record<keyof Preview['scenario'], string | number | boolean>>;

/** A name presses the button, tab or radio button that has it. */
type Action = string | RegExp | ((page: Page) => Promise<unknown>);

/** `actions` lead here from the previous state. A picture waits for `text` and scrolls to it. */
type State = [name: string, text: string | RegExp, ...actions: Action[]];

/** Named sequences of states. Each sequence starts in an empty browser. */
export type Flows = Record<string, State[]>;

export async function performAction(page: Page, action: Action) {
  if (typeof action === 'function') return action(page);

  const [button, tab, radio] = (['button', 'tab', 'radio'] as const).map((role) =>
    page.getByRole(role, { name: action, exact: true }),
  );
  // An open dialog is last in the document.
  return button.or(tab).or(radio).last().click();
}

export function openSample(sample: string, parameters: Record<string, string> = {}): Action {
  return async (page) => {
    await new PreviewPage(page).openScenario({
      sample,
      device: 'window',
      speed: '1',
      ...parameters,
    });
    await page.getByTestId('simulator-switch').waitFor();
  };
}

export function setConditions(conditions: Conditions): Action {
  return (page) =>
    page.evaluate((entries) => {
      for (const [name, value] of entries) window.preview.scenario[name].setValue(value);
    }, Object.entries(conditions));
}

export function typeFiveKTime(text: string): Action {
  return (page) => page.getByRole('textbox', { name: '5K time' }).fill(text);
}

export function openPlanFile(fileText: string): Action {
  return (page) =>
    page.evaluate((text) => window.preview.services.files.openFile('10K.pacenote', text), fileText);
}

export function receiveRun(run: RunRecord): Action {
  const message = serializeMessage({ version: MESSAGE_VERSION, type: 'run', run });
  return (page) =>
    page.evaluate((text) => window.preview.services.watchLink.receiveMessage(text), message);
}

export function removeHealthRuns(page: Page) {
  return page.evaluate(() => window.preview.services.healthStore.otherRuns.splice(0));
}

/** Makes each utterance last until it is stopped. */
export function suspendSpeech(page: Page) {
  return page.evaluate(() => {
    speechSynthesis.speak = () => {};
  });
}
