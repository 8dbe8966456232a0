import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { ICON_SIZE } from '../theme/metrics';
import { usePalette } from '../theme/themeContext';

type SelectionIndicatorProps = { isSelected: boolean };

const SelectionIndicator = ({ isSelected }: SelectionIndicatorProps) => {
  const palette = usePalette();

  return isSelected ? (
    <CircleCheck size={ICON_SIZE.large} color={palette.primary} />
  ) : (
    <Circle size={ICON_SIZE.large} color={palette.textSecondary} />
  );
};

export default SelectionIndicator;
