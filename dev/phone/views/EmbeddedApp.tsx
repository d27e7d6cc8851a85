import { type ReactElement, useEffect, useState } from 'react';
import { flushSync } from 'react-dom';
import { BrowserTimePicker } from '@/dev/fakes/BrowserTimePicker';
import { PhoneApp } from './PhoneApp';

export const APP_FRAME_NAME = 'pacenote-app';

/** The root of the iframe, which gives the app a window of the device's size. */
export function EmbeddedApp(): ReactElement | null {
  const { preview } = window.parent;
  // A component can run only in the copy of React that this window has loaded.
  const [services] = useState({ ...preview.services, TimePicker: BrowserTimePicker });
  const [isAttached, setIsAttached] = useState(true);

  useEffect(() => {
    // The services outlive the iframe, so the app has to unsubscribe before the iframe is removed.
    function unmountApp(): void {
      flushSync(() => setIsAttached(false));
    }
    window.addEventListener('pagehide', unmountApp);
    return () => window.removeEventListener('pagehide', unmountApp);
  }, []);

  return isAttached ? (
    <PhoneApp services={services} largeText={preview.scenario.largeText} />
  ) : null;
}
