import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTint } from '@/theme/colors';
import { radius, sizes } from '@/theme/spacing';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: string;
}

export function IconTile({ icon, color = colors.accent }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(color) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    maxWidth: '100%',
    aspectRatio: 1,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
