import type { CheckIn, Dimension } from './checkIn';
import type { RestPermission } from './restPermission';
import { findMostStrainedDimension, getStrainTerm } from './strain';
import { chooseTool, type Tool } from './tool';

const MIN_STRAINED_TERM = 2;

/** The most strained dimension, or why the rest suggestions apply. */
export type NextStepReason = Dimension | 'lowStrain' | 'restAccepted' | 'depleted';

export interface NextStep {
  tool: Tool;
  reason: NextStepReason;
}

/** The step for the most strained dimension, and the rest suggestions when they apply. No tool repeats. */
export function listNextSteps(
  checkIn: CheckIn,
  restPermission: RestPermission | null,
  hasAccess: boolean,
): NextStep[] {
  const dimensionStep = chooseDimensionStep(checkIn, hasAccess);
  const otherToolSteps = dimensionStep.tool === 'rest' ? [] : [dimensionStep];
  if (restPermission?.response === 'accepted') {
    return [{ tool: 'rest', reason: 'restAccepted' }, ...otherToolSteps];
  }

  const isDepleted = !restPermission && (checkIn.band === 'red' || checkIn.energy === 1);
  return isDepleted && dimensionStep.tool !== 'rest'
    ? [dimensionStep, { tool: 'rest', reason: 'depleted' }]
    : [dimensionStep];
}

function chooseDimensionStep(checkIn: CheckIn, hasAccess: boolean): NextStep {
  const dimension = findMostStrainedDimension(checkIn);
  return getStrainTerm(checkIn, dimension) >= MIN_STRAINED_TERM
    ? { tool: chooseTool(dimension, hasAccess), reason: dimension }
    : { tool: 'rest', reason: 'lowStrain' };
}
