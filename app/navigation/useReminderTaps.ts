import { useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useRootNavigation } from './routes';

/** Opens the workout of each reminder that the runner taps. */
export function useReminderTaps(): void {
  const navigation = useRootNavigation();
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.subscribeToTaps((sessionId) => navigation.navigate('WorkoutDetail', { sessionId })),
    [navigation, notifier],
  );
}
