import type { ReactNode } from 'react';
import { FreeToolRows } from '@/components/FreeToolRows';
import { NextStepRow } from '@/components/NextStepRow';
import { getInsightConcern } from '@/domain/insightConcern';
import { listNextSteps } from '@/domain/nextSteps';
import { chooseTool, type Tool } from '@/domain/tool';
import { useHasAccess } from '@/state/subscription/entitlement';
import type { TodayData } from '@/state/useTodayData';
import { RowGroup } from '@/ui/Card';
import { DismissibleInsight } from './DismissibleInsight';
import { ReminderOffer } from './ReminderOffer';
import { ThoughtRecordShortcut } from './ThoughtRecordShortcut';

/**
 * The actions below the week. Today shows one message at a time: the Rest card, then the insight,
 * then the reminder offer. A row is omitted when something else already opens its tool.
 */
export function Suggestions({ data }: { data: TodayData }): ReactNode {
  const { checkIn, restPermission, thoughtRecordDraftId } = data;
  const hasAccess = useHasAccess();
  const isRestPending = restPermission?.response === 'pending';
  const insight = isRestPending ? null : data.insight;

  const offeredTools: Tool[] = [];
  if (isRestPending) offeredTools.push('rest');
  if (insight) offeredTools.push(chooseTool(getInsightConcern(insight), hasAccess));
  if (thoughtRecordDraftId) offeredTools.push('thoughtRecord');

  const allSteps = checkIn ? listNextSteps(checkIn, restPermission, hasAccess) : [];
  const steps = allSteps.filter(({ tool }) => !offeredTools.includes(tool));

  return (
    <>
      {(steps.length > 0 || thoughtRecordDraftId !== null) && (
        <RowGroup>
          {steps.map((step) => (
            <NextStepRow key={step.tool} step={step} />
          ))}
          {thoughtRecordDraftId !== null && <ThoughtRecordShortcut id={thoughtRecordDraftId} />}
        </RowGroup>
      )}
      {insight && <DismissibleInsight insight={insight} />}
      {checkIn && !isRestPending && !insight && <ReminderOffer />}
      <FreeToolRows excludedTools={[...offeredTools, ...steps.map(({ tool }) => tool)]} />
    </>
  );
}
