import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

const Card = ({ style, ...props }: ViewProps) => {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...props} />;
};

const useStyles = defineThemedStyles((palette) => ({
  card: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.card, backgroundColor: palette.card },
}));

export default Card;
