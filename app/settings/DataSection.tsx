import { type ReactElement, useTransition } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useAppDispatch } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
import { exportAllRuns } from '@/store/export/exportThunks';
import { SettingsSection } from './SettingsSection';

export function DataSection(): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const [isExporting, startExport] = useTransition();

  async function exportRuns(): Promise<void> {
    await dispatch(exportAllRuns());
  }

  return (
    <SettingsSection title={translate('settings.data.title')}>
      <ListRow
        leading={<IconTile icon="download" />}
        title={translate('settings.data.export')}
        subtitle={translate(`settings.data.${isExporting ? 'exporting' : 'exportDetail'}`)}
        onPress={isExporting ? undefined : () => startExport(exportRuns)}
      />
      <ListRow
        leading={<IconTile icon="lock-closed" />}
        title={translate('settings.data.privacy')}
        subtitle={translate('settings.data.privacyDetail')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SettingsSection>
  );
}
