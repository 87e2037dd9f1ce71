import { openDatabase } from '@/database/openDatabase';
import { TABLE_NAMES } from '@/database/table';
import { toLocalDate } from '@/domain/localDate';
import type { FakeServices } from '../fakes/createFakeServices';
import { DAILY_SCENARIOS } from './dailyScenarios';
import { ASSESSMENT_SCENARIOS } from './assessmentScenarios';
import { THOUGHT_RECORD_SCENARIOS } from './thoughtRecordScenarios';
import { TREND_SCENARIOS } from './trendScenarios';
import { SUBSCRIPTION_SCENARIOS } from './subscriptionScenarios';
import { REMINDER_SCENARIOS } from './reminderScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';
import { BACKUP_SCENARIOS } from './backupScenarios';
import { SUPPORT_SCENARIOS } from './supportScenarios';
import { RECOVERY_SCENARIOS } from './recoveryScenarios';
import { E2E_SCENARIOS } from './e2eScenarios';
import type { Scenario } from './seed';

const SCENARIOS: Record<string, Scenario> = {
  ...DAILY_SCENARIOS,
  ...ASSESSMENT_SCENARIOS,
  ...THOUGHT_RECORD_SCENARIOS,
  ...TREND_SCENARIOS,
  ...SUBSCRIPTION_SCENARIOS,
  ...REMINDER_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...SUPPORT_SCENARIOS,
  ...RECOVERY_SCENARIOS,
  ...E2E_SCENARIOS,
};

function findScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (scenario) return scenario;
  throw new RangeError(`Unknown scenario "${name}". Known: ${Object.keys(SCENARIOS).join(', ')}`);
}

/** Empties the database of `fakes`, then runs the scenario, given by name or as a function. */
export async function applyScenario(
  scenario: string | Scenario,
  fakes: FakeServices,
): Promise<void> {
  const seedScenario = typeof scenario === 'string' ? findScenario(scenario) : scenario;
  const database = await openDatabase(fakes.databaseFile);
  await database.runScript(TABLE_NAMES.map((name) => `DELETE FROM ${name};`).join(''));
  await seedScenario({ database, fakes, currentLocalDate: toLocalDate(fakes.clock.getNow()) });
  await database.close();
}
