import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StartSessionButton } from '@/app/workoutDetail/StartSessionButton';
import { WorkoutOverview } from '@/app/workoutDetail/WorkoutOverview';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SpacedRow } from '@/components/SpacedRow';
import { SpringPressable } from '@/components/SpringPressable';
import { KindPill } from '@/components/workout/KindPill';
import { Purpose } from '@/components/workout/Purpose';
import { joinDetails } from '@/core/format/joinDetails';
import { type Session } from '@/core/plan/schema';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { formatWorkoutOutline } from '@/core/workout/formatWorkoutOutline';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/spacing';
import { workoutKindStyles } from '@/theme/workoutKinds';

export function SessionCard({
  session,
  onOpen,
}: {
  session: Session;
  onOpen(): void;
}): ReactElement {
  const units = useAppSelector(selectUnits);
  return (
    <Card gradientColor={workoutKindStyles[session.kind].color}>
      <SpringPressable
        accessibilityHint={getText('today.openDetail')}
        onPress={onOpen}
        style={styles.summary}
      >
        <SpacedRow>
          <KindPill kind={session.kind} />
          <View style={styles.week}>
            <AppText variant="caption" color={colors.textSecondary}>
              {joinDetails(
                getText('common.weekNumber', { number: session.weekIndex + 1 }),
                getText(`common.phase.${session.phase}`),
              )}
            </AppText>
            <Icon name="chevron-forward" size={16} color={colors.textSecondary} />
          </View>
        </SpacedRow>
        <View>
          <AppText variant="title">{getWorkoutName(session, units)}</AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            {formatWorkoutOutline(session, units)}
          </AppText>
        </View>
        <WorkoutOverview workout={session} chartHeight={52} />
      </SpringPressable>
      <Purpose title={getText('today.purposeTitle')} text={session.purpose} />
      <StartSessionButton session={session} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  week: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
