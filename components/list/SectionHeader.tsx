import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { SpacedRow } from '@/components/SpacedRow';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface SectionHeaderProps {
  title: ReactNode;
  detail?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, detail, trailing }: SectionHeaderProps): ReactElement {
  return (
    <SpacedRow style={styles.header}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="caption" color={colors.textMuted}>
          {detail}
        </AppText>
      )}
      {trailing}
    </SpacedRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingHorizontal: 2 },
});
