import { type ReactElement } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { emulateLargeText } from '@/dev/phone/emulateLargeText';
import { type Observable, useObservable } from '@/dev/state/observable';
import { type Services } from '@/services/Services';

export const DEVICE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

interface PhoneAppProps {
  services: Services;
  largeText: Observable<boolean>;
}

export function PhoneApp({ services, largeText }: PhoneAppProps): ReactElement {
  const hasLargeText = useObservable(largeText);
  return (
    <div id="phone-app" ref={hasLargeText ? emulateLargeText : null}>
      <SafeAreaProvider>
        <SafeAreaInsetsContext value={DEVICE_INSETS}>
          <App services={services} />
        </SafeAreaInsetsContext>
      </SafeAreaProvider>
    </div>
  );
}
