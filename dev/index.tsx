import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import BrowserApp from './browser/BrowserApp';

// Imported on demand because its device adapters cannot load in a browser.
const PhoneApp = lazy(() => import('./PhoneApp'));

registerRootComponent(() => (
  <Suspense>{Platform.OS === 'web' ? <BrowserApp /> : <PhoneApp />}</Suspense>
));
