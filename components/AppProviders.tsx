import { StatusBar } from 'expo-status-bar';
import Clock from 'lucide-react-native/icons/clock';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppState } from '../hooks/useAppState';
import { LocalizationContext } from '../hooks/useLocalization';
import { selectLocalization } from '../store/selectors';
import { buildPaperTheme, getPalette } from '../theme/libraryThemes';
import { PaletteContext } from '../theme/themeContext';

type PaperIconProps = { name: string; size: number; color?: string };

/** The only icons that Paper asks for by name are the two input modes of the time picker. */
function renderPaperIcon({ name, size, color }: PaperIconProps) {
  const Icon = name === 'keyboard-outline' ? Keyboard : Clock;
  return <Icon size={size} color={color} />;
}

const PAPER_SETTINGS = { icon: renderPaperIcon };

const AppProviders = ({ children }: PropsWithChildren) => {
  const localization = useAppState(selectLocalization);
  const isDark = useColorScheme() === 'dark';
  const paperTheme = useMemo(
    () => buildPaperTheme(isDark, localization.language),
    [isDark, localization.language],
  );

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <LocalizationContext value={localization}>
        <PaletteContext value={getPalette(isDark)}>
          <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
            <StatusBar style="auto" />
            {children}
          </PaperProvider>
        </PaletteContext>
      </LocalizationContext>
    </SafeAreaProvider>
  );
};

export default AppProviders;
