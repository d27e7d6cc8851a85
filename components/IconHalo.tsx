import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { withOpacity } from '@/theme/colors';
import { radius, spacing } from '@/theme/spacing';
import { Icon, type IconName } from './Icon';

/** A large icon inside two tinted circles. */
export function IconHalo({ icon, color }: { icon: IconName; color: string }): ReactElement {
  return (
    <View style={[styles.outerCircle, { backgroundColor: withOpacity(color, 0.04) }]}>
      <View style={[styles.innerCircle, { backgroundColor: withOpacity(color, 0.08) }]}>
        <Icon name={icon} size={44} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerCircle: { alignSelf: 'center', padding: spacing.lg, borderRadius: radius.pill },
  innerCircle: {
    width: 104,
    height: 104,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
