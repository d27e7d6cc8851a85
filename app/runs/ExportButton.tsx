import { type ReactElement, useTransition } from 'react';
import { IconButton } from '@/components/IconButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { exportAllRuns } from '@/store/export/exportThunks';

export function ExportButton(): ReactElement {
  const dispatch = useAppDispatch();
  const [isExporting, startTransition] = useTransition();

  async function exportRuns(): Promise<void> {
    await dispatch(exportAllRuns());
  }

  return (
    <IconButton
      icon={isExporting ? 'hourglass-outline' : 'share-outline'}
      label={translate('runs.exportAll')}
      isDisabled={isExporting}
      onPress={() => startTransition(exportRuns)}
    />
  );
}
