import { type CSSProperties, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreview } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { colors } from '@/theme/colors';
import { DeviceScreen } from './DeviceScreen';
import { APP_FRAME_NAME } from './EmbeddedApp';

const PHONE_SCREEN = { width: 390, height: 844, borderRadius: 47 };
const TABLET_SCREEN = { width: 1024, height: 768, borderRadius: 22 };
const BEZEL_WIDTH = 12;

interface DeviceFrameProps {
  maxWidth: number;
  maxHeight: number;
}

/** The phone or the tablet, scaled down to fit. */
export function DeviceFrame({ maxWidth, maxHeight }: DeviceFrameProps): ReactElement {
  const device = useObservable(usePreview().scenario.device);
  const screen = device === 'tablet' ? TABLET_SCREEN : PHONE_SCREEN;
  const width = screen.width + 2 * BEZEL_WIDTH;
  const height = screen.height + 2 * BEZEL_WIDTH;
  const borderRadius = screen.borderRadius + BEZEL_WIDTH;
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  return (
    <View style={[styles.centered, { width: width * scale, height: height * scale }]}>
      <View
        style={[
          styles.centered,
          styles.case,
          { width, height, borderRadius, transform: [{ scale }] },
        ]}
      >
        <View style={[styles.screen, screen]}>
          <DeviceScreen>
            <iframe name={APP_FRAME_NAME} title="Phone" src="?embedded" style={frameStyle} />
          </DeviceScreen>
        </View>
      </View>
    </View>
  );
}

const frameStyle: CSSProperties = { flex: 1, border: 0 };

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  case: { borderWidth: 4, borderColor: colors.inactive, backgroundColor: 'black' },
  screen: { overflow: 'hidden' },
});
