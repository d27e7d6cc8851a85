import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

/** A Thursday morning, so that no test depends on the real date or crosses midnight. */
const START_PARAMETERS = { date: '2027-02-11', time: '09:00', speed: '300' };

export function pressButton(scope: Page | Locator | FrameLocator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

/** The preview, operated as a visitor would operate it. */
export class PreviewPage {
  readonly phone: FrameLocator;
  readonly watch: Locator;
  readonly cues: Locator;
  readonly runRows: Locator;

  constructor(private readonly page: Page) {
    this.phone = page.getByTitle('Phone', { exact: true }).contentFrame();
    this.watch = page.getByRole('region', { name: 'Watch' });
    this.cues = page.getByRole('log', { name: 'Spoken cues' });
    this.runRows = this.phone.getByRole('button', { name: /effort \d+ of 10$/ });
  }

  async openScenario(parameters: Record<string, string> = {}) {
    await this.page.goto(`/?${new URLSearchParams({ ...START_PARAMETERS, ...parameters })}`);
  }

  async openTab(name: string) {
    await this.phone.getByRole('tab', { name }).click();
  }

  async toggleSwitch(name: string) {
    await this.page.getByRole('switch', { name }).click();
  }

  async chooseFile(buttonName: string, fileName: string, text: string) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: buttonName }).click();
    const chooser = await chooserPromise;
    await chooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
  }

  /** Confirms the end of the run and saves it. */
  async saveRun() {
    await pressButton(this.watch, 'End run');
    await pressButton(this.watch, 'Save');
  }

  async endAndSaveRun() {
    await this.page.getByRole('radio', { name: 'Pause or end' }).click();
    await pressButton(this.watch, 'End');
    await this.saveRun();
  }

  async waitForCue(text: string | RegExp) {
    await expect(this.cues).toContainText(text);
  }
}
