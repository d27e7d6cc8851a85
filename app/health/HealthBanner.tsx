import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import {
  healthSyncRetried,
  selectHasHealthRestoreFailed,
  selectHasHealthSaveFailed,
} from '@/store/health/healthSlice';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { selectRunCount } from '@/store/runs/runsSlice';
import { useHealthAccess } from './useHealthAccess';

function NotSavingNotice(props: { message: string; onPress(): void }): ReactElement {
  return (
    <Notice isWarning icon="heart-dislike" title={getText('runs.health.notSaving')} {...props} />
  );
}

function AccessBanner(): ReactElement {
  const hasRuns = useAppSelector(selectRunCount) > 0;
  const { requestAccess, instructionsSheet } = useHealthAccess();
  return (
    <>
      <NotSavingNotice
        message={getText(`runs.health.${hasRuns ? 'allowWithRuns' : 'allowWithoutRuns'}`)}
        onPress={requestAccess}
      />
      {instructionsSheet}
    </>
  );
}

/** Shown for as long as runs do not reach Health, or do not come back from it. */
export function HealthBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectHealthPermission);
  const hasSaveFailed = useAppSelector(selectHasHealthSaveFailed);
  const hasRestoreFailed = useAppSelector(selectHasHealthRestoreFailed);

  function retrySync(): void {
    dispatch(healthSyncRetried());
  }

  if (permission === 'denied' || permission === 'undetermined') return <AccessBanner />;
  if (hasSaveFailed) {
    return <NotSavingNotice message={getText('runs.health.retry')} onPress={retrySync} />;
  }
  if (!hasRestoreFailed) return null;
  return (
    <Notice
      isWarning
      icon="heart-dislike"
      title={getText('runs.health.restoreFailed')}
      message={getText('runs.health.retryRestore')}
      onPress={retrySync}
    />
  );
}
