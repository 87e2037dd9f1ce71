import type { ReactNode } from 'react';
import { NEXT_STEP_TITLES } from '@/content/checkInResult';
import type { NextStep } from '@/domain/nextSteps';
import { ToolRow } from './ToolRow';

/** Place it in a `RowGroup`. */
export function NextStepRow({ step }: { step: NextStep }): ReactNode {
  return <ToolRow tool={step.tool} title={NEXT_STEP_TITLES[step.reason]} />;
}
