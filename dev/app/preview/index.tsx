import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { disableNetworkProbe } from '@/services/realtime/networkProbe';

import { StandInUpiApp } from '../StandInUpiApp';
import { browserServices } from './browserServices';
import { followBrowserFontSize } from './followBrowserFontSize';

disableNetworkProbe();
followBrowserFontSize();

// Skia's modules read CanvasKit when they are imported, so the app is imported after it has loaded.
void LoadSkiaWeb({ locateFile: (file) => `/${file}` }).then(async () => {
  const { App } = await import('@/App');
  registerRootComponent(() => (
    <>
      <App services={browserServices} />
      <StandInUpiApp />
    </>
  ));
});
