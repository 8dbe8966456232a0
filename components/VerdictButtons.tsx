import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { useActions, useAppState, useDevice } from '../hooks/useAppState';
import { useLocalization } from '../hooks/useLocalization';
import { RADIUS, SPACING, TILE_SIZE } from '../theme/metrics';
import { defineThemedStyles, usePalette } from '../theme/themeContext';
import type { ForecastDay, Verdict } from '../types/cycle';
import { joinLabelParts } from '../utils/displayText';

const MIN_BUTTON_WIDTH = 65;

const VERDICT_OPTIONS = [
  { verdict: 'hit', icon: Check },
  { verdict: 'miss', icon: X },
] as const;

type VerdictButtonsProps = { day: ForecastDay };

const VerdictButtons = ({ day }: VerdictButtonsProps) => {
  const savedVerdict = useAppState(
    (state) => state.feedback.find(({ date }) => date === day.date)?.verdict,
  );
  const { saveVerdict } = useActions();
  const { playHaptic } = useDevice();
  const localization = useLocalization();
  const palette = usePalette();
  const styles = useStyles();

  const handlePress = (verdict: Verdict) => {
    playHaptic();
    void saveVerdict(day, verdict);
  };

  return (
    <View role="radiogroup" style={styles.group}>
      {VERDICT_OPTIONS.map(({ verdict, icon }) => {
        const isSelected = verdict === savedVerdict;
        const text = localization.getText(`verdict.${verdict}`);
        return (
          <Touchable
            key={verdict}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinLabelParts(localization, [
              text,
              localization.formatDate(day.date, 'full'),
            ])}
            hitSlop={SPACING.xs}
            onPress={() => handlePress(verdict)}
            style={[styles.button, isSelected && styles.selected]}
          >
            <AppIcon
              icon={icon}
              size="small"
              color={isSelected ? palette.onPrimary : palette.text}
            />
            <AppText variant="labelStrong" color={isSelected ? 'onPrimary' : 'text'}>
              {text}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
  button: {
    flexGrow: 1,
    minHeight: TILE_SIZE,
    minWidth: MIN_BUTTON_WIDTH,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: palette.outline,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
}));

export default VerdictButtons;
