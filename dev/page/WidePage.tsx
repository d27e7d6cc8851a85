import { type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { ControlPanel } from '@/dev/controls/ControlPanel';
import { DeviceFrame } from '@/dev/phone/views/DeviceFrame';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { PageHeader } from './PageHeader';
import { WatchPanel } from './WatchPanel';

const SIDEBAR_WIDTH = 328;
const WATCH_COLUMN_WIDTH = 312;
const MAX_STAGE_HEIGHT = 868;
const STAGE_MARGIN = spacing.lg;

export function WidePage(): ReactElement {
  const { width, height } = useWindowDimensions();
  const stageHeight = Math.min(height - 2 * STAGE_MARGIN, MAX_STAGE_HEIGHT);
  const deviceWidth = width - SIDEBAR_WIDTH - WATCH_COLUMN_WIDTH - 3 * STAGE_MARGIN;
  return (
    <View style={styles.page}>
      <View role="complementary" aria-label="Preview controls" style={styles.sidebar}>
        <PageHeader />
        <ScrollView contentContainerStyle={styles.controls}>
          <ControlPanel />
        </ScrollView>
      </View>
      <View role="main" style={styles.stage}>
        <DeviceFrame maxWidth={deviceWidth} maxHeight={stageHeight} />
        <ScrollView
          style={[styles.watchColumn, { height: stageHeight }]}
          contentContainerStyle={styles.watchContent}
        >
          <WatchPanel />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  sidebar: { width: SIDEBAR_WIDTH, borderRightWidth: 1, borderColor: colors.hairline },
  controls: { padding: spacing.lg, paddingTop: spacing.xs },
  stage: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    backgroundColor: colors.sheet,
  },
  watchColumn: { flexGrow: 0, width: WATCH_COLUMN_WIDTH },
  watchContent: { flexGrow: 1 },
});
