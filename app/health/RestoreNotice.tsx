import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectRestoreProgress } from '@/store/health/healthSlice';
import { colors } from '@/theme/colors';

export function RestoreNotice(): ReactElement | null {
  const progress = useAppSelector(selectRestoreProgress);
  if (progress === null) return null;
  const { finishedCount, totalCount } = progress;
  return (
    <Notice
      icon="heart"
      color={colors.health}
      title={getText('runs.health.restoring')}
      message={getText('runs.health.restoringProgress', {
        number: finishedCount + 1,
        total: totalCount,
      })}
    >
      <ProgressBar fraction={finishedCount / totalCount} />
    </Notice>
  );
}
