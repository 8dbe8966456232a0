import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useActions, useAppState } from '../../../hooks/useAppState';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLocalization } from '../../../hooks/useLocalization';
import { selectIsPremium } from '../../../store/selectors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../theme/metrics';
import { defineThemedStyles, usePalette } from '../../../theme/themeContext';
import type { DisplayEvent } from '../../../types/calendar';
import type { Navigation } from '../../../types/navigation';
import { joinLabelParts } from '../../../utils/displayText';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const LOCK_SIZE = 11;

type ImportantToggleProps = { event: DisplayEvent };

const ImportantToggle = ({ event }: ImportantToggleProps) => {
  const navigation = useNavigation<Navigation>();
  const isPremium = useAppState(selectIsPremium);
  const { toggleImportant } = useActions();
  const localization = useLocalization();
  const isLargeText = useIsLargeText();
  const palette = usePalette();
  const styles = useStyles();
  const isOn = event.isImportant ?? false;
  const text = localization.getText('reminder.important');

  const handlePress = () => {
    if (isPremium) {
      void toggleImportant(event);
    } else {
      navigation.navigate('Paywall');
    }
  };

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={joinLabelParts(localization, [text, localization.formatTitle(event.title)])}
      onPress={handlePress}
      style={[styles.toggle, isLargeText && styles.inline]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]}>
          {!isPremium && (
            <Lock size={LOCK_SIZE} strokeWidth={3} color={isOn ? palette.primary : palette.card} />
          )}
        </View>
      </View>
      <AppText variant="caption" color="secondary">
        {text}
      </AppText>
    </Touchable>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  toggle: { alignItems: 'center', minWidth: TOUCH_TARGET, paddingVertical: SPACING.sm },
  inline: { flexDirection: 'row', gap: SPACING.sm },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: palette.textSecondary,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbOn: { backgroundColor: palette.onPrimary },
}));

export default ImportantToggle;
