import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { loadBrowserApp } from './browser/loadBrowserApp';

// PhoneApp is imported on demand because its device adapters cannot load in a browser.
const DevelopmentApp = lazy(Platform.OS === 'web' ? loadBrowserApp : () => import('./PhoneApp'));

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
