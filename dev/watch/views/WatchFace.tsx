import { type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpacedRow } from '@/components/SpacedRow';
import { useClockText, usePreview, useToday } from '@/dev/page/usePreview';
import { useObservable } from '@/dev/state/observable';
import { colors } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { WATCH_COLORS, WATCH_ICONS, WATCH_MARGIN } from './appearance';
import { WatchCard } from './WatchCard';
import { WatchText } from './WatchText';

/** The corner, inline and circular complications and the Smart Stack widget of today. */
export function WatchFace({ onOpenApp }: { onOpenApp(): void }): ReactElement | null {
  const clockText = useClockText();
  const today = useToday();
  const snapshot = useObservable(usePreview().watch.snapshot);
  if (!snapshot) return null;
  const entry = snapshot.entriesByDate[today] ?? snapshot.fallbackEntry;
  const { rectangular } = entry;
  const color = WATCH_COLORS[entry.tint];
  return (
    <Pressable
      role="button"
      aria-label={`Open Pacenote. ${entry.accessibilityLabel}`}
      onPress={onOpenApp}
      style={styles.face}
    >
      <View style={styles.corner}>
        <Icon name={WATCH_ICONS[entry.icon]} color={color} />
        <WatchText size={14} weight="bold">
          {entry.cornerText}
        </WatchText>
      </View>
      <WatchText color={color} numberOfLines={1} isCentered>
        {entry.inlineText}
      </WatchText>
      <SpacedRow>
        <View style={styles.circular}>
          <Icon name={WATCH_ICONS[entry.icon]} color={color} />
          <WatchText size={14} weight="bold">
            {entry.circularText}
          </WatchText>
        </View>
        <WatchText size={46} weight="bold">
          {clockText}
        </WatchText>
      </SpacedRow>
      <WatchCard tint={entry.tint} profile={rectangular.profile}>
        <AppText variant="overline" color={color}>
          {rectangular.overline}
        </AppText>
        <WatchText size={18} numberOfLines={1}>
          {rectangular.title}
        </WatchText>
        {rectangular.detail !== null && (
          <WatchText size={14} weight="regular" color={colors.textSecondary} numberOfLines={2}>
            {rectangular.detail}
          </WatchText>
        )}
      </WatchCard>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-around', padding: WATCH_MARGIN },
  corner: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingLeft: spacing.md },
  circular: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});
