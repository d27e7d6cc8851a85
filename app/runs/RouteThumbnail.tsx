import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { type StoredRun } from '@/store/runs/runQueries';
import { colors } from '@/theme/colors';
import { radius } from '@/theme/spacing';
import { workoutKindStyles } from '@/theme/workoutKinds';

const SIZE = 52;
/** The unit square with a margin. */
const VIEW_BOX = '-0.2 -0.2 1.4 1.4';

/** The outline of a run's route, or the icon of its kind when it has none. */
export function RouteThumbnail({ run }: { run: StoredRun }): ReactElement {
  const { color, icon } = workoutKindStyles[run.kind];
  return (
    <View style={styles.tile} aria-hidden>
      {run.thumbnailPoints === null ? (
        <Icon name={icon} size={22} color={color} />
      ) : (
        <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX} testID="route-thumbnail">
          <Polyline
            points={run.thumbnailPoints}
            fill="none"
            stroke={color}
            strokeWidth={0.055}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.tabBar,
  },
});
