import { type ReactElement } from 'react';
import { MoreActionsButton } from '@/components/overlay/MoreActionsButton';
import { getLocalDate } from '@/core/calendar/timestamp';
import { formatDate } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { type RunSummary } from '@/core/runs/schema';
import { useAppDispatch } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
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
        getText(`workout.kind.${run.kind}`),
        formatDate(getLocalDate(run.start), 'shortMonthDay'),
      )}
      actions={[
        {
          icon: 'share',
          title: getText('runDetail.actions.export'),
          subtitle: getText('runDetail.actions.exportDetail'),
          onPress: () => dispatch(exportRun(run.id)),
        },
      ]}
      deleteTitle={getText('runDetail.actions.delete')}
      deleteDialog={{
        title: getText('runDetail.deletion.title'),
        message: getText('runDetail.deletion.message'),
        confirmTitle: getText('runDetail.deletion.confirm'),
        onConfirm: confirmDeletion,
      }}
    />
  );
}
