import type { ReactNode } from 'react';
import { STRAIN_BAND_LABELS } from '@/content/dimensions';
import type { StrainBand } from '@/domain/checkIn';
import { Badge } from '@/ui/Badge';
import { STRAIN_BAND_STYLES } from './strainBandStyles';

export function StrainBandBadge({ band }: { band: StrainBand }): ReactNode {
  return <Badge label={STRAIN_BAND_LABELS[band]} {...STRAIN_BAND_STYLES[band]} />;
}
