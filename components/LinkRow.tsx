import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import AppIcon from './AppIcon';
import InfoRow, { type InfoRowProps } from './InfoRow';
import Touchable from './Touchable';
import { useLocalization } from '../hooks/useLocalization';
import { SPACING, TOUCH_TARGET } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';
import { joinLabelParts } from '../utils/displayText';

type LinkRowProps = InfoRowProps & {
  onPress: () => void;
  /** The text of children, which is spoken after the title and description. */
  labelParts?: (string | undefined)[];
};

const LinkRow = ({ onPress, labelParts = [], ...rowProps }: LinkRowProps) => {
  const localization = useLocalization();
  const palette = usePalette();
  const label = joinLabelParts(localization, [rowProps.title, rowProps.description, ...labelParts]);

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <View style={styles.content}>
        <InfoRow {...rowProps} />
      </View>
      <AppIcon icon={ChevronRight} color={palette.textSecondary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_TARGET },
  content: { flex: 1 },
});

export default LinkRow;
