import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppState, useDevice } from '../hooks/useAppState';
import type { RouteParameters } from '../types/navigation';

/** Opens the screens that a tapped reminder and Health Connect's privacy link lead to. */
export function useExternalNavigation(navigation: NavigationContainerRef<RouteParameters>): void {
  const onboardingDone = useAppState((state) => state.settings.onboardingDone);
  const { subscribeToNotificationTaps, subscribeToPrivacyLink } = useDevice();

  useEffect(
    () =>
      subscribeToNotificationTaps((date) => {
        if (onboardingDone) {
          navigation.navigate('DayDetail', { date }, { pop: true });
        }
      }),
    [navigation, onboardingDone, subscribeToNotificationTaps],
  );

  useEffect(
    () => subscribeToPrivacyLink(() => navigation.navigate('About')),
    [navigation, subscribeToPrivacyLink],
  );
}
