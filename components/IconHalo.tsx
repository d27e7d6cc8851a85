import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { withOpacity } from '@/theme/colors';
import { radius } from '@/theme/spacing';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { Icon, type IconName } from './Icon';

/** A large icon inside two tinted circles. */
export function IconHalo({ icon, color }: { icon: IconName; color: string }): ReactElement {
  const size = useWindowLayout().isShort ? 64 : 104;
  return (
    <View
      style={[
        styles.outerCircle,
        { padding: size * 0.15, backgroundColor: withOpacity(color, 0.04) },
      ]}
    >
      <View
        style={[
          styles.innerCircle,
          { width: size, height: size, backgroundColor: withOpacity(color, 0.08) },
        ]}
      >
        <Icon name={icon} size={size * 0.42} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outerCircle: { alignSelf: 'center', borderRadius: radius.pill },
  innerCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
