import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { type Notice } from '@/core/watch/protocol/views';
import { spacing } from '@/theme/spacing';
import { WATCH_COLORS, WATCH_ICONS } from './appearance';
import { WatchText } from './WatchText';

export function WatchNotice({ notice }: { notice: Notice }): ReactElement {
  const color = WATCH_COLORS[notice.tint];
  return (
    <View style={styles.notice}>
      {notice.icon && <Icon name={WATCH_ICONS[notice.icon]} size={16} color={color} />}
      <WatchText size={14} color={color}>
        {notice.text}
      </WatchText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.xs },
});
