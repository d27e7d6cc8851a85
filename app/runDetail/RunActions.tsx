import { type ReactElement } from 'react';
import { MoreActionsButton } from '@/components/overlay/MoreActionsButton';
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

  async function confirmDeletion(): Promise<void> {
    if (await dispatch(deleteRun(run.id))) onDeleted?.();
  }

  return (
    <MoreActionsButton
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
      ]}
      deleteTitle={translate('runDetail.actions.delete')}
      deleteDialog={{
        title: translate('runDetail.deletion.title'),
        message: translate('runDetail.deletion.message'),
        confirmTitle: translate('runDetail.deletion.confirm'),
        onConfirm: confirmDeletion,
      }}
    />
  );
}
