import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/IconButton';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { ConfirmationDialog } from '@/components/overlay/ConfirmationDialog';
import { getLocalDate } from '@/core/calendar/timestamp';
import { formatDate } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { type RunSummary } from '@/core/runs/schema';
import { useAppDispatch } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { exportRun } from '@/store/export/exportThunks';
import { deleteRun } from '@/store/runs/runThunks';

interface RunActionsProps {
  run: RunSummary;
  onDeleted?(): void;
}

export function RunActions({ run, onDeleted }: RunActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [overlay, setOverlay] = useState<'actions' | 'deletion' | null>(null);

  async function confirmDeletion(): Promise<void> {
    if (await dispatch(deleteRun(run.id))) onDeleted?.();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('common.moreActions')}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={joinDetails(
            translate(`workout.kind.${run.kind}`),
            formatDate(getLocalDate(run.start), 'shortMonthDay'),
          )}
          actions={[
            {
              icon: 'share',
              title: translate('runDetail.actions.export'),
              subtitle: translate('runDetail.actions.exportDetail'),
              onPress: () => dispatch(exportRun(run.id)),
            },
            {
              icon: 'trash',
              title: translate('runDetail.actions.delete'),
              isDestructive: true,
              onPress: () => setOverlay('deletion'),
            },
          ]}
          onDismiss={() => setOverlay(null)}
        />
      )}
      {overlay === 'deletion' && (
        <ConfirmationDialog
          icon="trash"
          title={translate('runDetail.deletion.title')}
          message={translate('runDetail.deletion.message')}
          confirmTitle={translate('runDetail.deletion.confirm')}
          isDestructive
          onConfirm={confirmDeletion}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </>
  );
}
