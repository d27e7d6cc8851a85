import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { sizes, spacing } from '@/theme/spacing';

interface SplitLayoutProps {
  isWide: boolean;
  /** Rendered beside `children` in a wide window, and not at all otherwise. */
  detail: ReactNode;
  children: ReactNode;
}

/** `children` stay mounted across a rotation, so a list keeps its scroll position. */
export function SplitLayout({ isWide, detail, children }: SplitLayoutProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={isWide ? styles.listPane : styles.singlePane}>{children}</View>
      {isWide && <View style={styles.detailPane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  singlePane: { flex: 1 },
  listPane: { width: sizes.listPane, maxWidth: '50%', paddingHorizontal: spacing.xs },
  detailPane: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
  },
});
