import type { Dimension } from './checkIn';

/** An action that the app can open in response to a score or an insight. */
export type Tool =
  'rest' | 'breathing' | 'selfCompassion' | 'helpRequest' | 'thoughtRecord' | 'report';

/** A strained check-in dimension, an assessment finding or an insight. */
export type Concern =
  | Dimension
  | 'lowSatisfaction'
  | 'burnout'
  | 'traumaticStress'
  | 'sustainedStrain'
  | 'weekdayStrain';

const TOOL_BY_CONCERN: Record<Concern, Tool> = {
  energy: 'rest',
  guilt: 'thoughtRecord',
  support: 'helpRequest',
  selfCompassion: 'selfCompassion',
  sittingWeight: 'breathing',
  lowSatisfaction: 'selfCompassion',
  burnout: 'helpRequest',
  traumaticStress: 'breathing',
  sustainedStrain: 'report',
  weekdayStrain: 'helpRequest',
};

/** Without access the result is always a free tool, so that a next step never opens the paywall. */
export function chooseTool(concern: Concern, hasAccess: boolean): Tool {
  const tool = TOOL_BY_CONCERN[concern];
  return tool === 'thoughtRecord' && !hasAccess ? 'selfCompassion' : tool;
}
