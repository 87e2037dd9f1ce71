import type { Scenario } from './seed';

export const SUPPORT_SCENARIOS: Record<string, Scenario> = {};
