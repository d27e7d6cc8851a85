import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { getLocalDate } from '@/core/calendar/timestamp';
import { formatMeasuredDistance } from '@/core/format/distance';
import { type Session } from '@/core/plan/schema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnlinkedRuns } from '@/store/training/planSelectors';
import { markSessionDone } from '@/store/training/sessionThunks';
import { selectUnits } from '@/store/training/trainingSlice';
import { workoutKindStyles } from '@/theme/workoutKinds';

interface UnplannedRunNoticeProps {
  today: CalendarDate;
  /** Null on a rest day. */
  session: Session | null;
}

/** Acknowledges today's Quick Start run, and offers to count it as today's session. */
export function UnplannedRunNotice({
  today,
  session,
}: UnplannedRunNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useRootNavigation();
  const units = useAppSelector(selectUnits);
  const run = useAppSelector(selectUnlinkedRuns).find(({ start }) => getLocalDate(start) === today);
  // A run before a race is its warm-up.
  if (!run || session?.status === 'done' || session?.kind === 'race') return null;

  return (
    <Notice
      icon={workoutKindStyles[run.kind].icon}
      color={workoutKindStyles[run.kind].color}
      title={getText('today.unplannedRun.title', {
        distance: formatMeasuredDistance(run.distanceM, units),
      })}
      message={getText(`today.unplannedRun.${session ? 'withSession' : 'withoutSession'}`)}
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
    >
      {session ? (
        <Button
          variant="secondary"
          icon="checkmark-circle-outline"
          title={getText('today.unplannedRun.count')}
          onPress={() => dispatch(markSessionDone(session.id, run.id))}
        />
      ) : undefined}
    </Notice>
  );
}
