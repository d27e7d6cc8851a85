import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { ActionSheet } from '@/components/overlay/ActionSheet';
import { getLocalDate } from '@/core/calendar/timestamp';
import { formatRelativeDate } from '@/core/format/date';
import { joinDetails } from '@/core/format/joinDetails';
import { formatRunTotals } from '@/core/runs/formatRunTotals';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectToday } from '@/store/calendar/calendarSlice';
import { selectUnlinkedRuns } from '@/store/training/planSelectors';
import { markSessionDone } from '@/store/training/sessionThunks';
import { selectUnits } from '@/store/training/trainingSlice';
import { workoutKindStyles } from '@/theme/workoutKinds';

const MAX_RUN_CHOICE_COUNT = 5;

/** Completes a session with a Quick Start run, or with a run that Pacenote did not record. */
export function MarkDoneButton({
  sessionId,
  title,
}: {
  sessionId: string;
  title: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const units = useAppSelector(selectUnits);
  const runs = useAppSelector(selectUnlinkedRuns);
  const [isOpen, setIsOpen] = useState(false);

  const runActions = runs.slice(0, MAX_RUN_CHOICE_COUNT).map((run) => ({
    icon: workoutKindStyles[run.kind].icon,
    title: joinDetails(
      getText(`workout.kind.${run.kind}`),
      formatRelativeDate(getLocalDate(run.start), today),
    ),
    subtitle: formatRunTotals(run, units),
    onPress: () => dispatch(markSessionDone(sessionId, run.id)),
  }));

  return (
    <>
      <Button
        variant="plain"
        icon="checkmark-circle-outline"
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={getText('workoutDetail.markDone.title')}
          onDismiss={() => setIsOpen(false)}
          actions={[
            ...runActions,
            {
              icon: 'checkmark-circle',
              title: getText('workoutDetail.markDone.elsewhere'),
              subtitle: getText('workoutDetail.markDone.elsewhereDetail'),
              onPress: () => dispatch(markSessionDone(sessionId, null)),
            },
          ]}
        />
      )}
    </>
  );
}
