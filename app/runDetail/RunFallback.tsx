import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';
import { type RunRecordState } from './useRunRecord';

/** Takes the place of the analysis while there is no run to show. */
export function RunFallback({ state }: { state: RunRecordState }): ReactElement {
  return (
    <ScreenContent>
      {state.status === 'loading' && <LoadingState />}
      {state.status === 'deleted' && (
        <EmptyState
          icon="trash"
          color={colors.textMuted}
          title={getText('runDetail.deleted.title')}
          message={getText('runDetail.deleted.message')}
        />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="alert-circle"
          color={colors.warning}
          title={getText('runDetail.loadFailed.title')}
          message={getText('runDetail.loadFailed.message')}
        >
          <Button title={getText('common.retry')} onPress={state.retry} />
        </EmptyState>
      )}
    </ScreenContent>
  );
}
