import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import AppIcon from './AppIcon';
import AppText from './AppText';
import Touchable from './Touchable';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/metrics';
import { defineThemedStyles, usePalette } from '../theme/themeContext';

const COMPACT_HEIGHT = 40;
const FULL_HEIGHT = 52;

type AppButtonProps = {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'destructive' | 'outlined' | 'text';
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Paper's Button cuts its label off at one line; this one wraps at large text sizes. */
const AppButton = ({
  label,
  onPress,
  variant = 'filled',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: AppButtonProps) => {
  const palette = usePalette();
  const styles = useStyles();
  const color = {
    filled: palette.onPrimary,
    destructive: palette.card,
    outlined: palette.text,
    text: palette.primary,
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      hitSlop={(TOUCH_TARGET - COMPACT_HEIGHT) / 2}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <AppIcon icon={icon} color={color} />}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'title'}
        isCentered
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: FULL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: SPACING.lg },
  filled: { backgroundColor: palette.primary },
  destructive: { backgroundColor: palette.error },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  text: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
}));

export default AppButton;
