import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { SpacedRow } from '@/components/SpacedRow';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface ScreenHeaderProps {
  overline: string;
  title: string;
  /** A pill or icon buttons beside the title. */
  children?: ReactNode;
}

export function ScreenHeader({ overline, title, children }: ScreenHeaderProps): ReactElement {
  return (
    <SpacedRow style={styles.header}>
      <View style={styles.text}>
        <AppText variant="overline" color={colors.textMuted}>
          {overline}
        </AppText>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
      </View>
      <View style={styles.accessories}>{children}</View>
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  text: { flexShrink: 1 },
  accessories: { flexDirection: 'row', gap: spacing.sm },
});
