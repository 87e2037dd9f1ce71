import type { Scenario } from './seed';

export const THOUGHT_RECORD_SCENARIOS: Record<string, Scenario> = {};
