import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { type IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';

interface CardTitleProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  color?: string;
}

export function CardTitle({ title, subtitle, icon, color }: CardTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconTile icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
});
