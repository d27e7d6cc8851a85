import { type ReactElement } from 'react';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { type GoalType } from '@/core/plan/schema';
import { getText } from '@/i18n';
import { colors } from '@/theme/colors';

/** Warns that a new plan replaces the current one, which is for `goalType`. */
export function PlanReplacementRow({ goalType }: { goalType: GoalType }): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon="swap-horizontal" color={colors.warning} />}
      title={getText('plan.replacement.title', {
        goal: getText(`common.goalInSentence.${goalType}`),
      })}
      subtitle={getText('plan.replacement.message')}
    />
  );
}
