import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { type CalendarDate } from '@/core/calendar/calendarDate';
import { formatDate } from '@/core/format/date';
import { getDaySchedule } from '@/core/plan/daySchedule';
import { findRecentMiss } from '@/core/plan/findRecentMiss';
import { getRestDayPurpose } from '@/core/plan/restPurpose';
import { type Program } from '@/core/plan/schema';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectShouldOfferRebuild } from '@/store/training/planSelectors';
import { sessionStatusStyles } from '@/theme/sessionStatuses';
import { DoneCard } from './DoneCard';
import { EstimatedPacesNotice } from './EstimatedPacesNotice';
import { FinishedCard } from './FinishedCard';
import { NextSession } from './NextSession';
import { RebuildOffer } from './RebuildOffer';
import { RestCard } from './RestCard';
import { SessionCard } from './SessionCard';
import { UnplannedRunNotice } from './UnplannedRunNotice';

interface DayOverviewProps {
  program: Program;
  today: CalendarDate;
  onSelectSession(sessionId: string): void;
}

/** What the plan holds for today, and what comes next. */
export function DayOverview({ program, today, onSelectSession }: DayOverviewProps): ReactElement {
  const shouldOfferRebuild = useAppSelector(selectShouldOfferRebuild);
  const { plan } = program;
  const schedule = getDaySchedule(plan, today);
  const session = schedule.type === 'session' ? schedule.session : null;
  const isRaceDone = session?.kind === 'race' && session.status === 'done';
  if (schedule.type === 'finished' || isRaceDone) return <FinishedCard program={program} />;

  const nextSession = plan.sessions.find(
    ({ date, status }) => date > today && status === 'planned',
  );
  const isTrialDue = session?.kind === 'trial' && session.status === 'planned';
  const missedSession = shouldOfferRebuild ? null : findRecentMiss(plan, today);
  return (
    <>
      {shouldOfferRebuild && <RebuildOffer />}
      <UnplannedRunNotice today={today} session={session} />
      {session === null && <RestCard purpose={getRestDayPurpose(program, today)} />}
      {session?.status === 'done' && <DoneCard session={session} />}
      {session?.status === 'planned' ? (
        <SessionCard session={session} onOpen={() => onSelectSession(session.id)} />
      ) : (
        nextSession && (
          <NextSession session={nextSession} onOpen={() => onSelectSession(nextSession.id)} />
        )
      )}
      {missedSession && session?.kind !== 'race' && (
        <Notice
          {...sessionStatusStyles.missed}
          title={getText('today.missed.title', {
            weekday: formatDate(missedSession.date, 'weekday'),
          })}
          message={getText('workoutDetail.status.missed')}
          onPress={() => onSelectSession(missedSession.id)}
        />
      )}
      {!isTrialDue && <EstimatedPacesNotice />}
    </>
  );
}
