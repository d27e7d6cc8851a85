import { type ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { SpringPressable } from '@/components/SpringPressable';
import { Toggle } from '@/components/Toggle';
import { getSampleCueText } from '@/core/cues/previewCues';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSpeechPlayback } from '@/hooks/useSpeechPlayback';
import { getText } from '@/i18n';
import { updateCueSettings } from '@/store/training/settingsThunks';
import { selectSettings } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { SettingsSection } from './SettingsSection';

const CUE_ROWS = [
  { setting: 'stepChange', icon: 'footsteps' },
  { setting: 'stepWarning', icon: 'megaphone' },
  { setting: 'halfway', icon: 'git-commit' },
  { setting: 'split', icon: 'timer' },
  { setting: 'drift', icon: 'speedometer' },
] as const;

export function CuesSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { cues, units } = useAppSelector(selectSettings);
  const { activeText, startPlayback, stopPlayback } = useSpeechPlayback();
  const sampleTexts = CUE_ROWS.map(({ setting }) => getSampleCueText(setting, units));

  return (
    <SettingsSection title={getText('settings.cues.title')}>
      {CUE_ROWS.map(({ setting, icon }, index) => {
        const title = getText(`settings.cues.${setting}.title`);
        const text = sampleTexts[index];
        return (
          <ListRow
            key={setting}
            leading={
              <SpringPressable
                aria-label={getText('settings.cues.playSample', { title })}
                hitSlop={spacing.sm}
                onPress={() => startPlayback([text])}
              >
                <IconTile icon={text === activeText ? 'volume-high' : icon} />
              </SpringPressable>
            }
            title={title}
            subtitle={
              text === activeText
                ? getText('common.quotation', { text })
                : getText(`settings.cues.${setting}.detail`)
            }
            trailing={
              <Toggle
                label={title}
                isOn={cues[setting]}
                onChange={(isOn) => dispatch(updateCueSettings({ [setting]: isOn }))}
              />
            }
          />
        );
      })}
      <ListRow
        leading={<IconTile icon="volume-high" />}
        title={getText('settings.cues.test')}
        subtitle={getText('settings.cues.testDetail')}
        trailing={
          <Icon
            name={activeText === null ? 'play-circle' : 'stop-circle'}
            size={30}
            color={colors.accent}
          />
        }
        onPress={activeText === null ? () => startPlayback(sampleTexts) : stopPlayback}
      />
    </SettingsSection>
  );
}
