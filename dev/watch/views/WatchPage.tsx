import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useClockText } from '@/dev/page/usePreview';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { WATCH_MARGIN } from './appearance';
import { WatchText } from './WatchText';

interface WatchPageProps {
  title?: string;
  titleColor?: string;
  children: ReactNode;
}

/** Scrolling content below the title and the time of day. */
export function WatchPage({
  title,
  titleColor = colors.accent,
  children,
}: WatchPageProps): ReactElement {
  const clockText = useClockText();
  return (
    <>
      <View style={styles.titleBar}>
        <WatchText size={16} weight="bold" color={titleColor} numberOfLines={1}>
          {title}
        </WatchText>
        <WatchText size={16} weight="bold" isTabular style={styles.clock}>
          {clockText}
        </WatchText>
      </View>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: WATCH_MARGIN,
    paddingBottom: spacing.xs,
  },
  clock: { flexShrink: 0 },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: WATCH_MARGIN, paddingBottom: spacing.md },
});
