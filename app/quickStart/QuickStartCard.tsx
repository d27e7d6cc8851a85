import { type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { useChangeAnnouncement } from '@/components/useChangeAnnouncement';
import { WorkoutCard } from '@/components/workout/WorkoutCard';
import { formatEstimatedDuration } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { formatPaceRange } from '@/core/format/pace';
import { estimateWorkout } from '@/core/workout/estimates';
import { createQuickStartWorkout, type QuickStartKind } from '@/core/workout/quickStart';
import { getWorkoutTarget } from '@/core/workout/targets';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectFiveKSeconds, selectUnits } from '@/store/training/trainingSlice';
import { sendWorkoutToWatch } from '@/store/watch/sendWorkoutToWatch';
import { selectRequestStatus } from '@/store/watch/watchSlice';
import { colors } from '@/theme/colors';
import { requestStatusStyles } from '@/theme/requestStatuses';
import { useWindowLayout } from '@/theme/useWindowLayout';

export function QuickStartCard({
  kind,
  canSend,
}: {
  kind: QuickStartKind;
  canSend: boolean;
}): ReactElement {
  const { isNarrow } = useWindowLayout();
  const dispatch = useAppDispatch();
  const fiveKSeconds = useAppSelector(selectFiveKSeconds);
  const units = useAppSelector(selectUnits);
  const status = useAppSelector((state) => (canSend ? selectRequestStatus(state, kind) : null));
  useChangeAnnouncement(status && getText(`watchLink.request.${status}.message`));
  const workout = createQuickStartWorkout(kind, fiveKSeconds);
  const target = getWorkoutTarget(workout, fiveKSeconds);
  const duration = formatEstimatedDuration(estimateWorkout(workout, fiveKSeconds).durationS);
  const pace = target ? formatPaceRange(target.range, units) : getText('quickStart.byFeel');

  return (
    <WorkoutCard
      workout={workout}
      fiveKSeconds={fiveKSeconds}
      title={getText(`workout.kind.${kind}`)}
      subtitle={isNarrow ? `${duration}\n${pace}` : joinDetails(duration, pace)}
      trailing={
        status ? (
          <Pill
            label={getText(`watchLink.request.${status}.pill`)}
            {...requestStatusStyles[status]}
          />
        ) : (
          canSend && <Icon name="watch-outline" color={colors.textMuted} />
        )
      }
      isSelected={status === 'sent'}
      onPress={canSend ? () => dispatch(sendWorkoutToWatch(workout, null)) : undefined}
    >
      {(status === 'queued' || status === 'failed') && (
        <AppText variant="caption" color={colors.warning}>
          {getText(`watchLink.request.${status}.message`)}
        </AppText>
      )}
    </WorkoutCard>
  );
}
