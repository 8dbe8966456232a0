import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { useLocalization } from '../hooks/useLocalization';
import { useTomorrowTip } from '../hooks/useTomorrowTip';
import { RADIUS, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';
import type { ForecastDay, IsoDate } from '../types/cycle';
import { joinLabelParts } from '../utils/displayText';

type TomorrowTipProps = {
  today: ForecastDay;
  onOpenDay: (date: IsoDate) => void;
  style?: StyleProp<ViewStyle>;
};

const TomorrowTip = ({ today, onOpenDay, style }: TomorrowTipProps) => {
  const tip = useTomorrowTip(today);
  const localization = useLocalization();
  const palette = usePalette();

  if (tip === null) {
    return null;
  }

  const title = localization.getText('tips.prepareForTomorrow');
  const { container, foreground } = palette.level[tip.tomorrow.level];

  return (
    <Touchable
      aria-label={joinLabelParts(localization, [title, tip.text])}
      onPress={() => onOpenDay(tip.tomorrow.date)}
      style={[styles.tip, { backgroundColor: container }, style]}
    >
      <View style={styles.text}>
        <AppText variant="labelStrong" style={{ color: foreground }}>
          {title}
        </AppText>
        <AppText variant="label">{tip.text}</AppText>
      </View>
      <AppIcon icon={ChevronRight} size="small" color={foreground} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tip: {
    padding: SPACING.md,
    borderRadius: RADIUS.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flex: 1 },
});

export default TomorrowTip;
