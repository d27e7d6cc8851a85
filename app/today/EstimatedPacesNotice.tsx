import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { Notice } from '@/components/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectPendingPaceUpdate } from '@/store/paceUpdate/paceUpdateSlice';
import { selectFiveKSeconds } from '@/store/training/trainingSlice';

/** The way to real paces after the first trial was missed, ended early or declined. */
export function EstimatedPacesNotice(): ReactElement | null {
  const navigation = useRootNavigation();
  const fiveKSeconds = useAppSelector(selectFiveKSeconds);
  const pendingUpdate = useAppSelector(selectPendingPaceUpdate);
  if (fiveKSeconds !== null || pendingUpdate !== null) return null;

  return (
    <Notice
      icon="stopwatch"
      title={getText('today.estimatedPaces.title')}
      message={getText('today.estimatedPaces.message')}
      onPress={() => navigation.navigate('FiveKTime')}
    />
  );
}
