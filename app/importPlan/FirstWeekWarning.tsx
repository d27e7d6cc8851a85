import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { formatDistance } from '@/core/format/distance';
import { isFirstWeekTooLong } from '@/core/plan/runLimits';
import { type Program } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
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
      title={translate('importPlan.firstWeekWarning.title')}
      message={translate(`importPlan.firstWeekWarning.${messageKey}`, {
        distance: formatDistance(goal.longestRecentRunM, units),
      })}
    />
  );
}
