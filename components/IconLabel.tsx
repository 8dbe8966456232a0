import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import { ICON_SIZE, SPACING } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';
import { getToneColors, type Tone } from '../theme/tones';

type IconLabelProps = {
  icon: LucideIcon;
  text: string;
  tone?: Tone;
};

/** A quiet line of text after a small icon. */
const IconLabel = ({ icon, text, tone = 'neutral' }: IconLabelProps) => {
  const color = getToneColors(usePalette(), tone).foreground;

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <AppIcon icon={icon} size="small" color={color} />
      </View>
      <AppText variant="label" style={[styles.text, { color }]}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.xs },
  icon: { height: ICON_SIZE.medium, justifyContent: 'center' },
  text: { flex: 1 },
});

export default IconLabel;
