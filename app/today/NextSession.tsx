import { type ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { SectionHeader } from '@/components/list/SectionHeader';
import { WorkoutCard } from '@/components/workout/WorkoutCard';
import { formatRelativeDate } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { type Session } from '@/core/plan/schema';
import { formatWorkoutTotals, getWorkoutName } from '@/core/workout/describeWorkout';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectFiveKSeconds, selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';

export function NextSession({
  session,
  onOpen,
}: {
  session: Session;
  onOpen(): void;
}): ReactElement {
  const today = useAppSelector(selectToday);
  const fiveKSeconds = useAppSelector(selectFiveKSeconds);
  const units = useAppSelector(selectUnits);
  return (
    <>
      <SectionHeader title={getText('today.nextUp')} />
      <WorkoutCard
        workout={session}
        fiveKSeconds={fiveKSeconds}
        title={getWorkoutName(session, units)}
        subtitle={joinDetails(
          formatRelativeDate(session.date, today),
          formatWorkoutTotals(session, fiveKSeconds, units),
        )}
        trailing={<Icon name="chevron-forward" size={18} color={colors.textMuted} />}
        onPress={onOpen}
      />
    </>
  );
}
