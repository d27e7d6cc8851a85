import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { IntensityChart } from '@/components/workout/IntensityChart';
import { type Tint } from '@/core/watch/protocol/appearance';
import { type ProfileBar } from '@/core/workout/intensityProfile';
import { workoutKindSchema } from '@/core/workout/schema';
import { spacing } from '@/theme/spacing';
import { WATCH_COLORS } from './appearance';

interface WatchCardProps {
  tint: Tint;
  profile: ProfileBar[];
  children: ReactNode;
}

/** A card that ends with the profile of its workout, if it has one. */
export function WatchCard({ tint, profile, children }: WatchCardProps): ReactElement {
  const kind = workoutKindSchema.safeParse(tint).data;
  return (
    <Card gradientColor={WATCH_COLORS[tint]} style={styles.card}>
      {children}
      {kind && profile.length > 0 && <IntensityChart kind={kind} bars={profile} maxHeight={22} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
