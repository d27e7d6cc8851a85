import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '@/dev/controls/inputs/SegmentedControl';
import { useObservable } from '@/dev/state/observable';
import { PLAYBACK_SPEEDS } from '@/dev/state/scenario';
import { WatchSimulator } from '@/dev/watch/views/WatchSimulator';
import { spacing } from '@/theme/spacing';
import { CueList } from './CueList';
import { usePreview } from './usePreview';

const SPEED_CHOICES = PLAYBACK_SPEEDS.map((value) => ({
  value,
  title: value === 1 ? 'Real time' : `${value}×`,
}));

export function WatchPanel(): ReactElement {
  const { scenario } = usePreview();
  const speed = useObservable(scenario.speed);
  return (
    <View style={styles.panel}>
      <WatchSimulator />
      <SegmentedControl
        label="Playback speed"
        choices={SPEED_CHOICES}
        selectedValue={speed}
        onSelect={scenario.speed.setValue}
      />
      <CueList />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: spacing.md },
});
