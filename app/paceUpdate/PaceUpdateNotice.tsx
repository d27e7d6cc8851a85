import { type ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { formatMinutesAndSeconds } from '@/core/format/duration';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import {
  paceUpdateReopened,
  selectIsPaceUpdatePostponed,
  selectPendingPaceUpdate,
} from '@/store/paceUpdate/paceUpdateSlice';

/** Reopens a prompt that was closed without an answer. */
export function PaceUpdateNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const update = useAppSelector(selectPendingPaceUpdate);
  const isPostponed = useAppSelector(selectIsPaceUpdatePostponed);
  if (update === null || !isPostponed) return null;
  return (
    <Notice
      icon="stopwatch"
      title={getText('paceUpdate.reminder.title', {
        time: formatMinutesAndSeconds(update.durationS),
      })}
      message={getText('paceUpdate.reminder.message')}
      onPress={() => dispatch(paceUpdateReopened())}
    />
  );
}
