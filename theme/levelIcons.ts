import type { LucideIcon } from 'lucide-react-native';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Sun from 'lucide-react-native/icons/sun';

import type { Level } from '../types/cycle';

export const LEVEL_ICONS: Record<Level, LucideIcon> = {
  good: Sun,
  normal: CloudSun,
  sensitive: CloudDrizzle,
  rest: MoonStar,
};
