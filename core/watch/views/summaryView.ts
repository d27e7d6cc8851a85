import { type Units } from '@/core/format/units';
import { type EffortLevel, getEffortLevel } from '@/core/runs/effortLevel';
import { MAX_EFFORT, type RunSummary } from '@/core/runs/schema';
import { type Tint } from '@/core/watch/protocol/appearance';
import { type SummaryView } from '@/core/watch/protocol/views';
import { getText } from '@/i18n';
import { createButton, PRIMARY_STYLE } from './buttons';
import {
  createDistanceMetric,
  createElapsedMetric,
  createHeartRateMetric,
  createPaceMetric,
} from './metrics';

const EFFORT_TINTS: Record<EffortLevel, Tint> = {
  easy: 'easy',
  moderate: 'yellow',
  hard: 'tempo',
  allOut: 'danger',
};

export function createSummaryView(run: RunSummary, units: Units): SummaryView {
  const { effort } = run;
  return {
    type: 'summary',
    title: getText('watch.summary.title'),
    distance: createDistanceMetric(run.distanceM, units),
    elapsed: createElapsedMetric(run.durationS),
    pace: createPaceMetric(run.avgPaceS, units),
    heartRate: run.avgHr === null ? null : createHeartRateMetric(run.avgHr),
    effort: {
      title: getText('watch.summary.effort'),
      value: String(effort),
      tint: EFFORT_TINTS[getEffortLevel(effort)],
      accessibilityLabel: getText('watch.summary.effortLabel', { effort, maxEffort: MAX_EFFORT }),
      decreaseButton: createButton('decreaseEffort', 'watch.summary.decreaseEffort', {
        icon: 'minus',
      }),
      increaseButton: createButton('increaseEffort', 'watch.summary.increaseEffort', {
        icon: 'plus',
      }),
    },
    buttons: [
      createButton('save', 'watch.summary.save', PRIMARY_STYLE),
      createButton('discard', 'watch.summary.discard', { tint: 'danger' }),
    ],
  };
}
