import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { IconButton } from '@/components/IconButton';
import { MoreActionsButton } from '@/components/overlay/MoreActionsButton';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { formatGoal } from '@/core/plan/formatGoal';
import { type Program } from '@/core/plan/schema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { sharePlan } from '@/store/planFile/planFileThunks';
import { deletePlan } from '@/store/training/planThunks';

export function PlanHeader({ program }: { program: Program }): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);

  return (
    <ScreenHeader
      overline={formatGoal(program, today, 'shortWeekdayMonthDay')}
      title={getText('common.tab.Plan')}
    >
      <IconButton
        icon="share-outline"
        label={getText('plan.actions.share')}
        onPress={() => dispatch(sharePlan())}
      />
      <MoreActionsButton
        title={getText('plan.actions.title')}
        actions={[
          {
            icon: 'share',
            title: getText('plan.actions.share'),
            subtitle: getText('plan.actions.shareDetail'),
            onPress: () => dispatch(sharePlan()),
          },
          {
            icon: 'flag',
            title: getText('plan.actions.changeGoal'),
            subtitle: getText('plan.actions.changeGoalDetail'),
            onPress: () => navigation.navigate('GoalSetup'),
          },
        ]}
        deleteTitle={getText('plan.actions.delete')}
        deleteDialog={{
          title: getText('plan.deleteDialog.title'),
          message: getText('plan.deleteDialog.message'),
          confirmTitle: getText('plan.actions.delete'),
          onConfirm: () => dispatch(deletePlan()),
        }}
      />
    </ScreenHeader>
  );
}
