import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Observable, useObservable } from '@/dev/state/observable';
import { ControlRow } from './ControlRow';

interface SwitchRowProps {
  label: string;
  setting: Observable<boolean>;
}

export function SwitchRow({ label, setting }: SwitchRowProps): ReactElement {
  const isOn = useObservable(setting);
  return (
    <ControlRow
      label={label}
      role="switch"
      aria-checked={isOn}
      onPress={() => setting.setValue(!isOn)}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={[styles.thumb, isOn && styles.activeThumb]} />
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  track: { width: 42, padding: 3, borderRadius: radius.pill, backgroundColor: colors.inactive },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, borderRadius: radius.pill, backgroundColor: colors.text },
  activeThumb: { backgroundColor: colors.onAccent },
});
