import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { useRunExport } from '@/hooks/useRunExport';
import { getText } from '@/i18n';
import { SettingsSection } from './SettingsSection';

export function DataSection(): ReactElement {
  const navigation = useRootNavigation();
  const { isExporting, startExport } = useRunExport();

  return (
    <SettingsSection title={getText('settings.data.title')}>
      <ListRow
        leading={<IconTile icon="download" />}
        title={getText('settings.data.export')}
        subtitle={getText(`settings.data.${isExporting ? 'exporting' : 'exportDetail'}`)}
        onPress={isExporting ? undefined : startExport}
      />
      <ListRow
        leading={<IconTile icon="lock-closed" />}
        title={getText('settings.data.privacy')}
        subtitle={getText('settings.data.privacyDetail')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </SettingsSection>
  );
}
