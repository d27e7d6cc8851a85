import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/spacing';
import { PermissionControls } from './PermissionControls';
import { PhoneControls } from './PhoneControls';
import { ReminderList } from './ReminderList';
import { RunnerControls } from './RunnerControls';
import { SampleControls } from './SampleControls';
import { WatchControls } from './WatchControls';

export function ControlPanel(): ReactElement {
  return (
    <View style={styles.panel}>
      <RunnerControls />
      <SampleControls />
      <PhoneControls />
      <WatchControls />
      <PermissionControls />
      <ReminderList />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xl },
});
