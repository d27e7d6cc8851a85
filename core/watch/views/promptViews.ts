import { formatMeasuredDistance } from '@/core/format/distance';
import { joinDetails } from '@/core/format/joinDetails';
import { type PromptView } from '@/core/watch/protocol/views';
import { type ActiveRun, getRunTotals } from '@/core/watch/run/activeRun';
import { getText } from '@/i18n';
import { createButton, PRIMARY_STYLE } from './buttons';
import { formatElapsedTime } from './metrics';

export const LOADING_VIEW: PromptView = {
  type: 'prompt',
  state: 'loading',
  icon: null,
  tint: 'accent',
  title: getText('common.loading'),
  message: null,
  buttons: [],
};

export const SAVING_VIEW: PromptView = {
  ...LOADING_VIEW,
  state: 'saving',
  title: getText('watch.summary.saving'),
};

export const PERMISSIONS_VIEW: PromptView = {
  type: 'prompt',
  state: 'permissions',
  icon: 'heart',
  tint: 'danger',
  title: getText('watch.permissions.title'),
  message: getText('watch.permissions.message'),
  buttons: [
    createButton('requestPermissions', 'common.continue', PRIMARY_STYLE),
    createButton('skip', 'watch.permissions.skip'),
    createButton('back', 'common.cancel'),
  ],
};

export const FINDING_GPS_VIEW: PromptView = {
  type: 'prompt',
  state: 'findingGps',
  icon: null,
  tint: 'blue',
  title: getText('watch.findingGps.title'),
  message: getText('watch.findingGps.message'),
  buttons: [
    createButton('skip', 'watch.findingGps.skip', PRIMARY_STYLE),
    createButton('back', 'common.cancel'),
  ],
};

export const DISCARD_CONFIRMATION_VIEW: PromptView = {
  type: 'prompt',
  state: 'discardConfirmation',
  icon: 'trash',
  tint: 'danger',
  title: getText('watch.discardConfirmation.title'),
  message: getText('watch.discardConfirmation.message'),
  buttons: [
    createButton('back', 'watch.discardConfirmation.cancel', PRIMARY_STYLE),
    createButton('confirmDiscard', 'watch.summary.discard', { tint: 'danger' }),
  ],
};

function formatTotals(run: ActiveRun): string {
  const { elapsedS, distanceM } = getRunTotals(run);
  return joinDetails(
    formatMeasuredDistance(distanceM, run.setup.settings.units),
    formatElapsedTime(elapsedS),
  );
}

export function createEndConfirmationView(run: ActiveRun): PromptView {
  return {
    type: 'prompt',
    state: 'endConfirmation',
    icon: 'pause',
    tint: 'yellow',
    title: getText('watch.endConfirmation.title'),
    message: formatTotals(run),
    buttons: [
      createButton('confirmEnd', 'watch.endConfirmation.confirm', PRIMARY_STYLE),
      createButton('resume', 'watch.endConfirmation.cancel'),
    ],
  };
}

export function createRecoveryView(run: ActiveRun): PromptView {
  return {
    type: 'prompt',
    state: 'recovery',
    icon: 'done',
    tint: 'accent',
    title: getText('watch.recovery.title'),
    message: formatTotals(run),
    buttons: [
      createButton('resume', 'watch.live.resume', PRIMARY_STYLE),
      createButton('confirmEnd', 'watch.endConfirmation.confirm'),
      createButton('back', 'common.notNow'),
    ],
  };
}
