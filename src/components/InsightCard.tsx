import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { describeInsight } from '@/content/insightText';
import { getInsightConcern } from '@/domain/insightConcern';
import type { Insight } from '@/domain/insightTypes';
import { useProfile } from '@/state/profile';
import type { Tone } from '@/ui/colors';
import { InsightLayout } from './InsightLayout';
import { STRAIN_BAND_STYLES } from './strainBandStyles';

interface InsightCardProps {
  insight: Insight;
  onDismiss?: () => void;
}

export function InsightCard({ insight, onDismiss }: InsightCardProps): ReactNode {
  const { hasCaringEnded } = useProfile();

  return (
    <InsightLayout
      {...getInsightStyle(insight)}
      {...describeInsight(insight, hasCaringEnded)}
      concern={getInsightConcern(insight)}
      onDismiss={onDismiss}
    />
  );
}

function getInsightStyle(insight: Insight): { icon: LucideIcon; tone: Tone } {
  switch (insight.kind) {
    case 'sustained_strain':
      return STRAIN_BAND_STYLES.red;
    case 'rising_strain':
      return { icon: TrendingUp, tone: 'bandAmber' };
    case 'changed_dimension':
      return { icon: insight.isImprovement ? Sprout : TrendingUp, tone: insight.dimension };
    case 'highest_strain_weekday':
      return { icon: CalendarClock, tone: 'primary' };
  }
}
