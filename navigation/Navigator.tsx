import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import DeferredLocalization from './DeferredLocalization';
import { useExternalNavigation } from './useExternalNavigation';
import { useAppState } from '../hooks/useAppState';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useSynchronization } from '../hooks/useSynchronization';
import AboutScreen from '../screens/AboutScreen';
import CalendarsScreen from '../screens/CalendarsScreen';
import DayDetailScreen from '../screens/DayDetailScreen';
import ForecastScreen from '../screens/ForecastScreen';
import LookBackScreen from '../screens/LookBackScreen';
import PaywallScreen from '../screens/PaywallScreen';
import PeriodStartScreen from '../screens/PeriodStartScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SetupScreen from '../screens/SetupScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { buildNavigatorTheme } from '../theme/libraryThemes';
import type { RouteParameters } from '../types/navigation';

const Stack = createNativeStackNavigator<RouteParameters>();

const Navigator = () => {
  const onboardingDone = useAppState((state) => state.settings.onboardingDone);
  const navigationRef = useNavigationContainerRef<RouteParameters>();
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => buildNavigatorTheme(isDark), [isDark]);
  const isMotionReduced = useReducedMotion();
  useSynchronization();
  useExternalNavigation(navigationRef);

  // Swapping the two groups clears the history, so Back never crosses Setup or a deletion.
  return (
    <NavigationContainer ref={navigationRef} theme={theme}>
      <Stack.Navigator
        screenLayout={({ children }) => <DeferredLocalization>{children}</DeferredLocalization>}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        {onboardingDone ? (
          <Stack.Group>
            <Stack.Screen name="Forecast" component={ForecastScreen} />
            <Stack.Screen name="DayDetail" component={DayDetailScreen} />
            <Stack.Screen name="PeriodStart" component={PeriodStartScreen} />
            <Stack.Screen name="LookBack" component={LookBackScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="EditCycle" component={SetupScreen} />
            <Stack.Screen name="Calendars" component={CalendarsScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: isMotionReduced ? 'none' : 'slide_from_bottom' }}
            />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Setup" component={SetupScreen} />
          </Stack.Group>
        )}
        <Stack.Screen name="About" component={AboutScreen} navigationKey={String(onboardingDone)} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigator;
