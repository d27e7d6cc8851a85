import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/Pill';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { SpringPressable } from '@/components/SpringPressable';
import { ControlPanel } from '@/dev/controls/ControlPanel';
import { DeviceScreen } from '@/dev/phone/views/DeviceScreen';
import { DEVICE_INSETS, PhoneApp } from '@/dev/phone/views/PhoneApp';
import { useObservable } from '@/dev/state/observable';
import { sizes, spacing } from '@/theme/spacing';
import { useIsWorkoutOpen, usePreview } from './usePreview';
import { WatchPanel } from './WatchPanel';

function SimulatorScreen(): ReactElement {
  return (
    <ScreenContent>
      <View style={styles.simulator}>
        <WatchPanel />
        <ControlPanel />
      </View>
    </ScreenContent>
  );
}

/** The app fills the window. A button in its status bar switches to the watch and the controls. */
export function CompactPage(): ReactElement {
  const { scenario, services, foreground } = usePreview();
  const isSimulatorOpen = useObservable(foreground) === 'simulator';
  const isWorkoutOpen = useIsWorkoutOpen();

  useEffect(() => {
    if (isWorkoutOpen) foreground.setValue('simulator');
  }, [isWorkoutOpen, foreground]);

  return (
    <View style={styles.page}>
      <DeviceScreen overlay={isSimulatorOpen && <SimulatorScreen />}>
        <PhoneApp services={services} largeText={scenario.largeText} />
      </DeviceScreen>
      <SpringPressable
        testID="simulator-switch"
        onPress={() => foreground.setValue(isSimulatorOpen ? 'app' : 'simulator')}
        style={styles.switchButton}
      >
        {isSimulatorOpen ? (
          <Pill icon="phone-portrait" label="Show phone" />
        ) : (
          <Pill icon="watch" label="Simulator" />
        )}
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  simulator: {
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    paddingTop: spacing.sm,
  },
  switchButton: {
    position: 'absolute',
    height: DEVICE_INSETS.top,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
