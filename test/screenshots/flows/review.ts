import { serializePlanFile } from '@/core/planFile/serializePlanFile';
import {
  type Flows,
  openPlanFile,
  openSample,
  receiveRun,
  setConditions,
} from '@/test/screenshots/actions';
import { createLargePlanFile, createPlanFileJson } from '@/test/support/planFiles';
import { createProgram } from '@/test/support/plans';
import { createRun } from '@/test/support/runs';

const PAST_PLAN = JSON.stringify(createPlanFileJson());
const FUTURE_PLAN = serializePlanFile(createProgram({ startDate: '2027-02-11' }));
const PAUSED_SEGMENTS = [
  { distanceM: 1800 },
  { distanceM: 400, isPaused: true },
  { distanceM: 1500, paceSecondsPerKm: 330 },
];

function receiveTrial(durationS: number) {
  const segments = [{ distanceM: 5000, durationS, step: {} }];
  return receiveRun(createRun({ kind: 'trial', start: '2027-02-11T08:00:00.000-05:00', segments }));
}

export const REVIEW_FLOWS: Flows = {
  runs: [
    ['empty', 'No runs yet', openSample('firstDay'), 'Runs'],
    ['list', 'Streak', openSample('midPlan'), 'Runs'],
    ['health-banner', 'Not saving to Health', setConditions({ health: 'denied' })],
    ['health-instructions', 'Allow Health access', /^Not saving to Health/],
    [
      'restoring',
      'Restoring from Health',
      openSample('newPhone', { fault: 'slowHealth' }),
      'Get started',
      'Not now',
      'Not now',
      // The plan may not have arrived from iCloud yet.
      /^(Continue with this plan|Not now)$/,
      'Runs',
    ],
  ],
  'run-detail': [
    [
      'loading',
      'Loading',
      openSample('doneToday', { time: '18:00' }),
      'Runs',
      setConditions({ fault: 'slowStorage' }),
      /^Intervals, Thursday, February 11/,
    ],
    ['map', /^Route map/, setConditions({ fault: 'none' })],
    ['charts', /^Heart rate chart/],
    [
      'cursor',
      /^Heart rate chart/,
      (page) => page.getByRole('img', { name: /^Pace chart/ }).click(),
    ],
    ['splits', /^Kilometer 5/],
    ['steps', 'Run 3'],
    ['cues', /^Show all \d+\scues/],
    ['actions', 'Export as GPX', 'More actions'],
    ['delete', 'Delete this run?', 'Delete run'],
  ],
  'run-detail-partial': [
    [
      'no-route',
      'Route not recorded',
      openSample('firstDay'),
      'Runs',
      receiveRun(createRun({ hasRoute: false })),
      /^Easy run, /,
    ],
    [
      'no-heart-rate',
      'Heart rate not recorded',
      'Back',
      receiveRun(createRun({ kind: 'long', hasHeartRate: false })),
      /^Long run, /,
    ],
    [
      'paused',
      'Paused once',
      'Back',
      receiveRun(createRun({ kind: 'tempo', segments: PAUSED_SEGMENTS })),
      /^Tempo, /,
    ],
    [
      'under-one-split',
      'before the first kilometer',
      'Back',
      receiveRun(createRun({ kind: 'fartlek', segments: [{ distanceM: 600 }] })),
      /^Fartlek, /,
    ],
  ],
  'pace-update': [
    ['faster', 'You got faster', openSample('firstDay'), receiveTrial(1440)],
    ['slower', 'Slower this time', openSample('firstDay'), receiveTrial(1620)],
    ['first-trial', 'Your paces are ready', openSample('firstTimer'), receiveTrial(2100)],
    [
      'no-plan',
      'your next plan',
      openSample('firstDay'),
      'Plan',
      'More actions',
      'Delete plan',
      'Delete plan',
      receiveTrial(1440),
    ],
  ],
  'import-plan': [
    ['no-5k-time', 'Shared plan', openSample('freshInstall'), openPlanFile(FUTURE_PLAN)],
    ['replacement', 'Shared plan', openSample('firstDay'), openPlanFile(FUTURE_PLAN)],
    ['past-dates', 'Its dates have passed', 'Close', openPlanFile(PAST_PLAN)],
    ['incomplete', 'incomplete or damaged', 'Close', openPlanFile(PAST_PLAN.slice(0, 99))],
    ['not-a-plan', 'isn’t a training plan', 'Close', openPlanFile('{}')],
    ['newer-version', 'needs a newer', 'Close', openPlanFile('{"format":"plan-v2"}')],
    ['too-large', 'too large', 'Close', openPlanFile(createLargePlanFile(1001, 1))],
    [
      'no-plan',
      'Shared plan',
      'Close',
      'Plan',
      'More actions',
      'Delete plan',
      'Delete plan',
      openPlanFile(FUTURE_PLAN),
    ],
  ],
};
