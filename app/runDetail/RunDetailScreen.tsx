import { type ReactElement } from 'react';
import { type RootScreenProps } from '@/app/navigation/routes';
import { NavigationBar } from '@/components/screen/NavigationBar';
import { Screen } from '@/components/screen/Screen';
import { RunActions } from './RunActions';
import { RunAnalysis } from './RunAnalysis';
import { RunFallback } from './RunFallback';
import { useRunRecord } from './useRunRecord';

export function RunDetailScreen({ navigation, route }: RootScreenProps<'RunDetail'>): ReactElement {
  const state = useRunRecord(route.params.runId);
  return (
    <Screen>
      <NavigationBar onExit={navigation.goBack}>
        {state.status === 'loaded' && <RunActions run={state.run} onDeleted={navigation.goBack} />}
      </NavigationBar>
      {state.status === 'loaded' ? <RunAnalysis run={state.run} /> : <RunFallback state={state} />}
    </Screen>
  );
}
