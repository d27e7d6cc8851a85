import { type ReactElement, useState } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { IconButton } from '@/components/IconButton';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { ConfirmationDialog } from '@/components/overlay/ConfirmationDialog';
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
  const [overlay, setOverlay] = useState<'actions' | 'deleteConfirmation' | null>(null);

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
      <IconButton
        icon="ellipsis-horizontal"
        label={translate('common.moreActions')}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet
          title={translate('plan.actions.title')}
          onDismiss={() => setOverlay(null)}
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
            {
              icon: 'trash',
              title: translate('plan.actions.delete'),
              isDestructive: true,
              onPress: () => setOverlay('deleteConfirmation'),
            },
          ]}
        />
      )}
      {overlay === 'deleteConfirmation' && (
        <ConfirmationDialog
          icon="trash"
          isDestructive
          title={translate('plan.deleteDialog.title')}
          message={translate('plan.deleteDialog.message')}
          confirmTitle={translate('plan.actions.delete')}
          onConfirm={() => dispatch(deletePlan())}
          onDismiss={() => setOverlay(null)}
        />
      )}
    </ScreenHeader>
  );
}
