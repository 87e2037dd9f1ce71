import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Leaf from 'lucide-react-native/icons/leaf';
import Wind from 'lucide-react-native/icons/wind';
import type { StrainBand } from '@/domain/checkIn';

/** Each band has an icon, so that color is never the only signal. */
export const STRAIN_BAND_STYLES = {
  green: { tone: 'bandGreen', icon: Leaf },
  amber: { tone: 'bandAmber', icon: Wind },
  red: { tone: 'bandRed', icon: CloudRain },
} as const satisfies Record<StrainBand, { tone: string; icon: LucideIcon }>;
