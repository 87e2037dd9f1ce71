import type { Scenario } from './seed';

export const SUBSCRIPTION_SCENARIOS: Record<string, Scenario> = {};
