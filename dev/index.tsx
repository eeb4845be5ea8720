import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import type { AppServices } from '@/services/appServices';

// The imports are dynamic because react-native-maps throws on load in a browser.
async function loadServices(): Promise<AppServices> {
  if (Platform.OS === 'web') {
    const { setUpPreview } = await import('./preview/setUpPreview');
    return setUpPreview();
  }
  const { createPhoneServices } = await import('./createPhoneServices');
  return createPhoneServices();
}

const servicesPromise = loadServices();

function DevApp(): ReactElement {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
