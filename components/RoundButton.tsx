import type { LucideIcon } from 'lucide-react-native';

import AppIcon from './AppIcon';
import Touchable from './Touchable';
import { TILE_SIZE, TOUCH_TARGET } from '../theme/metrics';
import { defineThemedStyles, usePalette } from '../theme/themeContext';

type RoundButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'translucent' | 'tonal' | 'plain';
  isDisabled?: boolean;
};

const RoundButton = ({
  icon,
  label,
  onPress,
  variant = 'translucent',
  isDisabled,
}: RoundButtonProps) => {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={(TOUCH_TARGET - TILE_SIZE) / 2}
      onPress={onPress}
      style={[styles.button, styles[variant]]}
    >
      <AppIcon icon={icon} color={variant === 'tonal' ? palette.primary : palette.text} />
    </Touchable>
  );
};

const useStyles = defineThemedStyles((palette) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: TILE_SIZE / 2,
  },
  translucent: { backgroundColor: palette.controlBackground },
  tonal: { backgroundColor: palette.primaryContainer },
  plain: { backgroundColor: 'transparent' },
}));

export default RoundButton;
