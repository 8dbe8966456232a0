import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { ICON_SIZE } from '../theme/metrics';

type AppIconProps = {
  icon: LucideIcon;
  color: string;
  size?: keyof typeof ICON_SIZE;
};

const AppIcon = ({ icon: Icon, color, size = 'medium' }: AppIconProps) => (
  <Icon size={ICON_SIZE[size]} color={color} />
);

// An icon is a tree of SVG views, which need not render again when the text beside it changes.
export default memo(AppIcon);
