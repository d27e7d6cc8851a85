import { type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme/spacing';

interface ScreenContentProps {
  children: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

export function ScreenContent({ children, footer }: ScreenContentProps): ReactElement {
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[contentColumnStyle, styles.content]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[contentColumnStyle, styles.footer]}>{footer}</View> : null}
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
  footer: { gap: spacing.sm, paddingVertical: spacing.sm },
});
