import type { ReactNode } from 'react';
import { InsightCard } from '@/components/InsightCard';
import { SaveError } from '@/components/SaveError';
import type { TodayInsight } from '@/domain/insightTypes';
import { dismissInsight } from '@/state/trends/insights';
import { useAction } from '@/state/useAction';

export function DismissibleInsight({ insight }: { insight: TodayInsight }): ReactNode {
  const dismissal = useAction(dismissInsight);

  return (
    <>
      <InsightCard insight={insight} onDismiss={() => dismissal.mutate(insight.kind)} />
      <SaveError isVisible={dismissal.isError} />
    </>
  );
}
