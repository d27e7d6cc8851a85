import { type CSSProperties, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useClockText, usePreview } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { DEVICE_INSETS } from './PhoneApp';
import { SettingsApp } from './SettingsApp';

interface DeviceScreenProps {
  /** Covers the app, which keeps running. */
  overlay?: ReactNode;
  children: ReactNode;
}

function StatusBar(): ReactElement {
  const clockText = useClockText();
  return (
    <View aria-hidden style={styles.statusBar}>
      <AppText variant="label" isTabular style={styles.clock}>
        {clockText}
      </AppText>
      <Icon name="wifi" size={17} />
      <Icon name="battery-full" size={25} />
    </View>
  );
}

/** Draws what the system draws around and over the app. */
export function DeviceScreen({ overlay, children }: DeviceScreenProps): ReactElement {
  const isSettingsAppOpen = useObservable(usePreview().foreground) === 'settings';
  const topOverlay = isSettingsAppOpen ? <SettingsApp /> : overlay;
  return (
    <View style={styles.screen}>
      <div style={{ ...appStyle, visibility: topOverlay ? 'hidden' : 'visible' }}>{children}</div>
      {topOverlay ? <View style={styles.overlay}>{topOverlay}</View> : null}
      <StatusBar />
      <View style={styles.homeIndicator} />
    </View>
  );
}

const appStyle: CSSProperties = { position: 'absolute', inset: 0, display: 'flex' };

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  overlay: { position: 'absolute', ...DEVICE_INSETS },
  statusBar: {
    height: DEVICE_INSETS.top,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xxl,
    pointerEvents: 'none',
  },
  clock: { flex: 1, paddingLeft: spacing.xs },
  homeIndicator: {
    position: 'absolute',
    bottom: spacing.sm,
    width: 134,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
