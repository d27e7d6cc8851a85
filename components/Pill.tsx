import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTint } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  color?: string;
  icon?: IconName;
}

export function Pill({ label, color = colors.accent, icon }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: getTint(color) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="pill" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
});
