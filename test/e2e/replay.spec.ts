import { expect } from '@playwright/test';
import times from 'lodash/times';
import { test } from './support/fixtures';
import { pressButton } from './support/PreviewPage';

const CSV_HEADER =
  'elapsed_s,lat,lon,horizontal_accuracy_m,speed_mps,heart_rate_bpm,device_distance_m,event';
const METERS_PER_DEGREE_OF_LATITUDE = 111_132;
const SPEED_MPS = 4;

/** 2.4 km due north in 10:00. The runner then keeps going through a pause of one minute. */
function createRecordingCsv() {
  const rows = times(661, (elapsedS) => {
    const lat = 45 + (elapsedS * SPEED_MPS) / METERS_PER_DEGREE_OF_LATITUDE;
    const event = elapsedS === 600 ? 'pause' : '';
    return [elapsedS, lat, 7, 5, SPEED_MPS, 161, '', event].join(',');
  });
  return [CSV_HEADER, ...rows].join('\n');
}

test.beforeEach(({ preview }) => preview.openScenario({ sample: 'firstDay' }));

test('a replayed file is coached and saved with its own distance and time', async ({ preview }) => {
  await preview.chooseFile('Replay a recorded run', 'north.csv', createRecordingCsv());
  await pressButton(preview.watch, 'Start');
  await preview.saveRun();

  await expect(preview.cues).toContainText(
    '2 kilometers. Split pace 4 minutes 10 seconds per kilometer. Heart rate 161.',
  );
  await preview.openTab('Runs');
  await expect(preview.runRows).toHaveAccessibleName(/2\.4 kilometers in 10 minutes,/);
});

test('an invalid file is refused with its line and column', async ({ page, preview }) => {
  await preview.chooseFile('Replay a recorded run', 'bad.csv', `${CSV_HEADER}\n0,north,7,,,,,`);

  await expect(page.getByText('bad.csv can’t be replayed. Line 2, column lat')).toBeVisible();
});
