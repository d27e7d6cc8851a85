import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { formatDistance } from '@/core/format/distance';
import { isFirstWeekTooLong } from '@/core/plan/runLimits';
import { type Program } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectLongestRecentRunM } from '@/store/training/planSelectors';
import { selectUnits } from '@/store/training/trainingSlice';

interface FirstWeekWarningProps {
  program: Program;
  fiveKSeconds: number | null;
}

/** Renders nothing when the first week is safe for this runner. */
export function FirstWeekWarning({
  program: { goal, plan },
  fiveKSeconds,
}: FirstWeekWarningProps): ReactElement | null {
  const units = useAppSelector(selectUnits);
  const hasRecentRun = useAppSelector(selectLongestRecentRunM) !== null;
  if (!isFirstWeekTooLong(plan, goal.longestRecentRunM, fiveKSeconds)) return null;
  const messageKey = hasRecentRun ? 'message' : 'messageWithoutRuns';
  return (
    <Notice
      isWarning
      icon="trending-up"
      title={getText('importPlan.firstWeekWarning.title')}
      message={getText(`importPlan.firstWeekWarning.${messageKey}`, {
        distance: formatDistance(goal.longestRecentRunM, units),
      })}
    />
  );
}
