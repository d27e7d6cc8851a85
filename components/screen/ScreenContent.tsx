import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';

interface ScreenContentProps {
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

export function ScreenContent({ children, footer }: ScreenContentProps): ReactElement {
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isClipped = contentHeight - styles.content.paddingBottom > visibleHeight;
  return (
    <>
      <ScrollView
        tabIndex={0}
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentColumnStyle, styles.content]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[contentColumnStyle, styles.footer, isClipped && styles.dividedFooter]}>
          {footer}
        </View>
      ) : null}
    </>
  );
}

/** The width and side margins of a screen's content. */
export const contentColumnStyle = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: 'transparent',
  },
  dividedFooter: { borderColor: colors.raised },
});
