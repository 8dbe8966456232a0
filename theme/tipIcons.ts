import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Apple from 'lucide-react-native/icons/apple';
import Backpack from 'lucide-react-native/icons/backpack';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Luggage from 'lucide-react-native/icons/luggage';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Music from 'lucide-react-native/icons/music';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Presentation from 'lucide-react-native/icons/presentation';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sofa from 'lucide-react-native/icons/sofa';
import Soup from 'lucide-react-native/icons/soup';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';

import type { TipIconName } from '../types/tip';

export const TIP_ICONS: Record<TipIconName, LucideIcon> = {
  alarm: AlarmClock,
  bag: Backpack,
  basket: ShoppingBasket,
  bath: Bath,
  bed: Bed,
  book: BookOpen,
  calendar: CalendarDays,
  checklist: ListChecks,
  clock: Clock,
  cup: Coffee,
  dumbbell: Dumbbell,
  flame: Flame,
  footprints: Footprints,
  house: House,
  luggage: Luggage,
  meal: Soup,
  message: MessageCircle,
  music: Music,
  people: Users,
  presentation: Presentation,
  shirt: Shirt,
  snack: Apple,
  sofa: Sofa,
  stretch: PersonStanding,
  sunrise: Sunrise,
  water: GlassWater,
  wind: Wind,
};
