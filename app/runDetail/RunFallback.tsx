import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { translate } from '@/i18n';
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
          title={translate('runDetail.deleted.title')}
          message={translate('runDetail.deleted.message')}
        />
      )}
      {state.status === 'failed' && (
        <EmptyState
          icon="alert-circle"
          color={colors.warning}
          title={translate('runDetail.loadFailed.title')}
          message={translate('runDetail.loadFailed.message')}
        >
          <Button title={translate('common.retry')} onPress={state.retry} />
        </EmptyState>
      )}
    </ScreenContent>
  );
}
