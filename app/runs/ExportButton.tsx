import { type ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { useRunExport } from '@/hooks/useRunExport';
import { getText } from '@/i18n';

export function ExportButton(): ReactElement {
  const { isExporting, startExport } = useRunExport();

  return (
    <IconButton
      icon={isExporting ? 'hourglass-outline' : 'share-outline'}
      label={getText('runs.exportAll')}
      isDisabled={isExporting}
      onPress={startExport}
    />
  );
}
