import { type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { PlanReplacementRow } from '@/components/plan/PlanReplacementRow';
import { VolumeCard } from '@/components/plan/VolumeCard';
import { StatRow } from '@/components/StatRow';
import { KindTile } from '@/components/workout/KindTile';
import { getDistanceQuantity } from '@/core/format/distance';
import { formatDuration } from '@/core/format/duration';
import { joinDetails } from '@/core/format/joinDetails';
import { predictRaceDurationS, RACE_DISTANCES_M } from '@/core/pace/racePace';
import { getPlanTotals } from '@/core/plan/planTotals';
import { listPlanWeeks } from '@/core/plan/planWeeks';
import { type GoalType, type Program } from '@/core/plan/schema';
import { formatWorkoutTotals, getWorkoutName } from '@/core/workout/describeWorkout';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectUnits } from '@/store/training/trainingSlice';

interface PlanPreviewProps {
  program: Program;
  fiveKSeconds: number | null;
  replacedGoalType: GoalType | null;
}

export function PlanPreview({
  program,
  fiveKSeconds,
  replacedGoalType,
}: PlanPreviewProps): ReactElement {
  const units = useAppSelector(selectUnits);
  const { goal, plan } = program;
  const { distanceM, longestRunM } = getPlanTotals(plan, fiveKSeconds);
  const [firstSession] = plan.sessions;
  return (
    <>
      <VolumeCard weeks={listPlanWeeks(program, fiveKSeconds)} units={units} />
      <Card>
        <StatRow
          stats={[
            { label: getText('goalSetup.preview.runCount'), value: String(plan.sessions.length) },
            {
              label: getText('goalSetup.preview.total'),
              ...getDistanceQuantity(distanceM, units, 0),
            },
            {
              label: getText('goalSetup.preview.longest'),
              ...getDistanceQuantity(longestRunM, units),
            },
          ]}
        />
      </Card>
      <ListGroup>
        {replacedGoalType && <PlanReplacementRow goalType={replacedGoalType} />}
        {fiveKSeconds === null && (
          <ListRow
            leading={<IconTile icon="speedometer" />}
            title={getText('goalSetup.preview.estimate')}
            subtitle={getText('goalSetup.preview.estimateDetail')}
          />
        )}
        {fiveKSeconds !== null && goal.type !== 'habit' && (
          <ListRow
            leading={<KindTile kind="race" />}
            title={getText('goalSetup.preview.prediction', {
              duration: formatDuration(
                predictRaceDurationS(RACE_DISTANCES_M[goal.type], fiveKSeconds),
              ),
            })}
            subtitle={getText('goalSetup.preview.predictionDetail', {
              goal: getText(`common.goalInSentence.${goal.type}`),
            })}
          />
        )}
        <ListRow
          leading={<KindTile kind={firstSession.kind} />}
          title={getText('goalSetup.preview.firstSession', {
            name: getWorkoutName(firstSession, units),
          })}
          subtitle={joinDetails(
            getText('format.today'),
            formatWorkoutTotals(firstSession, fiveKSeconds, units),
          )}
        />
      </ListGroup>
    </>
  );
}
