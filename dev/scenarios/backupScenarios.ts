import type { Scenario } from './seed';

export const BACKUP_SCENARIOS: Record<string, Scenario> = {};
