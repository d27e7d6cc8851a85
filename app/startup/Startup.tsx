import { useFonts } from 'expo-font';
import { type ReactElement, useEffect } from 'react';
import { RootNavigator } from '@/app/navigation/RootNavigator';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { startListeners } from '@/store/listeners/startListeners';
import { loadStoredData } from '@/store/startup/loadStoredData';
import { selectStartupStatus } from '@/store/startup/startupSlice';
import { fontSources } from '@/theme/typography';
import { FailureScreen } from './FailureScreen';
import { SplashScreen } from './SplashScreen';

/** Loads the fonts and the stored data, then starts the listeners and shows the screens. */
export function Startup(): ReactElement {
  const store = useAppStore();
  const services = useServices();
  const status = useAppSelector(selectStartupStatus);
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isLoading = status === 'loading' || (!areFontsLoaded && fontError === null);

  useEffect(() => {
    store.dispatch(loadStoredData());
  }, [store]);

  useEffect(() => {
    return status === 'ready' ? startListeners({ store, services }) : undefined;
  }, [status, store, services]);

  if (isLoading) return <SplashScreen />;
  if (status === 'failed') {
    return (
      <FailureScreen failure="storageError" onRetry={() => store.dispatch(loadStoredData())} />
    );
  }
  return <RootNavigator />;
}
