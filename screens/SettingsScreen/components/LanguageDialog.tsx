import { StyleSheet, View } from 'react-native';

import AppDialog from '../../../components/AppDialog';
import AppText from '../../../components/AppText';
import SelectionIndicator from '../../../components/SelectionIndicator';
import Touchable from '../../../components/Touchable';
import { useActions, useAppState } from '../../../hooks/useAppState';
import { useLocalization } from '../../../hooks/useLocalization';
import { SPACING, TOUCH_TARGET } from '../../../theme/metrics';
import type { Settings } from '../../../types/settings';

const LANGUAGES: Settings['language'][] = ['system', 'en', 'ja'];

type LanguageDialogProps = { onDismiss: () => void };

const LanguageDialog = ({ onDismiss }: LanguageDialogProps) => {
  const selectedLanguage = useAppState((state) => state.settings.language);
  const { updateSettings } = useActions();
  const { getText } = useLocalization();

  const handleSelect = (language: Settings['language']) => {
    onDismiss();
    void updateSettings({ language });
  };

  return (
    <AppDialog title={getText('language.title')} onDismiss={onDismiss}>
      <View role="radiogroup">
        {LANGUAGES.map((language) => (
          <Touchable
            key={language}
            role="radio"
            aria-checked={language === selectedLanguage}
            aria-label={getText(`language.${language}`)}
            onPress={() => handleSelect(language)}
            style={styles.option}
          >
            <SelectionIndicator isSelected={language === selectedLanguage} />
            <AppText variant="bodyMedium" style={styles.label}>
              {getText(`language.${language}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </AppDialog>
  );
};

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: TOUCH_TARGET },
  label: { flex: 1 },
});

export default LanguageDialog;
