import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { AppText } from '@/components/AppText';
import { ChoiceGroup } from '@/components/ChoiceGroup';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { getLocalDate } from '@/core/calendar/timestamp';
import { formatDate } from '@/core/format/date';
import { formatMinutesAndSeconds } from '@/core/format/duration';
import { UNITS } from '@/core/format/units';
import { type PaceProfile } from '@/core/pace/schema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { updateSettings } from '@/store/training/settingsThunks';
import { selectPaceProfile, selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { SettingsSection } from './SettingsSection';

function describeSource(profile: PaceProfile | null): string {
  if (profile === null) return getText('settings.training.noFiveKTime');
  const date = formatDate(getLocalDate(profile.updatedAt), 'shortMonthDay');
  return getText(`settings.training.fiveKSource.${profile.source}`, { date });
}

export function TrainingSection(): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const profile = useAppSelector(selectPaceProfile);
  const selectedUnits = useAppSelector(selectUnits);
  return (
    <SettingsSection title={getText('settings.training.title')}>
      <ListRow
        leading={<IconTile icon="stopwatch" />}
        title={getText('fiveKTime.fieldLabel')}
        subtitle={describeSource(profile)}
        trailing={
          profile && (
            <AppText color={colors.textSecondary}>
              {formatMinutesAndSeconds(profile.fiveKSeconds)}
            </AppText>
          )
        }
        hasChevron
        onPress={() => navigation.navigate('FiveKTime')}
      />
      <ListRow
        leading={<IconTile icon="resize" />}
        title={getText('settings.training.units')}
        trailing={
          <ChoiceGroup
            isCompact
            label={getText('settings.training.units')}
            choices={UNITS.map((units) => ({
              value: units,
              title: getText(`format.unit.${units}`),
              label: getText(`settings.training.unitName.${units}`),
            }))}
            selectedValue={selectedUnits}
            onSelect={(units) => dispatch(updateSettings({ units }))}
          />
        }
      />
    </SettingsSection>
  );
}
