import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import AppProviders from './components/AppProviders';
import ErrorBoundary from './components/ErrorBoundary';
import NoticeSnackbar from './components/NoticeSnackbar';
import { AppContext } from './hooks/useAppState';
import { useFontsReady } from './hooks/useFontsReady';
import Navigator from './navigation/Navigator';
import DatabaseErrorScreen from './screens/DatabaseErrorScreen';
import UnexpectedErrorScreen from './screens/UnexpectedErrorScreen';
import { createAppStore } from './store/createAppStore';
import { selectLocalization } from './store/selectors';
import type { Services } from './types/services';

type AppProps = { services: Services };

/** The boundary also covers AppProviders, so its fallback brings its own. */
function renderErrorFallback(onRetry: () => void) {
  return (
    <AppProviders>
      <UnexpectedErrorScreen onRetry={onRetry} />
    </AppProviders>
  );
}

const App = ({ services }: AppProps) => {
  const [context] = useState(() => ({ services, store: createAppStore(services) }));
  const databaseStatus = useStore(context.store, (state) => state.databaseStatus);
  const areFontsReady = useFontsReady(useStore(context.store, selectLocalization).language);
  const isLoaded = databaseStatus !== 'loading' && areFontsReady;

  useEffect(() => {
    void context.store.getState().actions.loadDatabase();
  }, [context]);

  useEffect(() => {
    if (isLoaded) {
      hideSplashScreen();
    }
  }, [isLoaded]);

  if (!isLoaded) {
    return null;
  }

  return (
    <AppContext value={context}>
      <ErrorBoundary renderFallback={renderErrorFallback}>
        <AppProviders>
          {databaseStatus === 'ready' ? (
            <Navigator />
          ) : (
            <DatabaseErrorScreen status={databaseStatus} />
          )}
          <NoticeSnackbar />
        </AppProviders>
      </ErrorBoundary>
    </AppContext>
  );
};

export default App;
