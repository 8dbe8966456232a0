import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

import BrowserApp from './browser/BrowserApp';

// PhoneApp is imported on demand because its device adapters cannot load in a browser.
registerRootComponent(Platform.OS === 'web' ? BrowserApp : lazy(() => import('./PhoneApp')));
