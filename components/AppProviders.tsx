import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppState } from '../hooks/useAppState';
import { FontScaleContext } from '../hooks/useIsLargeText';
import { LocalizationContext } from '../hooks/useLocalization';
import { selectLocalization } from '../store/selectors';
import { buildPaperTheme, getPalette } from '../theme/libraryThemes';
import { PaletteContext } from '../theme/themeContext';

const AppProviders = ({ children }: PropsWithChildren) => {
  const localization = useAppState(selectLocalization);
  const isDark = useColorScheme() === 'dark';
  const { fontScale } = useWindowDimensions();
  const paperTheme = useMemo(() => buildPaperTheme(isDark), [isDark]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LocalizationContext value={localization}>
        <PaletteContext value={getPalette(isDark)}>
          <FontScaleContext value={fontScale}>
            <PaperProvider theme={paperTheme}>
              <StatusBar style="auto" />
              {children}
            </PaperProvider>
          </FontScaleContext>
        </PaletteContext>
      </LocalizationContext>
    </SafeAreaProvider>
  );
};

export default AppProviders;
