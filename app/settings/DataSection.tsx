import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useRunExport } from '@/hooks/useRunExport';
import { translate } from '@/i18n';
import { SettingsSection } from './SettingsSection';

export function DataSection(): ReactElement {
  const navigation = useRootNavigation();
  const { isExporting, startExport } = useRunExport();

  return (
    <SettingsSection title={translate('settings.data.title')}>
      <ListRow
        leading={<IconTile icon="download" />}
        title={translate('settings.data.export')}
        subtitle={translate(`settings.data.${isExporting ? 'exporting' : 'exportDetail'}`)}
        onPress={isExporting ? undefined : startExport}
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
