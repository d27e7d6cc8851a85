import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/list/ListRow';
import { getIntensityProfile } from '@/core/workout/intensityProfile';
import { type Workout } from '@/core/workout/schema';
import { spacing } from '@/theme/spacing';
import { IntensityChart } from './IntensityChart';
import { KindTile } from './KindTile';

interface WorkoutCardProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'onPress'
> {
  workout: Workout;
  fiveKSeconds: number | null;
  isSelected?: boolean;
  children?: ReactNode;
}

/** A compact workout: one row above a small intensity chart. */
export function WorkoutCard({
  workout,
  fiveKSeconds,
  isSelected,
  onPress,
  children,
  ...rowProps
}: WorkoutCardProps): ReactElement {
  return (
    <Card isSelected={isSelected} onPress={onPress} style={styles.card}>
      <ListRow leading={<KindTile kind={workout.kind} />} {...rowProps} />
      <View style={styles.body}>
        <IntensityChart
          kind={workout.kind}
          bars={getIntensityProfile(workout, fiveKSeconds)}
          maxHeight={28}
        />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});
