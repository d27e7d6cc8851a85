import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { IconButton } from '@/components/IconButton';
import { MoreActionsButton } from '@/components/overlay/MoreActionsButton';
import { ScreenHeader } from '@/components/screen/ScreenHeader';
import { formatGoal } from '@/core/plan/formatGoal';
import { type Program } from '@/core/plan/schema';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { translate } from '@/i18n';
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
      title={translate('common.tab.Plan')}
    >
      <IconButton
        icon="share-outline"
        label={translate('plan.actions.share')}
        onPress={() => dispatch(sharePlan())}
      />
      <MoreActionsButton
        title={translate('plan.actions.title')}
        actions={[
          {
            icon: 'share',
            title: translate('plan.actions.share'),
            subtitle: translate('plan.actions.shareDetail'),
            onPress: () => dispatch(sharePlan()),
          },
          {
            icon: 'flag',
            title: translate('plan.actions.changeGoal'),
            subtitle: translate('plan.actions.changeGoalDetail'),
            onPress: () => navigation.navigate('GoalSetup'),
          },
        ]}
        deleteTitle={translate('plan.actions.delete')}
        deleteDialog={{
          title: translate('plan.deleteDialog.title'),
          message: translate('plan.deleteDialog.message'),
          confirmTitle: translate('plan.actions.delete'),
          onConfirm: () => dispatch(deletePlan()),
        }}
      />
    </ScreenHeader>
  );
}
