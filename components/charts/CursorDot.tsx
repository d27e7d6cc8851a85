import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Point } from '@/core/runs/analysis/routeGeometry';
import { colors, withOpacity } from '@/theme/colors';
import { radius } from '@/theme/spacing';

const HALO_SIZE = 26;

export function CursorDot({ point, color }: { point: Point; color: string }): ReactElement {
  const position = { left: point.x - HALO_SIZE / 2, top: point.y - HALO_SIZE / 2 };
  return (
    <View
      testID="cursor-dot"
      style={[styles.halo, position, { backgroundColor: withOpacity(color, 0.3) }]}
    >
      <View style={[styles.dot, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    padding: 6,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  dot: { flex: 1, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.background },
});
