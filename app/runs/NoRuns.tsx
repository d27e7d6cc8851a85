import { type ReactElement } from 'react';
import { useRootNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { useAppSelector } from '@/hooks/useAppStore';
import { getText } from '@/i18n';
import { selectIsRestoring } from '@/store/health/healthSlice';

export function NoRuns(): ReactElement {
  const navigation = useRootNavigation();
  const isRestoring = useAppSelector(selectIsRestoring);
  if (isRestoring) return <LoadingState />;
  return (
    <EmptyState
      icon="footsteps"
      title={getText('runs.empty.title')}
      message={getText('runs.empty.message')}
    >
      <Button
        title={getText('runs.empty.action')}
        variant="secondary"
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      />
    </EmptyState>
  );
}
