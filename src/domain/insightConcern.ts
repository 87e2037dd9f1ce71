import type { Insight } from './insightTypes';
import type { Concern } from './tool';

/** The argument for `chooseTool` that selects the action of `insight`. */
export function getInsightConcern(insight: Insight): Concern {
  switch (insight.kind) {
    case 'sustained_strain':
      return 'sustainedStrain';
    case 'rising_strain':
      return insight.mostIncreasedDimension ?? 'energy';
    case 'changed_dimension':
      return insight.isImprovement ? 'selfCompassion' : insight.dimension;
    case 'highest_strain_weekday':
      return 'weekdayStrain';
  }
}
