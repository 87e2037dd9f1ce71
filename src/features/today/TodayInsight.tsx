import type { ReactNode } from 'react';
import { InsightCard } from '@/components/InsightCard';
import { SaveError } from '@/components/SaveError';
import { dismissInsight, useTodayInsight } from '@/state/trends/insights';
import { useAction } from '@/state/useAction';

export function TodayInsight(): ReactNode {
  const insight = useTodayInsight();
  const dismissal = useAction(dismissInsight);
  if (!insight) return null;

  return (
    <>
      <InsightCard insight={insight} onDismiss={() => dismissal.mutate(insight.kind)} />
      <SaveError isVisible={dismissal.isError} />
    </>
  );
}
