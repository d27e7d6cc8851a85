import { type ReactElement } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/list/ListGroup';
import { ListRow } from '@/components/list/ListRow';
import { PlanReplacementRow } from '@/components/plan/PlanReplacementRow';
import { formatMinutesAndSeconds } from '@/core/format/duration';
import { formatPaceRange } from '@/core/format/pace';
import { getPaceRange } from '@/core/pace/paceZones';
import { type TrainingData } from '@/core/sync/trainingData';
import { getText } from '@/i18n';

/** Lists the paces that an import takes from `training`, and the plan that it replaces. */
export function ImportEffects({ training }: { training: TrainingData }): ReactElement {
  const { program, paceProfile, settings } = training;
  return (
    <ListGroup>
      {paceProfile && (
        <ListRow
          leading={<IconTile icon="speedometer" />}
          title={getText('importPlan.paces.title')}
          subtitle={getText('importPlan.paces.message', {
            time: formatMinutesAndSeconds(paceProfile.fiveKSeconds),
            pace: formatPaceRange(getPaceRange('easy', paceProfile.fiveKSeconds), settings.units),
          })}
        />
      )}
      {program && <PlanReplacementRow goalType={program.goal.type} />}
    </ListGroup>
  );
}
