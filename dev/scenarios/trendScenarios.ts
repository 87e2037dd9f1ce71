import type { Scenario } from './seed';

export const TREND_SCENARIOS: Record<string, Scenario> = {};
