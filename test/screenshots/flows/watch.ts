import { type Page } from '@playwright/test';
import { type Flows, openSample, setConditions } from '@/test/screenshots/actions';

async function advanceFiveMinutes(page: Page) {
  await page.evaluate(() => window.preview.clock.advanceTime(300_000));
  // The watch reads the clock on its next frame.
  await page.waitForTimeout(500);
}

export const WATCH_FLOWS: Flows = {
  'watch-home': [
    ['no-plan', 'No plan yet', openSample('freshInstall'), 'Simulator'],
    ['rest', 'Rest day', openSample('restDay'), 'Simulator'],
    ['done', 'Done for today', openSample('doneToday', { time: '18:00' }), 'Simulator'],
    ['workout', /^Start$/, openSample('midPlan'), 'Simulator'],
    ['complications', /^Open Pacenote/, 'Watch face'],
  ],
  'watch-run': [
    [
      'permissions',
      'Before you run',
      openSample('firstDay', { location: 'undetermined', gps: 'false' }),
      'Simulator',
      'Start',
    ],
    ['finding-gps', 'Finding GPS', 'Continue'],
    ['countdown', /^[123]$/, setConditions({ gps: true, speed: 10 })],
    ['on-pace', 'On pace'],
    ['always-on', 'On pace', setConditions({ alwaysOn: true })],
    ['slow', 'Speed up', setConditions({ alwaysOn: false, followTarget: false, pace: 480 })],
    ['fast', 'Ease off', setConditions({ pace: 300 })],
    ['gps-lost', 'No GPS', setConditions({ gps: false })],
    ['controls', 'Speak stats', setConditions({ gps: true, followTarget: true }), 'Pause or end'],
    ['paused', 'Paused', 'Pause', 'Workout'],
    [
      'steps-complete',
      'End when ready',
      'Pause or end',
      'Resume',
      'Workout',
      setConditions({ speed: 300 }),
    ],
    ['end', 'End this run?', 'Pause or end', 'End'],
    ['summary', 'Well run', 'End run'],
    ['discard', 'Discard this run?', 'Discard'],
    [
      'waiting-for-phone',
      'run is saved here',
      setConditions({ flightMode: true }),
      'Keep run',
      'Save',
    ],
  ],
  'watch-fartlek': [
    ['no-target', 'By feel', openSample('firstDay', { speed: '60' }), 'See all', /^Fartlek/],
    [
      'recovered',
      'Your run is safe',
      'Force quit the watch app',
      advanceFiveMinutes,
      'Relaunch the watch app',
    ],
  ],
};
