import { type ReactElement } from 'react';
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
import { translate } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';
import { MarkDoneButton } from './MarkDoneButton';
import { SessionActions } from './SessionActions';
import { SessionStatusNotice } from './SessionStatusNotice';
import { StepList } from './StepList';
import { WorkoutOverview } from './WorkoutOverview';

interface WorkoutDetailProps {
  session: Session;
  chartHeight: number;
}

export function WorkoutDetail({ session, chartHeight }: WorkoutDetailProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const { activeIndex, startPlayback, stopPlayback } = useSpeechPlayback();
  const cues = listWorkoutCues(session, units);
  const spokenCue = activeIndex === null ? null : cues[activeIndex];

  return (
    <ScreenContent
      footer={
        <SessionActions
          session={session}
          isListening={spokenCue !== null}
          onListen={() => startPlayback(cues.map((cue) => cue.text))}
          onStopListening={stopPlayback}
        />
      }
    >
      <ScreenHeader
        overline={joinDetails(
          formatDate(session.date, 'weekdayShortMonthDay'),
          translate('common.weekNumber', { number: session.weekIndex + 1 }),
        )}
        title={getWorkoutName(session, units)}
      >
        <KindPill kind={session.kind} />
      </ScreenHeader>
      <SessionStatusNotice session={session} />
      <Card>
        <WorkoutOverview workout={session} chartHeight={chartHeight} />
        <Purpose title={translate('workoutDetail.purposeTitle')} text={session.purpose} />
      </Card>
      <StepList workout={session} units={units} spokenCue={spokenCue} />
      {session.status !== 'done' && (
        <MarkDoneButton
          sessionId={session.id}
          title={translate('workoutDetail.actions.markDone')}
        />
      )}
    </ScreenContent>
  );
}
