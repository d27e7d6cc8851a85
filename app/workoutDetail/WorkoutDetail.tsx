import { type ReactElement, useState } from 'react';
import { Card } from '@/components/Card';
import { ScreenContent } from '@/components/screen/ScreenContent';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { KindPill } from '@/components/workout/KindPill';
import { Purpose } from '@/components/workout/Purpose';
import { listWorkoutCues } from '@/core/cues/previewCues';
import { formatDate } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { type Session } from '@/core/plan/schema';
import { getWorkoutName } from '@/core/workout/describeWorkout';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSpeechPlayback } from '@/hooks/useSpeechPlayback';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectProgram, selectUnits } from '@/store/training/trainingSlice';
import { useWindowLayout } from '@/theme/useWindowLayout';
import { MarkDoneButton } from './MarkDoneButton';
import { MoveSheet } from './MoveSheet';
import { SessionActions } from './SessionActions';
import { SessionStatusNotice } from './SessionStatusNotice';
import { StartSessionButton } from './StartSessionButton';
import { StepList } from './StepList';
import { WorkoutOverview } from './WorkoutOverview';

interface WorkoutDetailProps {
  session: Session;
  chartHeight: number;
}

export function WorkoutDetail({ session, chartHeight }: WorkoutDetailProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const { isShort } = useWindowLayout();
  const today = useAppSelector(selectToday);
  const program = useAppSelector(selectProgram);
  const [isMoving, setIsMoving] = useState(false);
  const { activeIndex, startPlayback, stopPlayback } = useSpeechPlayback();
  const cues = listWorkoutCues(session, units);
  const spokenCue = activeIndex === null ? null : cues[activeIndex];

  const canStart = session.status !== 'done' && (session.kind !== 'race' || session.date <= today);
  const startButton = canStart && <StartSessionButton session={session} />;
  const actions = (
    <SessionActions
      session={session}
      isListening={spokenCue !== null}
      onListen={() => startPlayback(cues.map((cue) => cue.text))}
      onStopListening={stopPlayback}
      onMove={() => setIsMoving(true)}
    >
      {!isShort && startButton}
    </SessionActions>
  );

  // A short window keeps only Start in view, so that the steps have room.
  return (
    <ScreenContent footer={isShort ? startButton : actions}>
      <ScreenHeader
        overline={joinDetails(
          formatDate(session.date, 'weekdayShortMonthDay'),
          getText('common.weekNumber', { number: session.weekIndex + 1 }),
        )}
        title={getWorkoutName(session, units)}
      >
        <KindPill kind={session.kind} />
      </ScreenHeader>
      <SessionStatusNotice session={session} />
      <Card>
        <WorkoutOverview workout={session} chartHeight={chartHeight} />
        <Purpose title={getText('workoutDetail.purposeTitle')} text={session.purpose} />
      </Card>
      <StepList workout={session} units={units} spokenCue={spokenCue} />
      {isShort && actions}
      {session.status !== 'done' && (
        <MarkDoneButton sessionId={session.id} title={getText('workoutDetail.actions.markDone')} />
      )}
      {isMoving && program && (
        <MoveSheet program={program} session={session} onDismiss={() => setIsMoving(false)} />
      )}
    </ScreenContent>
  );
}
