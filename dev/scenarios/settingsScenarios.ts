import type { Scenario } from './seed';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {};
