import { Text, type TextProps } from 'react-native';

import { useLocalization } from '../hooks/useLocalization';
import { defineThemedStyles } from '../theme/themeContext';
import { MAX_FONT_SCALES, TYPE_SCALES, type TextVariant } from '../theme/typography';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: 'text' | 'secondary' | 'primary' | 'onPrimary' | 'inverse' | 'error';
  isCentered?: boolean;
};

const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps) => {
  const { language } = useLocalization();
  const styles = useStyles();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPE_SCALES[language][variant], styles[color], isCentered && styles.centered, style]}
      {...props}
    />
  );
};

const useStyles = defineThemedStyles((palette) => ({
  text: { color: palette.text },
  secondary: { color: palette.textSecondary },
  primary: { color: palette.primary },
  onPrimary: { color: palette.onPrimary },
  inverse: { color: palette.background },
  error: { color: palette.error },
  centered: { textAlign: 'center' },
}));

export default AppText;
