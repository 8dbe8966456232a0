import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import AppIcon from './AppIcon';
import { usePalette } from '../theme/themeContext';

type SelectionIndicatorProps = { isSelected: boolean };

const SelectionIndicator = ({ isSelected }: SelectionIndicatorProps) => {
  const palette = usePalette();

  return isSelected ? (
    <AppIcon icon={CircleCheck} size="large" color={palette.primary} />
  ) : (
    <AppIcon icon={Circle} size="large" color={palette.textSecondary} />
  );
};

export default SelectionIndicator;
