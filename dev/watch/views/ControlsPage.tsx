import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { type LiveView } from '@/core/watch/protocol/views';
import { withOpacity } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { WATCH_COLORS, WATCH_ICONS } from './appearance';
import { ActionButton } from './WatchButtons';
import { WatchPage } from './WatchPage';
import { WatchText } from './WatchText';

export function ControlsPage({ view }: { view: LiveView }): ReactElement {
  return (
    <WatchPage title={view.elapsed.value} titleColor={WATCH_COLORS.yellow}>
      <View style={styles.grid}>
        {view.controls.map((button) => {
          const color = WATCH_COLORS[button.tint];
          return (
            <ActionButton key={button.action} button={button} style={styles.control}>
              <View style={[styles.tile, { backgroundColor: withOpacity(color, 0.2) }]}>
                {button.icon && <Icon name={WATCH_ICONS[button.icon]} size={28} color={color} />}
              </View>
              <WatchText weight="regular" isCentered>
                {button.title}
              </WatchText>
            </ActionButton>
          );
        })}
      </View>
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    paddingTop: spacing.md,
  },
  control: { width: '48%', gap: spacing.xs },
  tile: { height: 66, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sheet },
});
