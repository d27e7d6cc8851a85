import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { healthSaveRetried, selectHasHealthSaveFailed } from '@/store/health/healthSlice';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { selectRunCount } from '@/store/runs/runsSlice';
import { useHealthAccess } from './useHealthAccess';

function NotSavingNotice(props: { message: string; onPress(): void }): ReactElement {
  return (
    <Notice isWarning icon="heart-dislike" title={translate('runs.health.notSaving')} {...props} />
  );
}

function AccessBanner(): ReactElement {
  const hasRuns = useAppSelector(selectRunCount) > 0;
  const { requestAccess, instructionsSheet } = useHealthAccess();
  return (
    <>
      <NotSavingNotice
        message={translate(`runs.health.${hasRuns ? 'allowWithRuns' : 'allowWithoutRuns'}`)}
        onPress={requestAccess}
      />
      {instructionsSheet}
    </>
  );
}

/** Shown for as long as runs do not reach Health. */
export function HealthBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectHealthPermission);
  const hasSaveFailed = useAppSelector(selectHasHealthSaveFailed);

  if (permission === 'denied' || permission === 'undetermined') return <AccessBanner />;
  if (!hasSaveFailed) return null;
  return (
    <NotSavingNotice
      message={translate('runs.health.retry')}
      onPress={() => dispatch(healthSaveRetried())}
    />
  );
}
