import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, withOpacity } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { Card } from './Card';
import { type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './list/ListRow';

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
  /** Colors the whole card amber. */
  isWarning?: boolean;
  onPress?(): void;
  /** Buttons below the message. */
  children?: ReactNode;
}

/** A card that tells the runner one fact. */
export function Notice({
  icon,
  title,
  message,
  isWarning = false,
  color = isWarning ? colors.warning : colors.accent,
  onPress,
  children,
}: NoticeProps): ReactElement {
  const { hasLargeText } = useWindowLayout();
  return (
    <Card style={[styles.card, isWarning && styles.warning]}>
      <ListRow
        leading={!hasLargeText && <IconTile icon={icon} color={color} />}
        title={title}
        subtitle={message}
        onPress={onPress}
      />
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  warning: {
    borderColor: withOpacity(colors.warning, 0.28),
    backgroundColor: withOpacity(colors.warning, 0.11),
  },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
