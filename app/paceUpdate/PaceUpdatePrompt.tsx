import { type ReactElement } from 'react';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasCompletedOnboarding } from '@/store/device/deviceSlice';
import {
  selectIsPaceUpdatePostponed,
  selectPendingPaceUpdate,
} from '@/store/paceUpdate/paceUpdateSlice';
import { PaceUpdateSheet } from './PaceUpdateSheet';

/** Opens above any screen while a new 5K time waits for an answer. */
export function PaceUpdatePrompt(): ReactElement | null {
  const update = useAppSelector(selectPendingPaceUpdate);
  const isPostponed = useAppSelector(selectIsPaceUpdatePostponed);
  const hasCompletedOnboarding = useAppSelector(selectHasCompletedOnboarding);
  if (update === null || isPostponed || !hasCompletedOnboarding) return null;
  return <PaceUpdateSheet update={update} />;
}
