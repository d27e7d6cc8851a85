import { registerRootComponent } from 'expo';
import { PreviewPage } from './page/PreviewPage';
import { APP_FRAME_NAME, EmbeddedApp } from './phone/views/EmbeddedApp';
import { startPreview } from './startPreview';

// The page loads this entry a second time in the iframe that holds the phone.
if (window.name === APP_FRAME_NAME) {
  registerRootComponent(EmbeddedApp);
} else {
  const startup = startPreview();
  registerRootComponent(() => <PreviewPage startup={startup} />);
}
