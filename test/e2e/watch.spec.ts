import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { pressButton } from './support/PreviewPage';

test('a run saved in flight mode reaches the phone once the watch reconnects', async ({
  page,
  preview,
}) => {
  const { phone, watch } = preview;
  await preview.openScenario({ sample: 'firstDay' });
  await expect(phone.getByText('On your watch')).toBeVisible();
  await preview.toggleSwitch('Flight mode');
  await pressButton(watch, 'Start');
  await preview.waitForCue('1 kilometer.');
  await preview.endAndSaveRun();

  await page.reload();
  await preview.openTab('Runs');
  await expect(phone.getByText('No runs yet')).toBeVisible();
  await expect(watch).toContainText('1 run is saved here');

  await preview.toggleSwitch('Flight mode');
  await expect(preview.runRows).toHaveCount(1);
  await expect(watch).not.toContainText('1 run is saved here');
});

test('a cue is spoken through the browser', async ({ page, preview }) => {
  await preview.openScenario({ sample: 'firstDay', speed: '1' });
  const spokenTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    speechSynthesis.speak = (utterance) => texts.push(utterance.text);
    return texts;
  });

  await pressButton(preview.watch, 'Start');

  await expect.poll(() => spokenTexts.jsonValue()).toEqual([expect.stringContaining('Aim for')]);
});

test('a slow runner is told to speed up, and then that the pace is back', async ({ preview }) => {
  await preview.openScenario({
    sample: 'firstDay',
    speed: '60',
    followTarget: 'false',
    pace: '540',
  });
  await pressButton(preview.watch, 'Start');
  await expect(preview.cues).toContainText('Speed up');

  await preview.toggleSwitch('Follow the target pace');

  await expect(preview.cues).toContainText('Back on pace');
});

test('a run is recovered when the watch app is relaunched minutes later', async ({
  page,
  preview,
}) => {
  const { watch } = preview;
  await preview.openScenario({ sample: 'firstDay', speed: '1' });
  await pressButton(watch, 'Start');
  await preview.waitForCue('Aim for');

  await pressButton(page, 'Force quit the watch app');
  await page.getByRole('radio', { name: '60×' }).click();
  await expect(watch.getByText(/^9:0[0-4]$/)).toBeHidden();
  await pressButton(watch, /^Open Pacenote/);

  await expect(watch).toContainText('Your run is safe');
});
