import { type ReactElement } from 'react';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { OverlayTitle } from '@/components/overlay/OverlayTitle';
import { Sheet } from '@/components/overlay/Sheet';
import { Pill } from '@/components/Pill';
import { KindPill } from '@/components/workout/KindPill';
import { formatMinutesAndSeconds } from '@/core/format/duration';
import {
  getProposedTime,
  getUpdateOutcome,
  type PaceUpdate,
  type PaceUpdateOutcome,
} from '@/core/pace/paceUpdate';
import { getSessionStatus } from '@/core/plan/sessionStatus';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { type RootState } from '@/store/createStore';
import { paceUpdatePostponed } from '@/store/paceUpdate/paceUpdateSlice';
import { acceptPaceUpdate, declinePaceUpdate } from '@/store/paceUpdate/paceUpdateThunks';
import { selectRunStatistics } from '@/store/runs/runsSlice';
import { selectFiveKSeconds, selectProgram, selectUnits } from '@/store/training/trainingSlice';
import { colors } from '@/theme/colors';
import { TimeComparison } from './TimeComparison';
import { ZoneComparison } from './ZoneComparison';

function selectUpcomingSessionCount(state: RootState): number {
  const sessions = selectProgram(state)?.plan.sessions ?? [];
  const today = selectToday(state);
  return sessions.filter((session) => getSessionStatus(session, today) === 'planned').length;
}

function describeEffect(outcome: PaceUpdateOutcome, upcomingSessionCount: number): string {
  if (outcome === 'unchanged') return getText('paceUpdate.effect.unchanged');
  if (upcomingSessionCount === 0) return getText('paceUpdate.effect.noPlan');
  if (outcome === 'first') return getText('paceUpdate.effect.rebuild');
  return getText('paceUpdate.effect.upcoming', { count: upcomingSessionCount });
}

function Badge({ update, isFaster }: { update: PaceUpdate; isFaster: boolean }): ReactElement {
  const { bestFiveKSeconds } = useAppSelector(selectRunStatistics);
  if (isFaster && update.durationS === bestFiveKSeconds) {
    return <Pill icon="trophy" label={getText('paceUpdate.badge.best')} />;
  }
  if (update.source === 'trial') return <KindPill kind="trial" />;
  return <Pill icon="stopwatch" label={getText('paceUpdate.badge.run')} />;
}

function Note({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="detail" color={colors.textSecondary} isCentered>
      {children}
    </AppText>
  );
}

export function PaceUpdateSheet({ update }: { update: PaceUpdate }): ReactElement {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const upcomingSessionCount = useAppSelector(selectUpcomingSessionCount);
  const oldSeconds = useAppSelector(selectFiveKSeconds);
  const newSeconds = getProposedTime(update).fiveKSeconds;
  const outcome = getUpdateOutcome(update, oldSeconds);
  const title = getText(`paceUpdate.title.${outcome}`);

  return (
    <Sheet
      title={title}
      onDismiss={() => dispatch(paceUpdatePostponed())}
      header={
        <>
          <Badge update={update} isFaster={outcome === 'faster'} />
          <OverlayTitle title={title} variant="title" />
        </>
      }
      footer={
        <>
          <Button
            title={getText('paceUpdate.accept')}
            onPress={() => dispatch(acceptPaceUpdate())}
          />
          <Button
            title={getText('paceUpdate.decline')}
            variant="plain"
            onPress={() => dispatch(declinePaceUpdate())}
          />
        </>
      }
    >
      <TimeComparison
        oldSeconds={outcome === 'unchanged' ? null : oldSeconds}
        newSeconds={update.durationS}
        color={outcome === 'slower' ? colors.text : colors.accent}
      />
      {outcome === 'slower' && <Note>{getText('paceUpdate.slowerAdvice')}</Note>}
      {update.durationS > newSeconds && (
        <Note>{getText('paceUpdate.limited', { time: formatMinutesAndSeconds(newSeconds) })}</Note>
      )}
      <ZoneComparison oldSeconds={oldSeconds} newSeconds={newSeconds} units={units} />
      <Note>{describeEffect(outcome, upcomingSessionCount)}</Note>
    </Sheet>
  );
}
