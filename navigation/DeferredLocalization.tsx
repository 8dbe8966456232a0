import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type PropsWithChildren } from 'react';

import { LocalizationContext, useLocalization } from '../hooks/useLocalization';

/** After a language change, lets the visible screen redraw before the screens beneath it. */
const DeferredLocalization = ({ children }: PropsWithChildren) => {
  const localization = useLocalization();
  const deferredLocalization = useDeferredValue(localization);
  const isFocused = useIsFocused();

  return (
    <LocalizationContext value={isFocused ? localization : deferredLocalization}>
      {children}
    </LocalizationContext>
  );
};

export default DeferredLocalization;
