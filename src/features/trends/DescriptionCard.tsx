import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { InsightLayout } from '@/components/InsightLayout';
import { describeDimensionRanking } from '@/content/insightText';
import type { CheckInDescription } from '@/domain/insightFallback';

/** Takes the position of the first insight when none applies. */
export function DescriptionCard({ description }: { description: CheckInDescription }): ReactNode {
  const [dimension] = description.mostStrainedDimensions;

  return (
    <InsightLayout
      icon={Compass}
      tone={dimension ?? 'primary'}
      concern={dimension ?? 'energy'}
      {...describeDimensionRanking(description)}
    />
  );
}
