import { type Services } from '@/services/Services';
import { type ReactElement, useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { BrowserTimePicker } from '@/dev/fakes/BrowserTimePicker';
import { PhoneApp } from './PhoneApp';

export const APP_FRAME_NAME = 'pacenote-app';

declare global {
  interface Window {
    /** The page owns the services, and its iframe has the same origin and uses them directly. */
    previewServices: Services;
  }
}

/** The root of the iframe, which gives the app a window of the device's size. */
export function EmbeddedApp(): ReactElement | null {
  // A component can run only in the copy of React that this window has loaded.
  const [services] = useState({ ...window.parent.previewServices, TimePicker: BrowserTimePicker });
  const [isAttached, setIsAttached] = useState(true);

  useEffect(() => {
    // The services outlive the iframe, so the app has to unsubscribe before the iframe is removed.
    function unmountApp(): void {
      flushSync(() => setIsAttached(false));
    }
    window.addEventListener('pagehide', unmountApp);
    return () => window.removeEventListener('pagehide', unmountApp);
  }, []);

  return isAttached ? <PhoneApp services={services} /> : null;
}
