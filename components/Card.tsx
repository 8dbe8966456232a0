import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../theme/metrics';
import { defineThemedStyles } from '../theme/themeContext';

type CardProps = ViewProps & { isHighlighted?: boolean };

const Card = ({ isHighlighted, style, ...props }: CardProps) => {
  const styles = useStyles();

  return <View style={[styles.card, isHighlighted && styles.highlighted, style]} {...props} />;
};

const useStyles = defineThemedStyles((palette) => ({
  card: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.card, backgroundColor: palette.card },
  highlighted: { backgroundColor: palette.primaryContainer },
}));

export default Card;
