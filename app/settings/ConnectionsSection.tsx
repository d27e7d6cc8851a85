import { type ReactElement } from 'react';
import { useHealthAccess } from '@/app/health/useHealthAccess';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { Pill } from '@/components/Pill';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectHealthPermission } from '@/store/permissions/permissionsSlice';
import { selectWatchStatus, type WatchStatus } from '@/store/watch/selectWatchStatus';
import { colors } from '@/theme/colors';
import { CloudStatusRow } from './CloudStatusRow';
import { SettingsSection } from './SettingsSection';

const WATCH_STATUS_COLORS: Record<WatchStatus, string> = {
  synced: colors.accent,
  pending: colors.warning,
  notInstalled: colors.warning,
  notPaired: colors.textSecondary,
  unsupported: colors.textSecondary,
};

export function ConnectionsSection(): ReactElement {
  const watchStatus = useAppSelector(selectWatchStatus);
  const hasHealthAccess = useAppSelector(selectHealthPermission) === 'granted';
  const { requestAccess, instructionsSheet } = useHealthAccess();
  const healthStatus = hasHealthAccess ? 'on' : 'off';
  return (
    <>
      <SettingsSection title={getText('settings.connections.title')}>
        <ListRow
          accessible
          leading={<IconTile icon="watch" />}
          title={getText('settings.connections.watch')}
          subtitle={getText(`settings.connections.watchStatus.${watchStatus}.detail`)}
          trailing={
            <Pill
              label={getText(`settings.connections.watchStatus.${watchStatus}.pill`)}
              color={WATCH_STATUS_COLORS[watchStatus]}
            />
          }
        />
        <ListRow
          accessible
          leading={<IconTile icon="heart" />}
          title={getText('settings.connections.health')}
          subtitle={getText(`settings.connections.healthStatus.${healthStatus}.detail`)}
          trailing={
            <Pill
              label={getText(`settings.connections.healthStatus.${healthStatus}.pill`)}
              color={hasHealthAccess ? colors.accent : colors.warning}
            />
          }
          onPress={hasHealthAccess ? undefined : requestAccess}
        />
        <CloudStatusRow />
      </SettingsSection>
      {instructionsSheet}
    </>
  );
}
