import { type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { Notice } from '@/components/Notice';
import { Toggle } from '@/components/Toggle';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { getText } from '@/i18n';
import { selectNotificationPermission } from '@/store/permissions/permissionsSlice';
import { requestPermission } from '@/store/permissions/permissionThunks';
import { attemptAction } from '@/store/toast/attemptAction';
import { updateSettings } from '@/store/training/settingsThunks';
import { selectSettings } from '@/store/training/trainingSlice';
import { SettingsSection } from './SettingsSection';

export function RemindersSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { TimePicker } = useServices();
  const { areRemindersEnabled, reminderTime } = useAppSelector(selectSettings);
  const permission = useAppSelector(selectNotificationPermission);
  const isOn = areRemindersEnabled && permission === 'granted';

  function toggleReminders(isEnabled: boolean): void {
    dispatch(updateSettings({ areRemindersEnabled: isEnabled }));
    if (permission === 'undetermined') dispatch(requestPermission('notifier'));
    if (permission === 'denied')
      dispatch(attemptAction(({ system }) => system.openAppSettings(), 'settings.openFailed'));
  }

  return (
    <>
      <SettingsSection title={getText('settings.reminders.title')}>
        <ListRow
          leading={<IconTile icon="notifications" />}
          title={getText('settings.reminders.toggle')}
          trailing={
            <Toggle
              label={getText('settings.reminders.title')}
              isOn={isOn}
              onChange={toggleReminders}
            />
          }
        />
        {isOn && (
          <ListRow
            leading={<IconTile icon="time" />}
            title={getText('settings.reminders.time')}
            trailing={
              <TimePicker
                label={getText('settings.reminders.time')}
                value={reminderTime}
                onChange={(time) => dispatch(updateSettings({ reminderTime: time }))}
              />
            }
          />
        )}
      </SettingsSection>
      {permission === 'denied' && (
        <Notice
          isWarning
          icon="notifications-off"
          title={getText('settings.reminders.deniedTitle')}
          message={getText('settings.reminders.deniedMessage')}
        >
          <Button
            variant="secondary"
            title={getText('settings.reminders.openSettings')}
            onPress={() => toggleReminders(true)}
          />
        </Notice>
      )}
    </>
  );
}
