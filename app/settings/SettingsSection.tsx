import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/list/ListGroup';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <AppText variant="overline" role="heading" color={colors.accent} style={styles.title}>
        {title}
      </AppText>
      <ListGroup>{children}</ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm, paddingHorizontal: 2 },
});
