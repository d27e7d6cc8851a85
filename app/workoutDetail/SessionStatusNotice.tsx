import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { Notice } from '@/components/Notice';
import { type Session } from '@/core/plan/schema';
import { getSessionStatus } from '@/core/plan/sessionStatus';
import { formatRunTotals } from '@/core/runs/formatRunTotals';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectRunById } from '@/store/runs/runsSlice';
import { selectUnits } from '@/store/training/trainingSlice';
import { sessionStatusStyles } from '@/theme/sessionStatuses';

export function SessionStatusNotice({ session }: { session: Session }): ReactElement | null {
  const navigation = useRootNavigation();
  const units = useAppSelector(selectUnits);
  const run = useAppSelector((state) => selectRunById(state, session.runId));
  const status = getSessionStatus(session, useAppSelector(selectToday));
  if (status === 'planned') return null;

  const messageKey = status === 'missed' && session.kind === 'race' ? 'missedRace' : status;
  return (
    <Notice
      {...sessionStatusStyles[status]}
      title={getText(`common.status.${status}`)}
      message={run ? formatRunTotals(run, units) : getText(`workoutDetail.status.${messageKey}`)}
      onPress={run && (() => navigation.navigate('RunDetail', { runId: run.id }))}
    />
  );
}
