import { App } from '@/app/App';
import { type Services } from '@/services/Services';
import { type ReactElement } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

export const DEVICE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

export function PhoneApp({ services }: { services: Services }): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={DEVICE_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
