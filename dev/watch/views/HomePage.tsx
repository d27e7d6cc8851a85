import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { type HomeView } from '@/core/watch/protocol/views';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { WATCH_COLORS, WATCH_ICONS } from './appearance';
import { WatchButtons } from './WatchButtons';
import { WatchCard } from './WatchCard';
import { WatchNotice } from './WatchNotice';
import { WatchPage } from './WatchPage';
import { WatchText } from './WatchText';

export function HomePage({ view }: { view: HomeView }): ReactElement {
  const { card, purpose, notices, quickStart } = view;
  return (
    // The key scrolls back to the top when another workout is shown.
    <WatchPage key={`${view.state} ${card.title}`} title={view.title}>
      <WatchCard tint={card.tint} profile={card.profile}>
        {card.profile.length === 0 && (
          <Icon name={WATCH_ICONS[card.icon]} color={WATCH_COLORS[card.tint]} />
        )}
        <WatchText size={23} weight="extraBold" role="heading">
          {card.title}
        </WatchText>
        <WatchText weight="regular" color={colors.textSecondary}>
          {card.detail}
        </WatchText>
      </WatchCard>
      <WatchButtons buttons={view.buttons} />
      <View style={styles.notes}>
        {purpose !== null && (
          <WatchText size={14} weight="regular" color={colors.textSecondary}>
            {purpose}
          </WatchText>
        )}
        {notices.map((notice) => (
          <WatchNotice key={notice.text} notice={notice} />
        ))}
        {quickStart && (
          <AppText variant="overline" color={colors.textMuted}>
            {quickStart.title}
          </AppText>
        )}
      </View>
      {quickStart && <WatchButtons buttons={quickStart.buttons} variant="row" />}
    </WatchPage>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
});
