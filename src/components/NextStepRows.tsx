import type { ReactNode } from 'react';
import { LOW_STRAIN_NEXT_STEP_TITLE, NEXT_STEP_TITLES } from '@/content/checkInResult';
import type { CheckIn } from '@/domain/checkIn';
import type { RestPermission } from '@/domain/restPermission';
import { findMostStrainedDimension, getStrainTerm } from '@/domain/strain';
import { chooseTool } from '@/domain/tool';
import { useHasAccess } from '@/state/subscription/entitlement';
import { RowGroup } from '@/ui/Card';
import { ToolRow } from './ToolRow';

const MIN_STRAINED_TERM = 2;

interface NextStepRowsProps {
  checkIn: CheckIn;
  restPermission: RestPermission | null;
}

/** One next step for the most strained dimension, and a link to the rest suggestions when they apply. */
export function NextStepRows({ checkIn, restPermission }: NextStepRowsProps): ReactNode {
  const hasAccess = useHasAccess();
  const dimension = findMostStrainedDimension(checkIn);
  const isStrained = getStrainTerm(checkIn, dimension) >= MIN_STRAINED_TERM;
  const tool = chooseTool(isStrained ? dimension : 'energy', hasAccess);
  const isResting = restPermission?.response === 'accepted';
  const isDepleted = !restPermission && (checkIn.band === 'red' || checkIn.energy === 1);

  return (
    <RowGroup>
      {isResting && <ToolRow tool="rest" title="You chose to rest today" />}
      {!(isResting && tool === 'rest') && (
        <ToolRow
          tool={tool}
          title={isStrained ? NEXT_STEP_TITLES[dimension] : LOW_STRAIN_NEXT_STEP_TITLE}
        />
      )}
      {isDepleted && tool !== 'rest' && <ToolRow tool="rest" title="Rest would help, too" />}
    </RowGroup>
  );
}
