import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Flame from 'lucide-react-native/icons/flame';
import Hourglass from 'lucide-react-native/icons/hourglass';
import HouseHeart from 'lucide-react-native/icons/house-heart';
import Sunset from 'lucide-react-native/icons/sunset';
import type { GuiltType } from '@/domain/thoughtRecord';

export const GUILT_TYPE_ICONS: Record<GuiltType, LucideIcon> = {
  rest: Armchair,
  patient: Hourglass,
  resentment: Flame,
  facility: HouseHeart,
  end_wish: Sunset,
};
