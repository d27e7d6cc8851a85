import { App } from '@/app/App';
import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { startPreview } from './startPreview';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

const previewPromise = startPreview();

function PhoneScreen(): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={use(previewPromise).services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

function PreviewRoot(): ReactElement {
  return (
    <Suspense>
      <PhoneScreen />
    </Suspense>
  );
}

registerRootComponent(PreviewRoot);
