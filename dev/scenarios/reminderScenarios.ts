import type { Scenario } from './seed';

export const REMINDER_SCENARIOS: Record<string, Scenario> = {};
