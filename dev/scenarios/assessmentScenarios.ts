import type { Scenario } from './seed';

export const ASSESSMENT_SCENARIOS: Record<string, Scenario> = {};
