import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';

const MARKER_WIDTH = 12;

/** Every position is a fraction of the bar's width. */
interface FractionBarProps {
  start: number;
  end: number;
  marker?: number | null;
  color: string;
  height: number;
}

export function FractionBar({
  start,
  end,
  marker = null,
  color,
  height,
}: FractionBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={[styles.track, { height }]}>
        <View style={{ flex: start }} />
        <View style={{ flex: end - start, backgroundColor: color }} />
      </View>
      {marker !== null && <View style={[styles.marker, { left: `${marker * 100}%` }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  marker: {
    position: 'absolute',
    width: MARKER_WIDTH,
    height: 21,
    marginLeft: -MARKER_WIDTH / 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
