import { type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { type PromptView } from '@/core/watch/protocol/views';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { WATCH_COLORS, WATCH_ICONS } from './appearance';
import { WatchButtons } from './WatchButtons';
import { WatchPage } from './WatchPage';
import { WatchText } from './WatchText';

const ICON_SIZE = 30;

export function PromptPage({ view }: { view: PromptView }): ReactElement {
  const color = WATCH_COLORS[view.tint];
  return (
    <WatchPage key={view.state}>
      <View style={styles.message}>
        {view.icon ? (
          <Icon name={WATCH_ICONS[view.icon]} size={ICON_SIZE} color={color} />
        ) : (
          <ActivityIndicator size={ICON_SIZE} color={color} aria-hidden />
        )}
        <WatchText size={20} weight="bold" role="heading" isCentered>
          {view.title}
        </WatchText>
        {view.message !== null && (
          <WatchText size={14} weight="regular" color={colors.textSecondary} isCentered>
            {view.message}
          </WatchText>
        )}
      </View>
      <WatchButtons buttons={view.buttons} />
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
