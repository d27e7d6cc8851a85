import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ListGroup } from '@/components/list/ListGroup';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface ControlGroupProps {
  title: string;
  children: ReactNode;
}

export function ControlGroup({ title, children }: ControlGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText variant="overline" color={colors.textMuted} style={styles.title}>
        {title}
      </AppText>
      <ListGroup>{children}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
});
